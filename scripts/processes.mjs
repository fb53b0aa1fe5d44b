import { existsSync } from 'node:fs';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { delimiter, join } from 'node:path';

export async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await new Promise((resolve) => server.close(resolve));
  return port;
}

/** Resolves with the match once a child prints `pattern`; rejects with its output if it ends first. */
export function waitForOutput(child, pattern) {
  return new Promise((resolve, reject) => {
    let output = '';
    let match = null;
    const read = (chunk) => {
      if (match) return;
      output += chunk;
      match = pattern.exec(output);
      if (match) resolve(match);
    };
    child.stdout.on('data', read);
    child.stderr.on('data', read);
    child
      .once('error', reject)
      .once('close', () => reject(new Error(`${child.spawnfile} ended:\n${output}`)));
  });
}

export function findProgram(...names) {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const candidates = names.flatMap((name) =>
    folders.flatMap((folder) => [join(folder, name), join(folder, `${name}.exe`)]),
  );
  return candidates.find(existsSync);
}

export function findChromium() {
  const onMac = [
    '/Applications/Chromium.app/Contents/MacOS/Chromium',
    '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
  ];
  return (
    process.env.CHROMIUM ??
    findProgram('chromium', 'chromium-browser', 'google-chrome') ??
    onMac.find(existsSync)
  );
}
