import type { Feature } from '@/server/feature';
import { announce, tellFollowers } from './announce';
import { scheduleCommands } from './commands';
import { forgetFollower } from './forget-follower';
import { importAiringSchedules } from './import-schedule';
import { broadcastScheduleChange, markScheduleChanged, recordUnscheduled, releaseTimeOf } from './releases';
import { scheduleRoutes } from './routes';

export const scheduleFeature: Feature = {
  routes: scheduleRoutes,
  jobs: [tellFollowers, broadcastScheduleChange],
  commands: scheduleCommands,
  eraseUser: forgetFollower,
  onTitlesImported: importAiringSchedules,
  releaseTimeOf: (_context, trx, slot) => releaseTimeOf(trx, slot),
  async onPublished(context, trx, publication) {
    const { titleId, audio, episodes } = publication;
    const now = context.now();
    for (const { number } of episodes) await recordUnscheduled(trx, { titleId, audio, episode: number }, now);
    await announce(context, trx, publication);
    await markScheduleChanged(context, trx);
  },
};
