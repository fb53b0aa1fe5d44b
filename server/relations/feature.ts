import type { Feature } from '@/server/feature';
import { blockEndpoints, friendEndpoints } from '@/types/relations';
import { addFriend, block, removeFriend, unblock } from './changes';
import { listBlocked, listFriends, listRequests, searchPeople } from './lists';
import { forgetDeadServers, onlineFriendsOf } from './presence';
import { trackPresence } from './presence-tracker';

export const relationsFeature: Feature = {
  sockets: trackPresence,
  jobs: [forgetDeadServers],
  routes(router, context) {
    router.handle(friendEndpoints.search, ({ caller, query }) =>
      searchPeople(context, caller.id, query.q, query.cursor),
    );
    router.handle(friendEndpoints.list, ({ caller, query }) => listFriends(context, caller.id, query.cursor));
    router.handle(friendEndpoints.requests, ({ caller, query }) =>
      listRequests(context, caller.id, query.direction, query.cursor),
    );
    router.handle(friendEndpoints.online, async ({ caller }) => ({
      items: await onlineFriendsOf(context, caller.id),
    }));
    router.handle(friendEndpoints.add, async ({ caller, params }) => ({
      state: await addFriend(context, caller.id, params.userId),
    }));
    router.handle(friendEndpoints.remove, ({ caller, params }) =>
      removeFriend(context, caller.id, params.userId),
    );
    router.handle(blockEndpoints.list, ({ caller, query }) => listBlocked(context, caller.id, query.cursor));
    router.handle(blockEndpoints.add, ({ caller, params }) => block(context, caller.id, params.userId));
    router.handle(blockEndpoints.remove, ({ caller, params }) => unblock(context, caller.id, params.userId));
  },
};
