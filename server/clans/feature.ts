import type { ServerContext } from '@/server/context';
import type { Feature } from '@/server/feature';
import type { Router } from '@/server/http/router';
import { clanEndpoints, watchClan } from '@/types/clans';
import { CLAN_ROOM_PREFIX, requireMember, type Seat } from './access';
import { createClan } from './create-clan';
import { discoverClans, listJoinedClans, loadClan } from './directory';
import { listExpelled, listMembers } from './member-lists';
import { expel, joinClan, leaveClan, leaveEveryClan, readmit, setRole } from './membership';
import { addPicturePost, pictureFolderOf } from './picture-posts';
import { addPost, listPosts, removePost, reportablePost } from './posts';

/** The caller's place in the clan that the path names. */
function seatOf({ caller, params }: { caller: { id: string }; params: { id: string } }): Seat {
  return { clanId: params.id, userId: caller.id };
}

function clanRoutes(router: Router, context: ServerContext): void {
  const { handle } = router;
  handle(clanEndpoints.discover, ({ caller, query }) =>
    discoverClans(context, caller.id, query.q, query.cursor),
  );
  handle(clanEndpoints.joined, ({ caller, query }) => listJoinedClans(context, caller.id, query.cursor));
  handle(clanEndpoints.create, ({ caller, body }) => createClan(context, caller.id, body));
  handle(clanEndpoints.detail, ({ caller, params }) => loadClan(context, caller.id, params.id));
  handle(clanEndpoints.join, (call) => joinClan(context, seatOf(call)));
  handle(clanEndpoints.leave, (call) => leaveClan(context, seatOf(call)));
  handle(clanEndpoints.members, (call) => listMembers(context, seatOf(call), call.query.cursor));
  handle(clanEndpoints.setRole, (call) => setRole(context, seatOf(call), call.params.userId, call.body.role));
  handle(clanEndpoints.expel, (call) => expel(context, seatOf(call), call.params.userId));
  handle(clanEndpoints.expelled, (call) => listExpelled(context, seatOf(call), call.query.cursor));
  handle(clanEndpoints.readmit, (call) => readmit(context, seatOf(call), call.params.userId));
  handle(clanEndpoints.posts, (call) => listPosts(context, seatOf(call), call.query.cursor));
  handle(clanEndpoints.post, (call) => addPost(context, seatOf(call), call.body.text));
  handle(clanEndpoints.postPicture, (call) => addPicturePost(context, seatOf(call), call.request));
  handle(clanEndpoints.removePost, (call) => removePost(context, seatOf(call), call.params.postId));
}

export const clansFeature: Feature = {
  routes: clanRoutes,
  reportable: { clanPost: reportablePost },
  sockets(router, context) {
    router.handle(watchClan, async ({ caller, socket, payload: { clanId } }) => {
      await requireMember(context.db, { clanId, userId: caller.id });
      for (const room of socket.rooms) if (room.startsWith(CLAN_ROOM_PREFIX)) await socket.leave(room);
      await socket.join(CLAN_ROOM_PREFIX + clanId);
    });
  },
  async eraseUser(context, userId) {
    await leaveEveryClan(context, userId);
    await context.media.remove(pictureFolderOf(userId));
  },
};
