import { execFileSync } from 'node:child_process';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

export default function setUp() {
  if (process.env.TEST_SCRATCH_DIR) return;
  execFileSync(process.execPath, ['scripts/build-server.mjs'], { stdio: 'inherit' });
  const scratch = mkdtempSync(join(tmpdir(), 'anime-tests-'));
  process.env.TEST_SCRATCH_DIR = scratch;
  return () => rmSync(scratch, { recursive: true, force: true });
}
