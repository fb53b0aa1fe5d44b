import { dirname, resolve } from 'node:path';
import type { Command } from 'commander';
import type { CommandRunner } from '@/server/cli/command-runner';
import { pictureLines } from '@/server/imports/copy-pictures';
import { unknownColumns } from '@/server/imports/parse-records';
import { readRecords } from '@/server/imports/read-records';
import { importTitles, type ImportSummary } from './import-titles';
import { TITLE_COLUMNS } from './title-records';

function summaryLines(summary: ImportSummary, ignored: string[]): string[] {
  const { added, updated, unchanged, adult, repeated, covers, notes } = summary;
  return [
    `Titles: ${added} added, ${updated} updated, ${unchanged} unchanged, ${adult} adult left out.`,
    repeated > 0 && `Rows that repeat an externalId: ${repeated}. The later values were used.`,
    ignored.length > 0 && `Unknown columns ignored: ${ignored.join(', ')}.`,
    ...pictureLines('Cover', covers, summary),
    ...notes,
  ].filter((line) => line !== false);
}

export function catalogueCommands(program: Command, run: CommandRunner): void {
  program
    .command('import-titles <file>')
    .description('add or update titles from CSV, JSON or AniList Media objects')
    .option('--fetch-images', 'copy the covers and portraits that the file links to')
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
        console.log(summaryLines(summary, unknownColumns(records, TITLE_COLUMNS)).join('\n'));
      }),
    );
}
