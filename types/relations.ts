import { z } from 'zod';
import { idSchema } from './common';
import { serverEvent } from './socket-event';

/** A request, a friendship or a block between the receiver and `userId` changed. */
export const relationChanged = serverEvent('relation:changed', z.object({ userId: idSchema }));
