import type { Feature } from '@/server/feature';

// Loaded on use, which keeps a server small.
export const backupFeature: Feature = {
  commands(program, run) {
    program
      .command('backup <file>')
      .description('save the database, the media and the secrets in one file; the server may be running')
      .action((file: string) =>
        run(async (context) => console.log(await (await import('./back-up')).backUp(context, file))),
      );
    program
      .command('restore <file>')
      .description('fill the database (SQLite or PostgreSQL) and the media folder from a backup')
      .option('--force', 'replace the accounts and titles that the database already holds')
      .action((file: string, options: { force?: boolean }) =>
        run(async (context) =>
          console.log(await (await import('./restore')).restore(context, file, options)),
        ),
      );
  },
};
