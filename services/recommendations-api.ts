import type { Paged } from '@/types/common';
import { recommendationsEndpoint } from '@/types/recommendations';
import type { TitleSummary } from '@/types/titles';
import { callApi } from './api';

export function fetchRecommendations(
  cursor: string | undefined,
  signal: AbortSignal,
): Promise<Paged<TitleSummary>> {
  return callApi(recommendationsEndpoint, { query: { cursor } }, { signal });
}
