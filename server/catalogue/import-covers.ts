import type { ServerContext } from '@/server/context';
import {
  copyPictures,
  refuseBadFiles,
  type PictureOptions,
  type PictureOutcome,
  type WantedPicture,
} from '@/server/imports/copy-pictures';
import { saveCover } from './covers';
import type { TitleRecord } from './title-records';

/** Stores each new cover and sets it on its record. */
export async function attachCovers(
  context: ServerContext,
  titles: TitleRecord[],
  options: PictureOptions,
): Promise<PictureOutcome> {
  const rows = titles.some((title) => title.coverUrl)
    ? await context.db.selectFrom('titles').select(['externalId', 'coverSource']).execute()
    : [];
  const sources = new Map(rows.map((row) => [row.externalId, row.coverSource]));
  const wanted: WantedPicture[] = [];
  for (const title of titles) {
    if (title.coverUrl === null) title.cover = { coverKey: null, coverSource: null };
    if (!title.coverUrl) continue;
    wanted.push({
      place: `${title.source.place}: coverUrl`,
      name: title.coverUrl,
      storedSource: sources.get(title.externalId),
      async save(content, coverSource) {
        title.cover = { coverSource, coverKey: await saveCover(context, content) };
      },
    });
  }
  const outcome = await copyPictures('Cover', wanted, options);
  refuseBadFiles(outcome);
  return outcome;
}
