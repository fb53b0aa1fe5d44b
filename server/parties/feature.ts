import type { Feature } from '@/server/feature';
import { countCompletion } from './finish';
import { cancelPartiesOf, checkParty } from './lifecycle';
import { reportablePartyComment } from './reportable';
import { partyRoutes } from './routes';
import { partySockets } from './sockets';

export const partiesFeature: Feature = {
  routes: partyRoutes,
  sockets: partySockets,
  reportable: { comment: reportablePartyComment },
  jobs: [checkParty],
  onEpisodeCompleted: countCompletion,
  onFriendshipEnded: cancelPartiesOf,
  eraseUser: cancelPartiesOf,
};
