import { HOUR_MS } from '@/rules/time';
import type { Feature } from '@/server/feature';
import type { Job } from '@/server/jobs/job';
import { accountCommands } from './commands';
import { eraseAccountJob } from './deletion';
import { accountRoutes } from './routes';

const forgetLapsedSignIns: Job<null> = {
  kind: 'forget-lapsed-sign-ins',
  everyMs: HOUR_MS,
  async run({ db, now }) {
    await db.deleteFrom('sessions').where('expiresAt', '<=', now()).execute();
    await db.deleteFrom('magicLinks').where('expiresAt', '<=', now()).execute();
  },
};

export const accountsFeature: Feature = {
  routes: accountRoutes,
  commands: accountCommands,
  jobs: [forgetLapsedSignIns, eraseAccountJob],
};
