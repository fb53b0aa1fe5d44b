import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { readConfig } from '@/server/config';
import { openContext } from '@/server/context';
import { FEATURES } from '@/server/features';
import { spawnServer } from '../support/program';
import { addFollowers, publishBare } from '../support/releases';
import { addTitle } from '../support/rows';
import { freshSettings } from '../support/server';

const FOLLOWERS = 4500;
const NEVER = Date.UTC(9999, 0);

test('killed again and again while telling followers, the server gives each exactly one alert', async () => {
  const settings = await freshSettings();
  // No worker runs here: only the spawned servers can finish the work.
  const context = await openContext(readConfig(settings), FEATURES);
  const { db } = context;
  const title = await addTitle(db);
  const followerIds = await addFollowers(context, title.id, FOLLOWERS);
  const alerted = async () =>
    (await db.selectFrom('alerts').select('userId').orderBy('userId').execute()).map((row) => row.userId);
  const setJobDue = (runAt: number) =>
    db.updateTable('jobs').set({ runAt }).where('kind', '=', 'tell-followers').execute();

  async function runUntilKilled(count: number) {
    await setJobDue(NEVER);
    const server = await spawnServer(settings);
    try {
      // As when the dead server's lease runs out.
      await setJobDue(0);
      await expect.poll(async () => (await alerted()).length).toBe(count);
    } finally {
      await server.stop('SIGKILL');
    }
  }

  await publishBare(context, title.id, [1]);
  for (const committed of [2000, 3000]) {
    // Holds the server in the middle of the next batch's transaction, so that the kill cannot come too late.
    await sql`create trigger stall before insert on alerts when new.userId = ${sql.lit(followerIds[committed + 400])}
      begin select count(*) from users a, users b, users c, users d; end`.execute(db);
    await runUntilKilled(committed);
    await sql`drop trigger stall`.execute(db);
    expect(await alerted()).toEqual(followerIds.slice(0, committed));
  }
  await runUntilKilled(FOLLOWERS);
  await publishBare(context, title.id, [1]);
  expect(await alerted()).toEqual(followerIds);
  await context.close();
});
