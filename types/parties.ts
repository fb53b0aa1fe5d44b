import { z } from 'zod';
import { memberSchema } from './accounts';
import { shownIdsSchema } from './alerts';
import { idParams, idSchema, instantSchema, listOf, pageQuery, textSchema } from './common';
import { endpoint } from './endpoint';
import { clientEvent, serverEvent } from './socket-event';
import { episodeCardSchema } from './titles';

export const MAX_PARTY_COMMENT_LENGTH = 200;
/** Counts a member's parties that are not over, as host. */
export const MAX_HOSTED_PARTIES = 100;

const partyStateSchema = z.enum(['scheduled', 'live', 'ended', 'cancelled']);
export type PartyState = z.infer<typeof partyStateSchema>;

const partySchema = z.object({
  id: idSchema,
  state: partyStateSchema,
  hostId: idSchema,
  guestId: idSchema,
  episodeId: idSchema,
  startsAt: instantSchema,
  positionSec: z.number(),
  paused: z.boolean(),
  /** Both completed the episode in it. */
  isFinished: z.boolean(),
  /** A finished party stays open while its members watch the credits. */
  isOpen: z.boolean(),
  /** The member who is not the caller. */
  friend: memberSchema,
  episode: episodeCardSchema,
});
export type Party = z.infer<typeof partySchema>;

export const partyPlanSchema = z.object({
  guestId: z.guid('Choose a friend.'),
  episodeId: z.guid('Choose an episode.'),
  startsAt: z.iso.datetime({ offset: true, error: 'Choose a date and a time.' }),
});
export type PartyPlan = z.infer<typeof partyPlanSchema>;

const partyShelfSchema = z.enum(['open', 'past']);
export type PartyShelf = z.infer<typeof partyShelfSchema>;

const partyCommentSchema = z.object({
  id: idSchema,
  partyId: idSchema,
  userId: idSchema,
  text: z.string(),
  atSec: z.int(),
  createdAt: instantSchema,
});
export type PartyComment = z.infer<typeof partyCommentSchema>;

export const partyEndpoints = {
  schedule: endpoint({
    method: 'POST',
    path: '/parties',
    summary: 'Schedule a watch party with a friend',
    rate: 'post',
    body: partyPlanSchema,
    response: partySchema,
  }),
  list: endpoint({
    method: 'GET',
    path: '/parties',
    summary: 'Your open parties, soonest first, or your past ones, latest first',
    query: pageQuery.extend({ shelf: partyShelfSchema.default('open') }),
    response: listOf(partySchema),
  }),
  read: endpoint({
    method: 'GET',
    path: '/parties/:id',
    summary: 'One of your parties',
    params: idParams,
    response: partySchema,
  }),
  cancel: endpoint({
    method: 'POST',
    path: '/parties/:id/cancel',
    summary: 'Cancel a party, as its host or its guest',
    rate: 'post',
    params: idParams,
    response: partySchema,
  }),
  comments: endpoint({
    method: 'GET',
    path: '/parties/:id/comments',
    summary: "A party's comments, newest first",
    params: idParams,
    query: pageQuery,
    response: listOf(partyCommentSchema),
  }),
  collectInvitations: endpoint({
    method: 'POST',
    path: '/parties/invitations/collect',
    summary: 'The invitations that this device has yet to show',
    body: z.object({ shown: shownIdsSchema.default([]) }),
    response: listOf(partySchema),
  }),
};

/** The episode stood at `positionSec` when the server's clock read `at`, in epoch milliseconds. */
const timelineSchema = z.object({
  positionSec: z.number(),
  paused: z.boolean(),
  at: z.number(),
  /** Grows with every change, so that news which arrives late can be dropped. */
  revision: z.int(),
});
export type PartyTimeline = z.infer<typeof timelineSchema>;

const inParty = z.object({ partyId: idSchema });
const commandSchema = inParty.extend({
  positionSec: z.number().min(0),
  /** When the position was read, by the server's clock. Left out, it is when the event arrives. */
  at: z.number().optional(),
});
export type PartyCommand = z.infer<typeof commandSchema>;

export const PARTY_ACTIONS = ['play', 'pause', 'seek', 'position'] as const;
/** `position` is the host's video saying where it really is; the others are the host's own doing. */
export type PartyAction = (typeof PARTY_ACTIONS)[number];

function forEachAction<Event>(define: (name: string) => Event): Record<PartyAction, Event> {
  const entries = PARTY_ACTIONS.map((action) => [action, define(`party:${action}`)]);
  return Object.fromEntries(entries);
}

export const partyCommands = forEachAction((name) =>
  clientEvent({ name, payload: commandSchema, reply: timelineSchema }),
);
export const partyMoves = forEachAction((name) => serverEvent(name, timelineSchema.extend(inParty.shape)));

export const joinParty = clientEvent({
  name: 'party:join',
  payload: inParty,
  reply: timelineSchema.extend({ presentIds: z.array(idSchema) }),
});
export const leaveParty = clientEvent({ name: 'party:leave', payload: inParty });
/** Optional. It measures the clock, and a host who has sent one is missed sooner. */
export const partyBeat = clientEvent({ name: 'party:beat', payload: inParty, reply: timelineSchema });
export const sendPartyComment = clientEvent({
  name: 'party:comment',
  rate: 'post',
  payload: inParty.extend({
    clientId: textSchema(64).min(1),
    text: textSchema(MAX_PARTY_COMMENT_LENGTH).min(1, 'Write something first.'),
  }),
  reply: partyCommentSchema,
});

export const partyCommented = serverEvent('party:comment', partyCommentSchema);
export const partyPresence = serverEvent('party:presence', inParty.extend({ presentIds: z.array(idSchema) }));
export const partyChanged = serverEvent(
  'party:changed',
  inParty.extend({ state: partyStateSchema, isOpen: z.boolean(), isFinished: z.boolean() }),
);
