import { setTimeout as pause } from 'node:timers/promises';
import Database from 'better-sqlite3';
import { RefusalError } from '@/types/refusal';

const TRIES = 3000;
const PAUSE_MS = 10;

/** Replaces one SQLite database with another, all or nothing, even while it is open. Far quicker than by rows. */
export async function copyPages(sourceFile: string, targetFile: string): Promise<void> {
  const source = new Database(sourceFile, { fileMustExist: true });
  try {
    for (let tries = 0; tries < TRIES; tries++) {
      // While another process writes to the target, the library copies nothing and reports no pages.
      if ((await source.backup(targetFile)).totalPages > 0) return;
      await pause(PAUSE_MS);
    }
    throw new RefusalError('unavailable', 'The database stayed busy. Stop the server, and try again.');
  } finally {
    source.close();
  }
}
