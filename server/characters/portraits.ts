import type { ServerContext } from '@/server/context';
import {
  copyPictures,
  type PictureOptions,
  type PictureOutcome,
  type WantedPicture,
} from '@/server/imports/copy-pictures';
import { savePicture, type PictureShape } from '@/server/storage/pictures';
import type { CharacterRecord } from './character-records';

const PORTRAIT_SHAPE: PictureShape = { width: 480, height: 720, fit: 'inside' };

export function savePortrait(context: ServerContext, content: Uint8Array): Promise<string> {
  return savePicture(context, 'portraits', content, PORTRAIT_SHAPE);
}

/** Stores each new portrait and sets it on its record. */
export async function attachPortraits(
  context: ServerContext,
  characters: CharacterRecord[],
  options: PictureOptions,
): Promise<PictureOutcome> {
  const rows = await context.db
    .selectFrom('characters')
    .select(['externalId', 'imageSource'])
    .where('imageSource', 'is not', null)
    .execute();
  const sources = new Map(rows.map((row) => [row.externalId, row.imageSource]));
  const wanted = characters.flatMap((character): WantedPicture[] => {
    const { imageUrl: name, place, externalId } = character;
    if (name === null) character.portrait = { imageKey: null, imageSource: null };
    const save: WantedPicture['save'] = async (content, imageSource) => {
      character.portrait = { imageSource, imageKey: await savePortrait(context, content) };
    };
    return name ? [{ place: `${place}: imageUrl`, name, storedSource: sources.get(externalId), save }] : [];
  });
  return copyPictures('Portrait', wanted, options);
}
