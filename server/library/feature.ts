import { MINUTE_MS } from '@/rules/time';
import type { Feature } from '@/server/feature';
import type { Job } from '@/server/jobs/job';
import { settleFinishedTitles } from './finished-titles';
import { libraryRoutes } from './routes';

const completeFinishedTitles: Job<null> = {
  kind: 'complete-finished-titles',
  everyMs: MINUTE_MS,
  run: (context) => settleFinishedTitles(context),
};

export const libraryFeature: Feature = { routes: libraryRoutes, jobs: [completeFinishedTitles] };
