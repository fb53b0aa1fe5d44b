import type { Feature } from '@/server/feature';
import { callEndpoints } from '@/types/calls';
import { checkCall, endCallOf } from './lifecycle';
import { callSockets } from './signalling';

export const callsFeature: Feature = {
  routes(router, { config }) {
    router.handle(callEndpoints.iceServers, async () => ({ iceServers: config.ICE_SERVERS }));
  },
  sockets: callSockets,
  jobs: [checkCall],
  onFriendshipEnded: endCallOf,
  onSuspended: endCallOf,
  eraseUser: endCallOf,
};
