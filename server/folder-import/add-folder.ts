import { readdir, stat } from 'node:fs/promises';
import { join, relative, resolve } from 'node:path';
import type { ServerContext } from '@/server/context';
import { prepareMedia } from '@/server/media/ingest';
import { publishEpisodes, type NewEpisode } from '@/server/media/publish';
import { toInstant } from '@/rules/time';
import { RefusalError } from '@/types/refusal';
import type { KnownTitle } from './match-title';
import { planFolder, type PlannedEpisode } from './plan-folder';

export interface FolderOptions {
  dryRun?: boolean;
  encoding?: string;
  signal?: AbortSignal;
  print(line: string): void;
}

/** Passes over hidden files, such as the `._` copies that macOS leaves. */
async function listFiles(folder: string): Promise<string[]> {
  const files: string[] = [];
  for (const entry of await readdir(folder, { withFileTypes: true })) {
    if (entry.name.startsWith('.')) continue;
    const path = join(folder, entry.name);
    files.push(...(entry.isDirectory() ? await listFiles(path) : [path]));
  }
  return files.sort();
}

function describe(folder: string, { file, title, number, audio, subtitles }: PlannedEpisode): string {
  const languages =
    subtitles.length > 0 ? `, subtitles: ${subtitles.map(({ lang }) => lang).join(', ')}` : '';
  return `${relative(folder, file)} -> ${title.name}, episode ${number} (${audio})${languages}`;
}

async function isStored({ db }: ServerContext, { title, number, audio }: PlannedEpisode): Promise<boolean> {
  const slot = { titleId: title.id, number, audio };
  return Boolean(
    await db
      .selectFrom('episodeMedia')
      .select('number')
      .where((eb) => eb.and(slot))
      .executeTakeFirst(),
  );
}

/** Encodes one title's files, then publishes the good ones together. Returns how many failed. */
async function addTitleEpisodes(
  context: ServerContext,
  folder: string,
  title: KnownTitle,
  planned: PlannedEpisode[],
  { encoding, signal, print }: FolderOptions,
): Promise<number> {
  const episodes: NewEpisode[] = [];
  for (const episode of planned) {
    const { file, audio, subtitles, number } = episode;
    print(`Encoding ${describe(folder, episode)}`);
    try {
      const media = await prepareMedia(context, { file, audio, subtitles, encoding, signal });
      media.notes.forEach((note) => print(`  ${note}`));
      episodes.push({ number, media });
    } catch (error) {
      if (!(error instanceof RefusalError) || error.code === 'not_set_up') throw error;
      print(`Failed: ${relative(folder, file)}: ${error.message}`);
    }
  }
  for (const { number, audio, heldUntil } of await publishEpisodes(context, title.id, episodes)) {
    if (heldUntil)
      print(`${title.name}, episode ${number} (${audio}) is held until ${toInstant(heldUntil)}.`);
  }
  return planned.length - episodes.length;
}

/** Adds what is new in a folder and those under it, so that it can be run again after a fix or a new file. */
export async function addFolder(context: ServerContext, path: string, options: FolderOptions): Promise<void> {
  const { dryRun, print } = options;
  const folder = resolve(path);
  const found = await stat(folder).catch(() => undefined);
  if (!found?.isDirectory()) throw new RefusalError('not_found', `There is no folder at ${path}.`);
  const titles = await context.db
    .selectFrom('titles')
    .select(['id', 'externalId', 'name', 'altNames'])
    .execute();
  const { episodes, unmatched } = planFolder(await listFiles(folder), titles);
  for (const { file, reason } of unmatched) print(`Not matched: ${relative(folder, file)}: ${reason}.`);
  if (episodes.length === 0) throw new RefusalError('not_found', `No video in ${path} matches a title.`);

  const fresh: PlannedEpisode[] = [];
  for (const episode of episodes) if (!(await isStored(context, episode))) fresh.push(episode);
  let failed = 0;
  for (const title of new Set(fresh.map((episode) => episode.title))) {
    const planned = fresh.filter((episode) => episode.title === title);
    if (dryRun) planned.forEach((episode) => print(describe(folder, episode)));
    else failed += await addTitleEpisodes(context, folder, title, planned, options);
  }
  const added = `${dryRun ? 'Would add' : 'Added'} ${fresh.length - failed}`;
  print(`${added}; already there: ${episodes.length - fresh.length}; not matched: ${unmatched.length}.`);
  if (failed > 0)
    throw new RefusalError('unsupported_media', `${failed} of the videos failed; the causes are above.`);
}
