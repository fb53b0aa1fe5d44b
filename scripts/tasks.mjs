// The npm scripts. Only Node's own modules are imported up here: a fresh clone has no others yet.
import { realpathSync, rmSync } from 'node:fs';
import { ensurePackages, ensureWebBuild, run } from './set-up.mjs';
import { ensurePrograms } from './system-programs.mjs';

const [task, ...taskArguments] = process.argv.slice(2);

/** Runs in this process, so that signals and the exit code are the program's own. */
async function runProgram(args) {
  await import('./build-server.mjs');
  process.argv.splice(2, Infinity, ...args);
  await import('../dist/server/main.mjs');
}

async function setUp(programs) {
  const installed = ensurePrograms(programs);
  // At a terminal it may ask questions, which other output would bury.
  if (process.stdin.isTTY) await installed;
  await Promise.all([installed, ensurePackages().then(ensureWebBuild)]);
}

const TASKS = {
  async start() {
    await setUp(['ffmpeg']);
    console.log('Starting the server (a new database first gets the demo catalogue)…');
    await runProgram([]);
  },
  server: () => runProgram([]),
  async admin() {
    await ensurePackages();
    await runProgram(taskArguments.length > 0 ? taskArguments : ['--help']);
  },
  async test() {
    await setUp(['ffmpeg', 'chromium', 'postgresql', 'redis']);
    await run(`npx vitest run --maxWorkers=2 ${taskArguments.join(' ')}`);
    if (taskArguments.length === 0) await run('npx jest --maxWorkers=2');
  },
  /** npm calls this after every install too, but only a package that is being made needs the builds. */
  async prepare() {
    const isForGitInstall =
      process.env.INIT_CWD && !realpathSync(process.env.INIT_CWD).startsWith(realpathSync('.'));
    if (!isForGitInstall && !['pack', 'publish'].includes(process.env.npm_command)) return;
    await ensurePackages();
    await ensureWebBuild();
    // Parts of earlier builds would be packed too.
    rmSync('dist/server', { recursive: true, force: true });
    await import('./build-server.mjs');
  },
  async bench() {
    await setUp(['ffmpeg', 'chromium', 'nginx', 'postgresql']);
    await import('./build-server.mjs');
    await run(`npx tsx scripts/bench/run.ts ${taskArguments.join(' ')}`);
  },
};

await TASKS[task]().catch((error) => {
  console.error(error.message);
  process.exit(1);
});
