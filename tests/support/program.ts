import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { waitForOutput } from '@/scripts/processes.mjs';

const PROGRAM = 'dist/server/main.mjs';

/** Runs the built program with one admin command. */
export function runAdmin(settings: Record<string, string>, args: string[]) {
  return new Promise<{ exitCode: number; stdout: string; stderr: string }>((resolve) => {
    execFile(
      process.execPath,
      [PROGRAM, ...args],
      { env: { ...process.env, ...settings } },
      (error, stdout, stderr) => resolve({ exitCode: error ? Number(error.code ?? 1) : 0, stdout, stderr }),
    );
  });
}

/** The built server in a process of its own, for tests that kill it and for benchmarks. */
export async function spawnServer(settings: Record<string, string>) {
  const child = spawn(process.execPath, [PROGRAM], {
    env: { ...process.env, PORT: '0', DEMO: '0', RATE_LIMITS: 'off', ...settings },
  });
  let output = '';
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
  const [, url] = await waitForOutput(child, /running at (\S+)\n/);
  return {
    url: url as string,
    child,
    output: () => output,
    async stop(signal: NodeJS.Signals = 'SIGTERM') {
      if (child.kill(signal)) await once(child, 'exit');
    },
  };
}
