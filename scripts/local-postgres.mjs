import { execFileSync, spawn } from 'node:child_process';
import { chownSync, existsSync, mkdtempSync, readdirSync, rmSync } from 'node:fs';
import { once } from 'node:events';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { freePort, waitForOutput } from './processes.mjs';

const DEBIAN_HOME = '/usr/lib/postgresql';

/** Debian keeps PostgreSQL's programs off the PATH. */
export function postgresProgram(name) {
  const versions = existsSync(DEBIAN_HOME) ? readdirSync(DEBIAN_HOME).sort((a, b) => b - a) : [];
  return versions.map((version) => join(DEBIAN_HOME, version, 'bin', name)).find(existsSync) ?? name;
}

/** A throwaway cluster on loopback. PostgreSQL refuses to run as root, so root runs it as `postgres`. */
export async function startPostgres({ durable = false } = {}) {
  const folder = mkdtempSync(join(tmpdir(), 'anime-postgres-'));
  const idOf = (flag) => Number(execFileSync('id', [flag, 'postgres']));
  const owner = process.getuid?.() === 0 ? { uid: idOf('-u'), gid: idOf('-g') } : undefined;
  if (owner) chownSync(folder, owner.uid, owner.gid);
  const options = { ...owner, cwd: folder };
  execFileSync(
    postgresProgram('initdb'),
    ['-D', folder, '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--locale=C', '--no-sync'],
    options,
  );
  const port = await freePort();
  const settings = [
    'listen_addresses=127.0.0.1',
    'unix_socket_directories=',
    'max_connections=300',
    `fsync=${durable}`,
  ];
  let child;
  async function start() {
    const args = ['-D', folder, '-p', String(port), ...settings.flatMap((setting) => ['-c', setting])];
    child = spawn(postgresProgram('postgres'), args, options);
    await waitForOutput(child, /ready to accept connections/);
  }
  /** SIGQUIT skips the checkpoint, so the next start recovers as from a crash. */
  async function halt() {
    if (child.kill('SIGQUIT')) await once(child, 'exit');
  }
  await start();
  return {
    url: `postgres://postgres@127.0.0.1:${port}/postgres`,
    start,
    halt,
    async remove() {
      await halt();
      rmSync(folder, { recursive: true, force: true });
    },
  };
}
