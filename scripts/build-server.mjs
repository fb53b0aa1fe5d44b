import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { build } from 'esbuild';

const PROGRAM = 'dist/server/main.mjs';

const { outputFiles } = await build({
  entryPoints: ['server/cli/main.ts'],
  write: false,
  bundle: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'warning',
});

// Renamed into place, since another command may be starting from the same file.
mkdirSync('dist/server', { recursive: true });
writeFileSync(`${PROGRAM}.${process.pid}`, outputFiles[0].contents);
renameSync(`${PROGRAM}.${process.pid}`, PROGRAM);
