import { z } from 'zod';
import { memberSchema } from './accounts';
import { idSchema, listOf, pageQuery, textSchema } from './common';
import { endpoint } from './endpoint';
import { serverEvent } from './socket-event';

/** Counts a user's friends together with the requests that they have sent. */
export const MAX_FRIENDS = 1000;
export const MAX_NAME_SEARCH_LENGTH = 60;

const userParams = z.object({ userId: idSchema });

/** Where the caller stands with someone: `sent` and `received` are requests that await an answer. */
export const relationSchema = z.enum(['none', 'sent', 'received', 'friend']);
export type Relation = z.infer<typeof relationSchema>;

export const personSchema = memberSchema.extend({ relation: relationSchema });
export type Person = z.infer<typeof personSchema>;

export const directionSchema = z.enum(['received', 'sent']);
export type Direction = z.infer<typeof directionSchema>;

/** A request, a friendship or a block between the receiver and `userId` changed. */
export const relationChanged = serverEvent('relation:changed', userParams);

/** Sent only to friends of `userId`. */
export const presenceChanged = serverEvent('presence:changed', userParams.extend({ isOnline: z.boolean() }));

export const friendEndpoints = {
  search: endpoint({
    method: 'GET',
    path: '/users',
    summary: 'Members whose username starts with `q`',
    query: pageQuery.extend({ q: textSchema(MAX_NAME_SEARCH_LENGTH).default('') }),
    response: listOf(personSchema),
  }),
  list: endpoint({
    method: 'GET',
    path: '/friends',
    summary: 'Friends, by username',
    query: pageQuery,
    response: listOf(personSchema),
  }),
  requests: endpoint({
    method: 'GET',
    path: '/friends/requests',
    summary: 'Friend requests that await an answer, newest first',
    query: pageQuery.extend({ direction: directionSchema.default('received') }),
    response: listOf(personSchema),
  }),
  online: endpoint({
    method: 'GET',
    path: '/friends/online',
    summary: 'The ids of the friends who are online',
    response: listOf(idSchema),
  }),
  add: endpoint({
    method: 'POST',
    path: '/friends/:userId',
    summary: 'Send a friend request, or accept theirs',
    rate: 'post',
    params: userParams,
    response: z.object({ state: z.enum(['pending', 'accepted']) }),
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/friends/:userId',
    summary: 'Decline or cancel a request, or remove a friend',
    rate: 'post',
    params: userParams,
  }),
};

export const blockEndpoints = {
  list: endpoint({
    method: 'GET',
    path: '/blocks',
    summary: 'The members whom the caller has blocked, newest first',
    query: pageQuery,
    response: listOf(memberSchema),
  }),
  add: endpoint({
    method: 'PUT',
    path: '/blocks/:userId',
    summary: 'Block a member, which also ends the friendship',
    rate: 'post',
    params: userParams,
  }),
  remove: endpoint({
    method: 'DELETE',
    path: '/blocks/:userId',
    summary: 'Lift a block; the friendship does not return',
    rate: 'post',
    params: userParams,
  }),
};
