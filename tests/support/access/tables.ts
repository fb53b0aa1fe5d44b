import type { AccessCases, Deliveries } from './case';
import { accountCases, accountDeliveries } from './accounts';
import { callCases, callDeliveries } from './calls';
import { catalogueCases, catalogueDeliveries } from './catalogue';
import { chatCases, chatDeliveries } from './chats';
import { clanCases, clanDeliveries } from './clans';
import { friendCases, friendDeliveries } from './friends';
import { partyCases, partyDeliveries } from './parties';
import { reelCases, reelDeliveries } from './reels';
import { safetyCases, safetyDeliveries } from './safety';
import { viewingCases, viewingDeliveries } from './viewing';

/** An entry for every route, and for every event that the server handles. */
export const ACCESS_CASES: AccessCases = {
  ...accountCases,
  ...callCases,
  ...catalogueCases,
  ...chatCases,
  ...clanCases,
  ...friendCases,
  ...partyCases,
  ...reelCases,
  ...safetyCases,
  ...viewingCases,
};

/** An entry for every event that the server sends. */
export const DELIVERIES: Deliveries = {
  ...accountDeliveries,
  ...callDeliveries,
  ...catalogueDeliveries,
  ...chatDeliveries,
  ...clanDeliveries,
  ...friendDeliveries,
  ...partyDeliveries,
  ...reelDeliveries,
  ...safetyDeliveries,
  ...viewingDeliveries,
};
