import { once } from 'node:events';
import { request } from 'node:http';
import { sql } from 'kysely';
import { expect, it, onTestFinished } from 'vitest';
import { freePort } from '@/scripts/processes.mjs';
import { clientFor, PASSWORD, signUp } from '../support/client';
import { addPlayableTitle } from '../support/playable-title';
import { runAdmin, spawnServer } from '../support/program';
import { addTitle } from '../support/rows';
import { freshSettings, startTestServer } from '../support/server';

async function running(more = {}) {
  const server = await spawnServer({ ...(await freshSettings()), ...more });
  onTestFinished(() => server.stop());
  return server;
}

it('finishes a call that is under way when told to stop, and exits cleanly', async () => {
  const server = await running();
  const viewer = await signUp(server.url);
  const socket = await viewer.connect();
  const dropped = new Promise((resolve) => socket.once('disconnect', resolve));
  const body = JSON.stringify({ audio: 'dub' });
  const call = request(`${server.url}/api/me`, {
    method: 'PATCH',
    headers: {
      authorization: `Bearer ${viewer.accessToken}`,
      'content-type': 'application/json',
      'content-length': body.length,
      expect: '100-continue',
    },
  });
  await once(call, 'continue');
  const exited = once(server.child, 'exit');
  server.child.kill('SIGTERM');
  // Socket.IO reconnects by itself after this reason, and not after "io server disconnect".
  expect(await dropped).toBe('transport close');
  call.end(body);
  expect((await once(call, 'response'))[0].statusCode).toBe(200);
  expect(await exited).toEqual([0, null]);
});

it('logs no token, password or signed URL, even at the debug level', async () => {
  const seeded = await startTestServer();
  const title = await addPlayableTitle(
    seeded,
    '-f lavfi -i testsrc=s=160x90:r=2:d=4 -f lavfi -i sine=d=4',
    '1\n00:00:01,000 --> 00:00:02,000\nHi\n',
  );
  await seeded.close();
  const server = await running({ ...seeded.settings, LOG_LEVEL: 'debug' });
  const viewer = await signUp(server.url);
  (await viewer.connect()).close();
  const [episode] = (await viewer.get(`/titles/${title.id}`)).episodes;
  const { url } = (await viewer.get(`/episodes/${episode.id}`)).streams[0];
  expect((await fetch(server.url + url)).status).toBe(200);
  expect((await fetch(`${server.url + url}.gone`)).status).toBe(404);
  await viewer.call('POST', '/auth/refresh', { refreshToken: viewer.refreshToken, extra: [] });
  await viewer.call('POST', '/auth/login', { email: viewer.email, password: `${PASSWORD}!` });
  await server.stop();

  expect(server.output()).toContain('/api/media/:grant/*');
  for (const secret of [viewer.accessToken, viewer.refreshToken, PASSWORD, url.split('/')[3].split('.')[2]])
    expect(server.output()).not.toContain(secret);
});

it('serves Prometheus metrics on their own port only', async () => {
  const port = await freePort();
  const server = await running({ METRICS_PORT: String(port) });
  const viewer = await signUp(server.url);
  await viewer.call('GET', `/titles/${viewer.id}`);
  const socket = await viewer.connect();
  await socket.emitWithAck('made:up', {});
  const metrics = await (await fetch(`http://127.0.0.1:${port}/metrics`)).text();
  socket.close();

  expect(metrics).toContain('anime_call_seconds_count{call="GET /api/titles/:id",outcome="404"} 1');
  expect(metrics).toContain('anime_call_seconds_count{call="unknown",outcome="not_found"} 1');
  expect(metrics).toMatch(/^anime_sockets 1$/m);
  expect(metrics).toMatch(/^anime_media_free_bytes [1-9]/m);
  expect(metrics).not.toContain(viewer.id);
  expect(await (await fetch(`${server.url}/metrics`)).text()).not.toContain('anime_sockets');
  expect((await clientFor(server.url).call('GET', '/metrics')).status).toBe(404);
});

it('says that the disk is full, keeps serving reads, and takes writes again once there is room', async () => {
  const server = await startTestServer();
  onTestFinished(() => server.close());
  const viewer = await server.signUp();
  const titles = [];
  for (let count = 0; count < 200; count++) titles.push(await addTitle(server.db));
  // SQLite then fails exactly as it does on a full disk.
  await sql`pragma max_page_count = 1`.execute(server.db);
  let answer;
  for (const title of titles) {
    answer = await viewer.call('PUT', `/library/${title.id}`, { status: 'planned' });
    if (answer.status !== 200) break;
  }
  expect(answer).toMatchObject({
    status: 507,
    body: { code: 'disk_full', message: "The server's disk is full." },
  });
  expect((await viewer.get('/library')).items).not.toEqual([]);
  await sql`pragma max_page_count = 1000000`.execute(server.db);
  expect(await viewer.put(`/library/${titles.at(-1).id}`, { status: 'planned' })).toMatchObject({
    status: 'planned',
  });
});

it('names the cause when Redis is not there, or a command does not exist', async () => {
  const settings = await freshSettings();
  const REDIS_URL = `redis://:hunter2@127.0.0.1:${await freePort()}`;
  const { exitCode, stderr } = await runAdmin({ ...settings, REDIS_URL }, []);
  expect({ exitCode, stderr }).toEqual({
    exitCode: 1,
    stderr: expect.stringContaining('REDIS_URL could not be reached'),
  });
  expect(stderr).not.toContain('hunter2');
  expect((await runAdmin(settings, ['bakup', 'x'])).stderr).toContain('Did you mean backup?');
});
