#!/usr/bin/env node
import { fileURLToPath } from 'node:url';
import { Command } from 'commander';
import { readConfig } from '@/server/config';
import { FEATURES } from '@/server/features';
import { outageRefusalOf } from '@/server/http/to-refusal';
import { RefusalError } from '@/types/refusal';
import { createCommandRunner } from './command-runner';
import { demoProcessCommand } from './demo-process';
import { serve } from './serve';

// The built program lies in dist/server, beside dist/web.
process.env.WEB_DIR ??= fileURLToPath(new URL('../web', import.meta.url));

const program = new Command('anime-watching-social').description(
  'Serves the app, or runs one admin command.',
);
program
  .command('serve')
  .description('migrate and serve; the default')
  .action(() => serve(readConfig(process.env), fileURLToPath(import.meta.url)).then(() => process.exit(0)));
const runCommand = createCommandRunner(FEATURES);
for (const feature of FEATURES) feature.commands?.(program, runCommand);
demoProcessCommand(program, runCommand);

const given = process.argv.slice(2);
program
  .parseAsync(given.length > 0 ? given : ['serve'], { from: 'user' })
  .catch((error: NodeJS.ErrnoException) => {
    // A refusal or a system error names its cause; anything else is our fault and needs its stack.
    const cause = error instanceof RefusalError || error.code ? error.message || error.code : error;
    const outage = outageRefusalOf(error);
    if (outage) console.error(`${outage.message} (${error.message || error.code})`);
    else console.error(error.code === 'ENOENT' && error.path ? `Cannot find ${error.path}.` : cause);
    process.exit(1);
  });
