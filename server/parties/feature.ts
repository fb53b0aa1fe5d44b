import type { Feature } from '@/server/feature';
import { countCompletion } from './finish';
import { cancelPartiesOf, checkParty } from './lifecycle';
import { partyRoutes } from './routes';
import { partySockets } from './sockets';

export const partiesFeature: Feature = {
  routes: partyRoutes,
  sockets: partySockets,
  jobs: [checkParty],
  onEpisodeCompleted: countCompletion,
  onFriendshipEnded: cancelPartiesOf,
  eraseUser: cancelPartiesOf,
};
