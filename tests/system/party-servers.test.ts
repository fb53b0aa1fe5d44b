import { expect, onTestFinished, test } from 'vitest';
import { startPostgres } from '@/scripts/local-postgres.mjs';
import { startRedis } from '@/scripts/local-redis.mjs';
import { clientFor } from '@/tests/support/client';
import { newParty, seat } from '@/tests/support/parties';
import { spawnServer } from '@/tests/support/program';
import { createPostgresDatabase, startTestServer } from '@/tests/support/server';

test("a party spans two servers, and pauses when the host's is killed", async () => {
  const [postgres, redis] = await Promise.all([startPostgres(), startRedis()]);
  onTestFinished(() => postgres.remove());
  onTestFinished(() => redis.halt());
  const staying = await startTestServer({
    DATABASE_URL: await createPostgresDatabase(postgres.url),
    REDIS_URL: redis.url,
  });
  onTestFinished(() => staying.close());
  const doomed = await spawnServer(staying.settings);
  onTestFinished(() => doomed.stop());

  const { host, guest, partyId, read } = await newParty(staying);
  const hosting = await seat(clientFor(doomed.url, host.accessToken), partyId);
  const visiting = await seat(guest, partyId);
  await Promise.all([hosting.tell('join'), visiting.tell('join')]);
  expect((await read()).state).toBe('live');
  await hosting.tell('play', { positionSec: 600 });
  await expect.poll(() => visiting.received('party:play')).toMatchObject([{ positionSec: 600 }]);
  await visiting.tell('comment', { clientId: '1', text: 'Hello from the other server' });
  await expect.poll(() => hosting.received('party:comment')).toHaveLength(1);

  await doomed.stop('SIGKILL');
  // Long enough for a check that the dead server had leased to run again.
  await expect.poll(() => visiting.received('party:pause'), { timeout: 60_000 }).toHaveLength(1);
  const [{ positionSec }] = visiting.received('party:pause');
  expect(positionSec).toBeGreaterThanOrEqual(600);
  expect(await (await seat(host, partyId)).tell('join')).toMatchObject({ paused: true, positionSec });
});
