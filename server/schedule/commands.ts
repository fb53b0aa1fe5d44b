import { dirname, resolve } from 'node:path';
import type { Command } from 'commander';
import type { CommandRunner } from '@/server/cli/command-runner';
import { readRecords } from '@/server/imports/read-records';
import { importSchedule } from './import-schedule';

export function scheduleCommands(program: Command, run: CommandRunner): void {
  program
    .command('import-schedule <file>')
    .description('add or move releases from CSV, JSON or AniList Media objects')
    .option('--encoding <name>', 'the encoding of the file', 'utf-8')
    .action((file: string, { encoding }: { encoding: string }) =>
      run(async (context) => {
        const records = await readRecords(file, { encoding });
        console.log(await importSchedule(context, records, dirname(resolve(file))));
      }),
    );
}
