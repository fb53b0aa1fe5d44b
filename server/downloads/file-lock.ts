import { rm, stat, utimes, writeFile } from 'node:fs/promises';
import { setTimeout as sleep } from 'node:timers/promises';

const LOOK_EVERY_MS = 100;
const TOUCH_EVERY_MS = 2000;
const ABANDONED_AFTER_MS = 20_000;

async function tryToTake(path: string): Promise<boolean> {
  try {
    await writeFile(path, '', { flag: 'wx' });
    return true;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EEXIST') throw error;
    const held = await stat(path).catch(() => undefined);
    if (held && Date.now() - held.mtimeMs > ABANDONED_AFTER_MS) await rm(path, { force: true });
    return false;
  }
}

/**
 * Runs `work` on one of the servers that share a folder at a time. Two that take over from a killed
 * server at the same moment may both run, so `work` must be safe to repeat.
 */
export async function withFileLock<Result>(path: string, work: () => Promise<Result>): Promise<Result> {
  while (!(await tryToTake(path))) await sleep(LOOK_EVERY_MS);
  const touch = (): void => void utimes(path, new Date(), new Date()).catch(() => undefined);
  const touching = setInterval(touch, TOUCH_EVERY_MS);
  try {
    return await work();
  } finally {
    clearInterval(touching);
    await rm(path, { force: true });
  }
}
