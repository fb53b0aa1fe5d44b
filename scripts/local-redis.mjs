import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { freePort, waitForOutput } from './processes.mjs';

/** A throwaway Redis on loopback. It saves nothing, so a restart loses all that it held. */
export async function startRedis() {
  const port = await freePort();
  let child;
  async function start() {
    child = spawn('redis-server', ['--bind', '127.0.0.1', '--port', String(port), '--save', '']);
    await waitForOutput(child, /Ready to accept connections/);
  }
  async function halt() {
    if (child.kill('SIGKILL')) await once(child, 'exit');
  }
  await start();
  return { url: `redis://127.0.0.1:${port}`, start, halt };
}
