import type { ReactNode } from 'react';
import QueryList from '@/components/ui/QueryList';
import type { StateMessageProps } from '@/components/ui/StateMessage';
import { useNews } from '@/hooks/use-news';
import ArticleRow from './ArticleRow';

interface ArticleListProps {
  whenEmpty: Pick<StateMessageProps, 'detail' | 'action'>;
  onOpen(id: string): void;
}

export default function ArticleList({ whenEmpty, onOpen }: ArticleListProps): ReactNode {
  return (
    <QueryList
      query={useNews()}
      pairsUp
      keyExtractor={(article) => article.id}
      renderItem={({ item }) => <ArticleRow article={item} onPress={() => onOpen(item.id)} />}
      empty={{ icon: 'newspaper-variant-outline', title: 'No news yet', ...whenEmpty }}
    />
  );
}
