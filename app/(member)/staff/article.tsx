import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import StaffOnly from '@/components/account/StaffOnly';
import ArticleEditor from '@/components/news/ArticleEditor';
import StoredArticleEditor from '@/components/news/StoredArticleEditor';
import Page from '@/components/ui/Page';

export default function EditArticlePage(): ReactNode {
  const { id } = useLocalSearchParams<{ id?: string }>();
  return (
    <Page title={id ? 'Edit article' : 'New article'} layout="form">
      <StaffOnly>{id ? <StoredArticleEditor id={id} /> : <ArticleEditor />}</StaffOnly>
    </Page>
  );
}
