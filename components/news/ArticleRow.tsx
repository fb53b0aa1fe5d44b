import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import ImageRow from '@/components/ui/ImageRow';
import type { ArticleSummary } from '@/types/news';
import { publishedDay } from './published-day';

interface ArticleRowProps {
  article: ArticleSummary;
  onPress(): void;
  style?: StyleProp<ViewStyle>;
}

export default function ArticleRow({ article, ...row }: ArticleRowProps): ReactNode {
  return (
    <ImageRow imageUrl={article.imageUrl} title={article.headline} detail={publishedDay(article)} {...row} />
  );
}
