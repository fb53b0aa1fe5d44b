import { randomUUID } from 'node:crypto';
import { readFile } from 'node:fs/promises';
import { expect } from 'vitest';
import { startSession } from '@/server/accounts/sessions';
import { loadUser } from '@/server/accounts/users';
import { clientFor, type Client, type TestUser } from '../client';
import { addCuttableEpisode } from '../cuttable-episode';
import { addBareUsers } from '../members';
import { makePicture } from '../picture';
import { report } from '../reportable-posts';
import { befriend } from '../rows';
import type { TestServer } from '../server';
import { makeClip, makeVideo } from '../video';
import type { Role } from './case';

export type Stage = Awaited<ReturnType<typeof setStage>>;
export type Scene = Awaited<ReturnType<typeof openScene>>;
export type TestSocket = Awaited<ReturnType<Client['connect']>>;

const ONCE_FRIENDS: Role[] = ['friend', 'blocked', 'blocker', 'suspended'];
const uniqueWord = (): string => `w${randomUUID().replaceAll('-', '').slice(0, 14)}`;

/** Signed in without a password, since hashing one is slow. */
export async function addMember(server: TestServer, role: 'user' | 'staff' = 'user'): Promise<TestUser> {
  const { id } = (await addBareUsers(server.db, 1, uniqueWord()))[0]!;
  if (role === 'staff') await server.db.updateTable('users').set({ role }).where('id', '=', id).execute();
  const { user, ...tokens } = await startSession(server.context, await loadUser(server.db, id));
  return {
    ...clientFor(server.url, tokens.accessToken),
    ...tokens,
    id,
    username: user.username,
    email: user.email,
  };
}

/** What is costly to make, and that no case changes. */
export async function setStage(server: TestServer) {
  const [episode, voice, picture, moderator] = await Promise.all([
    makeClip().then((clip) => addCuttableEpisode(server.context, clip)),
    makeVideo('note.m4a', '-f lavfi -i sine=d=1').then((path) => readFile(path)),
    makePicture(),
    addMember(server, 'staff'),
  ]);
  return { server, episode, voice, picture, moderator };
}

/** New people for one call, so that no call feels another's effects. */
export async function openScene(stage: Stage, role: Role) {
  const { server, moderator } = stage;
  const [owner, friend] = await Promise.all([addMember(server), addMember(server)]);
  await befriend(server.db, owner, friend);
  let caller = role === 'owner' ? owner : friend;
  if (role !== 'owner' && !ONCE_FRIENDS.includes(role))
    caller = await addMember(server, role === 'staff' ? 'staff' : 'user');

  const sockets = new Map<Client, Promise<TestSocket>>();
  function socketOf(user: Client): Promise<TestSocket> {
    if (!sockets.has(user)) sockets.set(user, user.connect());
    return sockets.get(user)!;
  }
  async function suspendCaller(): Promise<void> {
    const { id } = await report(moderator, { targetType: 'user', targetId: caller.id });
    await moderator.post(`/staff/reports/${id}`, { action: 'suspend' });
    const socket = await sockets.get(caller);
    if (socket) await expect.poll(() => socket.connected).toBe(false);
    sockets.delete(caller);
  }
  return {
    ...stage,
    ...{ owner, friend, caller, socketOf },
    /** The caller's token, if their role has one. */
    client: role === 'signedOut' ? server.anonymous : caller,
    /** Whom the caller would aim at: the owner, whose own aim is the friend. */
    other: caller === owner ? friend : owner,
    /** Goes into what the owner writes. */
    secret: uniqueWord(),
    emit: async (user: Client, name: string, payload: unknown) =>
      (await socketOf(user)).emitWithAck(name, payload),
    /** Blocks or suspends, as the role calls for. */
    async takeRole() {
      if (role === 'blocked') await owner.put(`/blocks/${caller.id}`);
      if (role === 'blocker') await caller.put(`/blocks/${owner.id}`);
      if (role === 'suspended') await suspendCaller();
    },
    async close() {
      for (const opened of await Promise.allSettled(sockets.values()))
        if (opened.status === 'fulfilled') opened.value.close();
    },
  };
}

export async function inScene<Result>(stage: Stage, role: Role, play: (scene: Scene) => Promise<Result>) {
  const scene = await openScene(stage, role);
  return play(scene).finally(scene.close);
}
