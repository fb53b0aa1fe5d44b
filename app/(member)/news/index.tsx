import { router } from 'expo-router';
import type { ReactNode } from 'react';
import ArticleList from '@/components/news/ArticleList';
import Page from '@/components/ui/Page';

export default function NewsPage(): ReactNode {
  return (
    <Page title="News">
      <ArticleList
        whenEmpty={{ detail: 'Articles appear here when staff publish them.' }}
        onOpen={(id) => router.push(`/news/${id}`)}
      />
    </Page>
  );
}
