import type { Paged } from '@/types/common';
import {
  reelEndpoints,
  type NewReel,
  type OwnReel,
  type Reel,
  type ReelComment,
  type ReelStatus,
} from '@/types/reels';
import { RefusalError } from '@/types/refusal';
import { callApi } from './api';

export function fetchReelFeed(cursor: string | undefined, signal: AbortSignal): Promise<Paged<Reel>> {
  return callApi(reelEndpoints.feed, { query: { cursor } }, { signal });
}

export function fetchOwnReels(cursor: string | undefined, signal: AbortSignal): Promise<Paged<OwnReel>> {
  return callApi(reelEndpoints.own, { query: { cursor } }, { signal });
}

/** Null for a reel that was deleted or removed, or that a block hides. */
export async function fetchReel(id: string): Promise<Reel | null> {
  try {
    return await callApi(reelEndpoints.one, { params: { id } });
  } catch (error) {
    if (error instanceof RefusalError && error.code === 'not_found') return null;
    throw error;
  }
}

export function createReel(body: NewReel): Promise<ReelStatus> {
  return callApi(reelEndpoints.create, { body });
}

export function deleteReel(id: string): Promise<void> {
  return callApi(reelEndpoints.remove, { params: { id } });
}

export function saveReelLike(id: string, liked: boolean): Promise<Reel> {
  const input = { params: { id } };
  return liked ? callApi(reelEndpoints.like, input) : callApi(reelEndpoints.unlike, input);
}

export function saveWatchedPct(id: string, watchedPct: number): Promise<void> {
  return callApi(reelEndpoints.watched, { params: { id }, body: { watchedPct } });
}

export function fetchReelComments(id: string, cursor: string | undefined): Promise<Paged<ReelComment>> {
  return callApi(reelEndpoints.comments, { params: { id }, query: { cursor } });
}

export function postReelComment(id: string, text: string): Promise<ReelComment> {
  return callApi(reelEndpoints.comment, { params: { id }, body: { text } });
}

export function deleteReelComment(id: string): Promise<void> {
  return callApi(reelEndpoints.removeComment, { params: { id } });
}
