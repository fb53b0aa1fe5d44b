import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import TitleRows from '@/components/titles/TitleRows';
import Label from '@/components/ui/Label';
import Picture from '@/components/ui/Picture';
import { GUTTER, SPACE } from '@/constants/metrics';
import type { Article } from '@/types/news';
import { publishedDay } from './published-day';

interface ArticleViewProps {
  article: Article;
}

export default function ArticleView({ article }: ArticleViewProps): ReactNode {
  const { headline, imageUrl, body, titles } = article;
  return (
    <>
      {imageUrl !== null && <Picture url={imageUrl} name={headline} style={styles.image} />}
      <View style={styles.text}>
        <Label role="heading" aria-level={2} size="section">
          {headline}
        </Label>
        <Label tone="muted">{publishedDay(article)}</Label>
        <Label size="control" selectable>
          {body}
        </Label>
      </View>
      <TitleRows heading="In this article" titles={titles} />
    </>
  );
}

const styles = StyleSheet.create({
  image: { width: '100%', aspectRatio: 16 / 9, maxHeight: 400 },
  text: { padding: GUTTER, gap: SPACE.md },
});
