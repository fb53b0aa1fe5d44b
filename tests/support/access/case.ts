import type { Scene } from './scene';

/**
 * Who calls, as seen from the member whose data is at stake, the owner. `blocked` was blocked by the owner,
 * and `blocker` has blocked the owner. Those two and `suspended` were the owner's friend until a moment ago.
 */
// prettier-ignore
export const ROLES = ['signedOut', 'suspended', 'stranger', 'blocked', 'blocker', 'friend', 'owner', 'staff'] as const;
export type Role = (typeof ROLES)[number];

export const SIGNED_IN: Role[] = ['stranger', 'blocked', 'blocker', 'friend', 'owner', 'staff'];
export const UNBLOCKED: Role[] = ['stranger', 'friend', 'owner', 'staff'];
export const THE_PAIR: Role[] = ['friend', 'owner'];

/** An HTTP status for each role. An acknowledgement counts as 200, and a refusal as its code's status. */
export type Statuses = Partial<Record<Role, number>> & { others: number };

export const signedIn = (status = 200): Statuses => ({ signedOut: 401, suspended: 401, others: status });
export const only = (roles: Role[], status = 200, refusal = 404): Statuses => ({
  ...signedIn(refusal),
  ...Object.fromEntries(roles.map((role) => [role, status])),
});
export const staffOnly = (status = 200): Statuses => only(['staff'], status, 403);

export interface Input {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  /** Also a socket event's payload. */
  body?: Record<string, unknown> | FormData;
  /** The text that gives the owner's data away, where that is not the scene's secret. */
  trace?: string;
  /** A path that shows the owner what the call might change. */
  ownerSees?: string;
}

export interface AccessCase {
  /** Makes the owner's data, before any block or suspension, and says what to send. */
  given?(scene: Scene): Input | Promise<Input>;
  statuses: Statuses;
  /** The trace must be in the answers of these roles, and in no others. */
  shownTo?: readonly Role[];
  /** `ownerSees` must change when these roles call, and for no others. */
  changedBy?: readonly Role[];
}

/** By "METHOD /path" or by a socket event's name. */
export type AccessCases = Record<string, AccessCase>;

export interface Delivery {
  /** Runs before any block or suspension. `cause` runs after it, and resolves once the event has been sent. */
  given(scene: Scene): Promise<{ cause(): Promise<unknown>; trace: string }>;
  heardBy: readonly Role[];
}

/** By the name of an event that the server sends. */
export type Deliveries = Record<string, Delivery>;
