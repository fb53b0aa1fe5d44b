import { fork, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { configure } from '@testing-library/react-native';
import type { Operator } from './server-process';

export const NEWCOMER = {
  email: 'mika@example.com',
  password: 'correct horse',
  username: 'mika',
  birthYear: 2000,
  ageConfirmed: true,
};

/** The phone's fetch is native code, so Node's HTTP client stands in for it. */
function nodeFetch(url, { method, headers, body } = {} as any): Promise<any> {
  return new Promise((resolve, reject) => {
    const call = request(url, { method, headers, agent: false }, (response) =>
      response.toArray().then((pieces) => {
        const text = Buffer.concat(pieces).toString();
        resolve({
          status: response.statusCode,
          ok: response.statusCode < 300,
          headers: new Map(Object.entries(response.headers)),
          text: async () => text,
          json: async () => JSON.parse(text),
        });
      }, reject),
    );
    call.on('error', reject).end(body);
  });
}

/** One real server for the tests of a file. Its `url` is there once they start. */
export function withRealServer() {
  let child: ChildProcess;
  let folder: string;
  const nextMessage = async () => (await once(child, 'message'))[0];
  const server = {
    url: '',
    output: '',
    /** One at a time. */
    ask(name: keyof Operator, ...args: unknown[]) {
      child.send([name, ...args]);
      return nextMessage().then(({ answer, failure }) =>
        failure ? Promise.reject(new Error(failure)) : answer,
      );
    },
    async call(method: string, path: string, body?: object, token?: string) {
      const headers = {
        ...(body && { 'content-type': 'application/json' }),
        authorization: `Bearer ${token}`,
      };
      const answer = await nodeFetch(`${server.url}/api${path}`, {
        method,
        headers,
        body: JSON.stringify(body),
      });
      return answer.status === 204 ? undefined : answer.json();
    },
  };
  configure({ asyncUtilTimeout: 60_000 });
  beforeAll(async () => {
    folder = mkdtempSync(join(tmpdir(), 'anime-phone-'));
    child = fork('.cache/phone-server.mjs', {
      env: { ...process.env, TEST_SCRATCH_DIR: folder, TEST_DATABASE: '' },
      stdio: ['ignore', 'pipe', 'inherit', 'ipc'],
    });
    child.stdout.on('data', (text) => (server.output += text));
    server.url = (await nextMessage()).url;
    Object.defineProperty(globalThis, 'fetch', { value: nodeFetch, writable: true });
    // Answers from a real server arrive outside act(), which React would report each time.
    const report = console.error;
    jest
      .spyOn(console, 'error')
      .mockImplementation((...args) => String(args[0]).includes('act(') || report(...args));
  });
  afterAll(async () => {
    if (child.kill('SIGKILL')) await once(child, 'exit');
    rmSync(folder, { recursive: true, force: true });
  });
  return server;
}
