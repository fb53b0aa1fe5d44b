import { mkdirSync, renameSync, writeFileSync } from 'node:fs';
import { resolve } from 'node:path';
import { build } from 'esbuild';

const FOLDER = resolve('dist/server');

// Split, so that what the server loads on use (Redis, metrics, backups) stays unloaded with its libraries.
const { outputFiles } = await build({
  entryPoints: ['server/cli/main.ts'],
  outdir: FOLDER,
  outExtension: { '.js': '.mjs' },
  write: false,
  bundle: true,
  splitting: true,
  packages: 'external',
  platform: 'node',
  format: 'esm',
  target: 'node20',
  logLevel: 'warning',
});

// Renamed into place with the entry last, since another command may be starting from the same files.
mkdirSync(FOLDER, { recursive: true });
const isEntry = ({ path }) => path.endsWith('main.mjs');
for (const { path, contents } of outputFiles.sort((a, b) => isEntry(a) - isEntry(b))) {
  writeFileSync(`${path}.${process.pid}`, contents, { mode: 0o755 });
  renameSync(`${path}.${process.pid}`, path);
}
