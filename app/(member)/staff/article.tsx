import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import ArticleEditor from '@/components/news/ArticleEditor';
import StoredArticleEditor from '@/components/news/StoredArticleEditor';
import Page from '@/components/ui/Page';
import { useAccount } from '@/hooks/use-account';

export default function EditArticlePage(): ReactNode {
  const isStaff = useAccount((account) => account.role === 'staff');
  const { id } = useLocalSearchParams<{ id?: string }>();
  if (!isStaff) return <Redirect href="/news" />;
  return (
    <Page title={id ? 'Edit article' : 'New article'} layout="form">
      {id ? <StoredArticleEditor id={id} /> : <ArticleEditor />}
    </Page>
  );
}
