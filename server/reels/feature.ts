import type { Feature } from '@/server/feature';
import { candidatePool } from './candidates';
import { eraseReelsOf, removeReelFiles, sweepReelFiles } from './clean-up';
import { cutReelJob } from './cutting';
import { addDemoReels } from './demo-reels';
import { reportableComment, reportableReel } from './reportable';
import { reelRoutes } from './routes';

export const reelsFeature: Feature = {
  routes: reelRoutes,
  jobs: [cutReelJob, sweepReelFiles],
  reportable: { reel: reportableReel, comment: reportableComment },
  warmUp: (context) => candidatePool(context).current(),
  addDemo: addDemoReels,
  onEpisodesRemoved: removeReelFiles,
  eraseUser: eraseReelsOf,
};
