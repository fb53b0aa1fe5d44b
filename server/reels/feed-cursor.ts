import { z } from 'zod';
import type { FeedPlace, Leanings } from '@/rules/reel-feed';
import { RefusalError } from '@/types/refusal';

/** Carries what the first page was ranked by, so that any server can go on in the same order. */
export interface FeedCursor {
  asOf: number;
  leanings: Leanings;
  after?: FeedPlace;
}

const packedSchema = z.tuple([
  z.int().min(0),
  z.array(z.tuple([z.string(), z.number().min(-1).max(1)])),
  z.object({ score: z.number(), id: z.string() }),
]);

export function writeFeedCursor({ asOf, leanings, after }: Required<FeedCursor>): string {
  return Buffer.from(JSON.stringify([asOf, [...leanings], after])).toString('base64url');
}

export function readFeedCursor(cursor: string): FeedCursor {
  try {
    const [asOf, leanings, after] = packedSchema.parse(
      JSON.parse(Buffer.from(cursor, 'base64url').toString()),
    );
    return { asOf, leanings: new Map(leanings), after };
  } catch {
    throw new RefusalError('invalid', 'That cursor is not one of ours.', 'cursor');
  }
}
