import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
  type UseQueryResult,
} from '@tanstack/react-query';
import { deleteArticle, fetchArticle, fetchNews } from '@/services/news-api';
import type { Article, ArticleSummary } from '@/types/news';
import { KEPT_ON_DEVICE } from './query-cache';
import { usePagedQuery, type PagedQuery } from './use-paged-query';
import { useRefreshOnReturn } from './use-refresh-on-return';

const ARTICLES_ON_HOME = 5;
export const NEWS_KEY = ['news'];
export const articleKey = (id: string): string[] => ['article', id];

export function useNews(): PagedQuery<ArticleSummary> {
  return usePagedQuery([...NEWS_KEY, 'all'], fetchNews, { staleTime: 0 });
}

export function useLatestNews(): UseQueryResult<ArticleSummary[]> {
  const query = useQuery({
    ...KEPT_ON_DEVICE,
    queryKey: [...NEWS_KEY, 'latest'],
    queryFn: async ({ signal }) => (await fetchNews(undefined, signal)).items.slice(0, ARTICLES_ON_HOME),
  });
  useRefreshOnReturn(query.refetch);
  return query;
}

/** Not kept once closed, so that neither a reader nor the editor starts from an old or removed text. */
export function useArticle(id: string): UseQueryResult<Article> {
  return useQuery({ queryKey: articleKey(id), queryFn: () => fetchArticle(id), gcTime: 0 });
}

export function useRemoveArticle(): UseMutationResult<void, Error, string> {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: deleteArticle,
    onSuccess: () => void queryClient.invalidateQueries({ queryKey: NEWS_KEY }),
  });
}
