import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import ArticleView from '@/components/news/ArticleView';
import Page from '@/components/ui/Page';
import QueryView from '@/components/ui/QueryView';
import { useArticle } from '@/hooks/use-news';

export default function ArticlePage(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Page title="News" layout="scroll">
      <QueryView query={useArticle(id)}>{(article) => <ArticleView article={article} />}</QueryView>
    </Page>
  );
}
