import { execFileSync, spawn } from 'node:child_process';
import { cpSync, mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join, resolve } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { waitForOutput } from '@/scripts/processes.mjs';
import { signUp } from '../support/client';
import { scratchDir } from '../support/scratch';

// `npm run check:package` does the real installs, which compile SQLite and take minutes.
it('packs a program that serves the web app and runs commands with its own dependencies alone', async () => {
  const manifest = JSON.parse(readFileSync('package.json', 'utf8'));
  const source = scratchDir();
  for (const folder of ['dist/server', 'dist/web']) cpSync(folder, join(source, folder), { recursive: true });
  writeFileSync(join(source, 'package.json'), JSON.stringify({ ...manifest, scripts: {} }));
  const tarball = execFileSync('npm', ['pack', '--silent'], { cwd: source }).toString().trim();
  const home = scratchDir();
  execFileSync('tar', ['-xf', join(source, tarball), '-C', home]);
  for (const name of Object.keys(manifest.dependencies)) {
    mkdirSync(dirname(join(home, 'node_modules', name)), { recursive: true });
    symlinkSync(resolve('node_modules', name), join(home, 'node_modules', name));
  }

  const program = join(home, 'package', manifest.bin['anime-watching-social']);
  const options = { cwd: home, env: { PATH: process.env.PATH, PORT: '0', DEMO: '0' } };
  const server = spawn(program, options);
  onTestFinished(() => void server.kill());
  const [, url] = await waitForOutput(server, /running at (\S+)\n/);
  const script = /src="(\/_expo[^"]+)"/.exec(await (await fetch(`${url}/library`)).text())[1];
  expect((await fetch(url + script)).status).toBe(200);
  const viewer = await signUp(url);
  execFileSync(program, ['grant-staff', viewer.email], options);
  expect((await viewer.get('/me')).role).toBe('staff');
  expect(execFileSync(program, ['backup', 'saved.tar'], options).toString()).toContain('Saved');
});
