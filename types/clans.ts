import { z } from 'zod';
import { memberSchema } from './accounts';
import { idParams, idSchema, instantSchema, listOf, pageQuery, textSchema } from './common';
import { endpoint } from './endpoint';
import { clientEvent, serverEvent } from './socket-event';

export const MAX_POST_LENGTH = 2000;
export const MAX_CLAN_SEARCH_LENGTH = 100;

const clanTypeSchema = z.enum(['series', 'genre', 'open']);
export const clanRoleSchema = z.enum(['owner', 'moderator', 'member']);
export type ClanRole = z.infer<typeof clanRoleSchema>;
const givenRoleSchema = clanRoleSchema.exclude(['owner']);
export type GivenRole = z.infer<typeof givenRoleSchema>;

export const clanSchema = z.object({
  id: idSchema,
  name: z.string(),
  type: clanTypeSchema,
  titleId: idSchema.nullable(),
  titleName: z.string().nullable(),
  coverUrl: z.string().nullable(),
  genre: z.string().nullable(),
  ownerId: idSchema.nullable(),
  memberCount: z.int(),
  /** The caller's role; null outside the clan. */
  role: clanRoleSchema.nullable(),
});
export type Clan = z.infer<typeof clanSchema>;

export const clanDraftSchema = z
  .object({
    name: textSchema(40).min(3, 'Use at least 3 characters.'),
    type: clanTypeSchema,
    titleId: idSchema.nullish(),
    genre: textSchema(60).nullish(),
  })
  .refine(({ type, titleId }) => type !== 'series' || Boolean(titleId), {
    path: ['titleId'],
    error: 'Choose a title.',
  })
  .refine(({ type, genre }) => type !== 'genre' || Boolean(genre), {
    path: ['genre'],
    error: 'Choose a genre.',
  });
export type ClanDraft = z.infer<typeof clanDraftSchema>;

export const clanMemberSchema = memberSchema.extend({ role: clanRoleSchema });
export type ClanMember = z.infer<typeof clanMemberSchema>;

export const clanPostSchema = z.object({
  id: idSchema,
  clanId: idSchema,
  author: memberSchema,
  /** Empty once removed, or where the post is only a picture. */
  text: z.string(),
  mediaUrl: z.string().nullable(),
  state: z.enum(['live', 'removed']),
  createdAt: instantSchema,
});
export type ClanPost = z.infer<typeof clanPostSchema>;

export const postTextSchema = textSchema(MAX_POST_LENGTH);

const clanRef = z.object({ clanId: idSchema });
/** Asks for `clan:changed` about one of the caller's clans, in place of the last one that this socket asked for. */
export const watchClan = clientEvent({ name: 'clan:watch', payload: clanRef });
/** The clan's posts or members changed. It says no more, since each viewer's blocks filter what they see. */
export const clanChanged = serverEvent('clan:changed', clanRef);

const memberParams = idParams.extend({ userId: idSchema });
const pagedList = { method: 'GET', params: idParams, query: pageQuery } as const;

export const clanEndpoints = {
  discover: endpoint({
    method: 'GET',
    path: '/clans',
    summary: 'Clans, largest first; `q` matches the starts of words in a name, title or genre',
    query: pageQuery.extend({ q: textSchema(MAX_CLAN_SEARCH_LENGTH).default('') }),
    response: listOf(clanSchema),
  }),
  joined: endpoint({
    method: 'GET',
    path: '/me/clans',
    summary: 'The caller’s clans, last joined first',
    query: pageQuery,
    response: listOf(clanSchema),
  }),
  create: endpoint({
    method: 'POST',
    path: '/clans',
    summary: 'Create a clan, and become its owner',
    rate: 'post',
    body: clanDraftSchema,
    response: clanSchema,
  }),
  detail: endpoint({
    method: 'GET',
    path: '/clans/:id',
    summary: 'A clan',
    params: idParams,
    response: clanSchema,
  }),
  join: endpoint({
    method: 'PUT',
    path: '/clans/:id/membership',
    summary: 'Join a clan',
    rate: 'post',
    params: idParams,
  }),
  leave: endpoint({
    method: 'DELETE',
    path: '/clans/:id/membership',
    summary: 'Leave a clan; an owner passes it on, and an empty clan is deleted',
    rate: 'post',
    params: idParams,
  }),
  members: endpoint({
    ...pagedList,
    path: '/clans/:id/members',
    summary: 'For members: the owner, the moderators and then the rest, longest-serving first',
    response: listOf(clanMemberSchema),
  }),
  setRole: endpoint({
    method: 'PATCH',
    path: '/clans/:id/members/:userId',
    summary: 'Promote or demote someone of lower rank',
    rate: 'post',
    params: memberParams,
    body: z.object({ role: givenRoleSchema }),
  }),
  expel: endpoint({
    method: 'DELETE',
    path: '/clans/:id/members/:userId',
    summary: 'Remove someone of lower rank, who then cannot rejoin',
    rate: 'post',
    params: memberParams,
  }),
  expelled: endpoint({
    ...pagedList,
    path: '/clans/:id/removed',
    summary: 'For owners and moderators: those who were removed',
    response: listOf(memberSchema),
  }),
  readmit: endpoint({
    method: 'DELETE',
    path: '/clans/:id/removed/:userId',
    summary: 'Let someone who was removed join again',
    rate: 'post',
    params: memberParams,
  }),
  posts: endpoint({
    ...pagedList,
    path: '/clans/:id/posts',
    summary: 'For members: the feed, newest first',
    response: listOf(clanPostSchema),
  }),
  post: endpoint({
    method: 'POST',
    path: '/clans/:id/posts',
    summary: 'Post text',
    rate: 'post',
    params: idParams,
    body: z.object({ text: postTextSchema.min(1, 'Write something first.') }),
    response: clanPostSchema,
  }),
  postPicture: endpoint({
    method: 'POST',
    path: '/clans/:id/picture-posts',
    summary: 'Post a picture: multipart, with `file` and an optional `text`',
    rate: 'upload',
    params: idParams,
    response: clanPostSchema,
  }),
  removePost: endpoint({
    method: 'DELETE',
    path: '/clans/:id/posts/:postId',
    summary: 'Remove a post, as its author or the clan’s owner or a moderator',
    rate: 'post',
    params: idParams.extend({ postId: idSchema }),
  }),
};
