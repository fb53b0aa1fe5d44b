import { Command } from 'commander';
import { publicUrlOf, readConfig } from '@/server/config';
import { openContext } from '@/server/context';
import { FEATURES } from '@/server/features';
import { startServer } from '@/server/start-server';
import { RefusalError } from '@/types/refusal';
import { createCommandRunner } from './command-runner';

async function serve(): Promise<void> {
  const context = await openContext(readConfig(process.env), FEATURES);
  await startServer(context).catch(async (error) => {
    await context.close();
    throw error;
  });
  console.log(`Anime Watching Social is running at ${publicUrlOf(context.config)}`);
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.once(signal, () => void context.close().then(() => process.exit(0)));
  }
}

const program = new Command('anime-watching-social').description(
  'Serves the app, or runs one admin command.',
);
program.command('serve', { isDefault: true }).description('migrate and serve').action(serve);
for (const feature of FEATURES) feature.commands?.(program, createCommandRunner(FEATURES));

program.parseAsync().catch((error: NodeJS.ErrnoException) => {
  // A refusal or a system error names its cause; anything else is our fault and needs its stack.
  console.error(error instanceof RefusalError || error.code ? error.message || error.code : error);
  process.exit(1);
});
