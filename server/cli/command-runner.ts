import { readConfig } from '@/server/config';
import { openContext, type ServerContext } from '@/server/context';
import type { Feature } from '@/server/feature';

/** Opens the database for one admin command, and closes it afterwards. */
export type CommandRunner = (work: (context: ServerContext) => Promise<void>) => Promise<void>;

export function createCommandRunner(features: Feature[]): CommandRunner {
  return async (work) => {
    const context = await openContext(readConfig(process.env), features);
    try {
      await work(context);
    } finally {
      await context.close();
    }
  };
}
