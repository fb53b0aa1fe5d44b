import type { Feature } from '@/server/feature';
import { reportEndpoints } from '@/types/reports';
import { fileReport } from './file-report';
import { listReports, STAFF_ROOM, tellStaff } from './queue';
import { resolveReport } from './resolve-report';
import { snapshotFolderOf } from './snapshots';
import { liftSuspension, listSuspensions } from './suspensions';

export const safetyFeature: Feature = {
  routes(router, context) {
    router.handle(reportEndpoints.file, ({ caller, body }) => fileReport(context, caller.id, body));
    router.handle(reportEndpoints.queue, ({ query }) => listReports(context, query));
    router.handle(reportEndpoints.resolve, ({ caller, params, body }) =>
      resolveReport(context, caller.id, params.id, body),
    );
    router.handle(reportEndpoints.suspensions, ({ query }) => listSuspensions(context, query.cursor));
    router.handle(reportEndpoints.liftSuspension, ({ params }) => liftSuspension(context, params.id));
  },
  sockets(router) {
    router.onConnect(({ caller, socket }) => caller.role === 'staff' && socket.join(STAFF_ROOM));
  },
  async eraseUser(context, userId) {
    await context.db.updateTable('reports').set({ note: null }).where('reporterId', '=', userId).execute();
    await context.media.remove(snapshotFolderOf(userId));
    tellStaff(context);
  },
};
