import { execFileSync, spawn } from 'node:child_process';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const PROGRAM = 'dist/server/main.mjs';

/** The phone's fetch is native code, so Node's HTTP client stands in for it. */
export function nodeFetch(url, { method, headers, body } = {} as any) {
  return new Promise((resolve, reject) => {
    const call = request(url, { method, headers, agent: false }, async (response) => {
      const text = Buffer.concat(await response.toArray()).toString();
      const status = response.statusCode;
      resolve({
        status,
        ok: status < 300,
        headers: new Map(Object.entries(response.headers)),
        text: async () => text,
        json: async () => JSON.parse(text),
      });
    });
    call.on('error', reject).end(body);
  });
}

/** The built server, with one title of one episode. */
export async function startServerWithOneEpisode() {
  const folder = mkdtempSync(join(tmpdir(), 'anime-phone-'));
  const env = { ...process.env, DATA_DIR: folder, DATABASE_URL: '', PORT: '0', DEMO: '0' };
  const [titles, video] = [join(folder, 'titles.csv'), join(folder, 'episode.mp4')];
  writeFileSync(titles, 'externalId,name,genres,status\n1,Night Flight,Action|Comedy|Drama,airing\n');
  execFileSync('ffmpeg', [
    '-v',
    'error',
    '-f',
    'lavfi',
    '-i',
    'testsrc=s=160x90:r=1:d=30',
    '-f',
    'lavfi',
    '-i',
    'sine=d=30',
    video,
  ]);
  const admin = (...args: string[]) => execFileSync(process.execPath, [PROGRAM, ...args], { env });
  const addEpisode = (number: number, ...options: string[]) =>
    admin('add-episode', video, '--title', '1', '--number', String(number), ...options);
  function importSchedule(releases: [episode: number, airsAt: string][]) {
    const file = join(folder, 'schedule.csv');
    writeFileSync(file, ['externalId,episode,airsAt', ...releases.map((cells) => `1,${cells}`)].join('\n'));
    admin('import-schedule', file);
  }
  admin('import-titles', titles);
  addEpisode(1);
  const child = spawn(process.execPath, [PROGRAM], { env });
  const url = await new Promise<string>((resolve) =>
    child.stdout.on('data', (line) => resolve(/http\S+/.exec(String(line))?.[0])),
  );
  async function stop() {
    await new Promise((resolve) => child.once('exit', resolve).kill('SIGKILL'));
    rmSync(folder, { recursive: true, force: true });
  }
  async function call(method: string, path: string, body?: object, token?: string) {
    const headers = { 'content-type': 'application/json', authorization: `Bearer ${token}` };
    const answer: any = await nodeFetch(`${url}/api${path}`, { method, headers, body: JSON.stringify(body) });
    return answer.json();
  }
  return { url, stop, call, addEpisode, importSchedule };
}
