import { accountSchema } from './accounts';
import { serverEvent } from './socket-event';

export const accountChanged = serverEvent('account:changed', accountSchema);
