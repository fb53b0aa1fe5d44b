import { useMutation, useQueryClient } from '@tanstack/react-query';
import { deleteReelComment, fetchReelComments, postReelComment } from '@/services/reels-api';
import type { ReelComment } from '@/types/reels';
import { reelCommentsKey, reelKey } from './reel-cache';
import { usePagedQuery, type PagedQuery } from './use-paged-query';

export interface ReelComments {
  comments: PagedQuery<ReelComment>;
  post(text: string): Promise<void>;
  remove(commentId: string): void;
}

export function useReelComments(reelId: string): ReelComments {
  const queryClient = useQueryClient();
  // The comments' key lies under the reel's, so this refreshes both the list and the count.
  const refresh = (): void => void queryClient.invalidateQueries({ queryKey: reelKey(reelId) });
  const comments = usePagedQuery(reelCommentsKey(reelId), (cursor) => fetchReelComments(reelId, cursor), {
    staleTime: 0,
  });
  const { mutate: remove } = useMutation({ mutationFn: deleteReelComment, onSuccess: refresh });
  return { comments, remove, post: (text) => postReelComment(reelId, text).then(refresh) };
}
