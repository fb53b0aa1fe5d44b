import { dirname, resolve } from 'node:path';
import type { Feature } from '@/server/feature';
import { isAnilistMedia } from '@/server/imports/anilist';
import { readRecords } from '@/server/imports/read-records';
import { characterEndpoints } from '@/types/characters';
import { RefusalError } from '@/types/refusal';
import { characterIndex } from './character-index';
import { importCastOfMedia, importCharacters, importPortraitsOfMedia } from './import-characters';
import { listCast, loadCharacter, searchCharacters } from './read-characters';

export const charactersFeature: Feature = {
  warmUp: characterIndex,
  routes(router, context) {
    router.handle(characterEndpoints.list, ({ query }) => searchCharacters(context, query));
    router.handle(characterEndpoints.detail, ({ params }) => loadCharacter(context, params.id));
    router.handle(characterEndpoints.ofTitle, ({ params, query }) =>
      listCast(context, params.id, query.cursor),
    );
  },
  commands(program, run) {
    program
      .command('import-characters <file>')
      .description('add or update characters from CSV or JSON')
      .option('--fetch-images', 'copy the portraits that the file links to')
      .option('--encoding <name>', 'the encoding of the file', 'utf-8')
      .action((file: string, { encoding, fetchImages }: { encoding: string; fetchImages?: boolean }) =>
        run(async (context) => {
          const records = await readRecords(file, { encoding });
          if (records.some(({ values }) => isAnilistMedia(values)))
            throw new RefusalError(
              'invalid',
              'Give AniList Media objects to import-titles, which takes their characters too.',
            );
          const options = { folder: dirname(resolve(file)), fetchImages, onProgress: console.log };
          console.log((await importCharacters(context, records, options)).join('\n'));
        }),
      );
  },
  onTitlesImported: (_context, trx, records) => importCastOfMedia(trx, records),
  afterTitlesImported: importPortraitsOfMedia,
};
