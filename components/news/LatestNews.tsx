import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import QueryShelf from '@/components/ui/QueryShelf';
import { useLatestNews } from '@/hooks/use-news';
import ArticleRow from './ArticleRow';

export default function LatestNews(): ReactNode {
  return (
    <QueryShelf
      title="News"
      query={useLatestNews()}
      emptyText="No news yet. Articles appear here when staff publish them."
      onSeeAll={() => router.push('/news')}
      renderCard={(article) => (
        <ArticleRow
          key={article.id}
          article={article}
          onPress={() => router.push(`/news/${article.id}`)}
          style={styles.card}
        />
      )}
    />
  );
}

const styles = StyleSheet.create({
  card: { width: 300, marginHorizontal: 0, marginBottom: 0, alignItems: 'stretch' },
});
