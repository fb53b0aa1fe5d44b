import { router } from 'expo-router';
import type { ReactNode } from 'react';
import StaffOnly from '@/components/account/StaffOnly';
import ArticleList from '@/components/news/ArticleList';
import IconButton from '@/components/ui/IconButton';
import Page from '@/components/ui/Page';
import { useAccount } from '@/hooks/use-account';

const writeArticle = (): void => router.push('/staff/article');

export default function ManageNewsPage(): ReactNode {
  const isStaff = useAccount((account) => account.role === 'staff');
  return (
    <Page
      title="Manage news"
      actions={isStaff && <IconButton icon="plus" label="New article" onPress={writeArticle} />}
    >
      <StaffOnly>
        <ArticleList
          whenEmpty={{ action: { label: 'Write the first article', onPress: writeArticle } }}
          onOpen={(id) => router.push({ pathname: '/staff/article', params: { id } })}
        />
      </StaffOnly>
    </Page>
  );
}
