import { dirname, resolve } from 'node:path';
import type { Command } from 'commander';
import type { CommandRunner } from '@/server/cli/command-runner';
import { isAnilistMedia } from '@/server/imports/anilist';
import { columnKey } from '@/server/imports/cells';
import { readRecords, type SourceRecord } from '@/server/imports/read-records';
import { importTitles, type ImportSummary } from './import-titles';
import { TITLE_COLUMNS } from './title-records';

/** Named in the summary, because a misspelt column would otherwise be lost without a word. */
function unknownColumns(records: SourceRecord[]): string[] {
  const names = new Set(records.flatMap(({ values }) => (isAnilistMedia(values) ? [] : Object.keys(values))));
  return [...names].filter((name) => !TITLE_COLUMNS.map(columnKey).includes(columnKey(name)));
}

function summaryLines(summary: ImportSummary, ignored: string[]): string[] {
  const { added, updated, unchanged, adult, repeated, covers, linksNotFetched, failedLinks, notes } = summary;
  return [
    `Titles: ${added} added, ${updated} updated, ${unchanged} unchanged, ${adult} adult left out.`,
    repeated > 0 && `Rows that repeat an externalId: ${repeated}. The later values were used.`,
    ignored.length > 0 && `Unknown columns ignored: ${ignored.join(', ')}.`,
    covers > 0 && `Covers saved: ${covers}.`,
    linksNotFetched > 0 && `Cover links not copied: ${linksNotFetched}. Add --fetch-images to copy them.`,
    ...failedLinks.map((failure) => `Cover not copied. ${failure}`),
    ...notes,
  ].filter((line) => line !== false);
}

export function catalogueCommands(program: Command, run: CommandRunner): void {
  program
    .command('import-titles <file>')
    .description('add or update titles from CSV, JSON or AniList Media objects')
    .option('--fetch-images', 'copy the covers that the file links to')
    .option('--encoding <name>', 'the encoding of the file', 'utf-8')
    .action((file: string, { encoding, fetchImages }: { encoding: string; fetchImages?: boolean }) =>
      run(async (context) => {
        const records = await readRecords(file, { encoding });
        console.log(`Checking ${records.length} rows…`);
        const folder = dirname(resolve(file));
        const summary = await importTitles(context, records, {
          folder,
          fetchImages,
          onProgress: console.log,
        });
        console.log(summaryLines(summary, unknownColumns(records)).join('\n'));
      }),
    );
}
