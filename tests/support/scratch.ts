import { mkdtempSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** A new folder, which is removed when the run ends. */
export function scratchDir(): string {
  return mkdtempSync(join(process.env.TEST_SCRATCH_DIR ?? tmpdir(), 'scratch-'));
}

/** Real catalogues, video and subtitles, kept outside the project. Tests that need them skip without it. */
export const REAL_DATA_DIR = process.env.REAL_DATA_DIR;
export const realData = (path: string): string => join(REAL_DATA_DIR ?? '', path);
