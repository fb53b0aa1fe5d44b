import type { ServerContext } from '@/server/context';
import type { Router } from '@/server/http/router';
import { alertEndpoints } from '@/types/alerts';
import { scheduleEndpoints } from '@/types/schedule';
import { collectAlerts, listAlerts, registerDevice } from './alerts';
import { calendarPathOf, renderCalendar, revokeCalendar } from './calendar';
import { editRelease } from './edit-release';
import { readUpcoming, readWeek } from './viewer-schedule';

export function scheduleRoutes(router: Router, context: ServerContext): void {
  router.handle(scheduleEndpoints.week, ({ caller, query }) => readWeek(context, caller.id, query));
  router.handle(scheduleEndpoints.upcoming, async ({ caller, query }) => ({
    items: await readUpcoming(context, caller.id, query.titleId),
  }));
  router.handle(scheduleEndpoints.editRelease, ({ params, body }) => editRelease(context, params.id, body));

  router.handle(scheduleEndpoints.calendarLink, async ({ caller }) => ({
    path: await calendarPathOf(context.db, caller.id),
  }));
  router.handle(scheduleEndpoints.revokeCalendar, ({ caller }) => revokeCalendar(context.db, caller.id));
  router.handle(scheduleEndpoints.calendar, async ({ params, reply }) => {
    const calendar = await renderCalendar(context, params.token);
    return reply.type('text/calendar; charset=utf-8').header('cache-control', 'no-store').send(calendar);
  });

  router.handle(alertEndpoints.list, ({ caller, query }) => listAlerts(context, caller.id, query.cursor));
  router.handle(alertEndpoints.registerDevice, ({ caller, body }) =>
    registerDevice(context, caller.sessionId, body),
  );
  router.handle(alertEndpoints.collect, async ({ caller, body }) => ({
    items: await collectAlerts(context, caller, body.shown),
  }));
}
