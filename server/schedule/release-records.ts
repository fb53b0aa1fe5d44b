import { z } from 'zod';
import { SECOND_MS } from '@/rules/time';
import { toNumber } from '@/server/imports/cells';
import { parseRecords } from '@/server/imports/parse-records';
import type { SourceRecord } from '@/server/imports/read-records';
import type { Audio } from '@/types/common';
import { episodeNumberSchema } from '@/types/schedule';

export interface ReleaseRecord {
  externalId: number;
  episode: number;
  audio: Audio;
  airsAt: number;
  note?: string | null;
}

const LAST_SECOND = Date.UTC(2200, 0) / SECOND_MS;

export const externalIdSchema = z.preprocess(toNumber, z.int32('Use a whole number.'));

const airingSchema = z.object({ episode: episodeNumberSchema, airingAt: z.number().min(0).max(LAST_SECOND) });
const mediaSchema = z.object({
  id: externalIdSchema,
  airingSchedule: z
    .object({
      nodes: z.array(airingSchema).nullish(),
      edges: z.array(z.object({ node: airingSchema })).nullish(),
    })
    .nullish(),
});

/** The releases of AniList Media objects. */
export function toAiringRecords(records: SourceRecord[]): ReleaseRecord[] {
  return parseRecords(records, mediaSchema).flatMap(({ id, airingSchedule }) => {
    const airings = airingSchedule?.nodes ?? airingSchedule?.edges?.map((edge) => edge.node) ?? [];
    return airings.map(({ episode, airingAt }): ReleaseRecord => ({
      externalId: id,
      episode,
      audio: 'sub',
      airsAt: Math.round(airingAt * SECOND_MS),
    }));
  });
}
