import { format } from 'date-fns/format';
import type { ArticleSummary } from '@/types/news';

export function publishedDay({ publishedAt }: ArticleSummary): string {
  return format(publishedAt, 'd MMMM yyyy');
}
