import { expect, it } from 'vitest';
import { toInstant } from '@/rules/time';
import { clientFor } from '../support/client';
import { spawnServer } from '../support/program';
import { startTestServer } from '../support/server';
import { newViewing } from '../support/viewing';

const KILLS = 20;
const WRITERS = 10;

it(`loses no acknowledged write in ${KILLS} kills of the server`, { timeout: 600_000 }, async () => {
  const setUp = await startTestServer();
  const { user, episodes } = await newViewing(setUp, { episodeCount: WRITERS, durationSec: 1_000_000 });
  await setUp.close();
  const origin = Date.now() - 3_600_000;
  const writers = episodes.map(({ id }) => ({ path: `/progress/${id}`, sent: 0, acknowledged: 0 }));

  for (let round = 0; round <= KILLS; round++) {
    const server = await spawnServer(setUp.settings);
    try {
      const client = clientFor(server.url, user.accessToken);
      for (const { path, acknowledged } of writers) {
        expect((await client.get(path)).positionSec).toBeGreaterThanOrEqual(acknowledged);
      }
      if (round === KILLS) break;
      let untilKill = 40 + round * 3;
      await Promise.all(
        writers.map(async (writer) => {
          while (untilKill > 0) {
            const positionSec = ++writer.sent;
            try {
              await client.put(writer.path, { positionSec, updatedAt: toInstant(origin + positionSec) });
            } catch (error) {
              if (untilKill > 0) throw error;
              return;
            }
            writer.acknowledged = positionSec;
            // Straight after an answer, while the other writers' calls are under way.
            if (--untilKill === 0) await server.stop('SIGKILL');
          }
        }),
      );
    } finally {
      await server.stop('SIGKILL');
    }
  }
  expect(writers.reduce((sum, { acknowledged }) => sum + acknowledged, 0)).toBeGreaterThan(KILLS * 40);
});
