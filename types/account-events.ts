import { z } from 'zod';
import { accountSchema } from './accounts';
import { serverEvent } from './socket-event';

export const accountChanged = serverEvent('account:changed', accountSchema);
/** The last thing that a deleted account's sockets hear. */
export const accountDeleted = serverEvent('account:deleted', z.object({ id: z.string() }));
