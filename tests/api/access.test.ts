import { readdirSync } from 'node:fs';
import { beforeAll, expect, test, vi } from 'vitest';
import { ZodType } from 'zod';
import { ROLES, type AccessCase, type Delivery, type Role } from '@/tests/support/access/case';
import { inScene, setStage, type Scene, type Stage, type TestSocket } from '@/tests/support/access/scene';
import { nameOf, send } from '@/tests/support/access/send';
import { ACCESS_CASES, DELIVERIES } from '@/tests/support/access/tables';
import { useServer } from '@/tests/support/server';

const server = useServer({ LOG_LEVEL: 'error' });
let stage: Stage;

beforeAll(async () => {
  // Magic links would be printed.
  vi.spyOn(console, 'log').mockImplementation(() => undefined);
  stage = await setStage(server);
});

async function forEveryRole<Result>(play: (scene: Scene, role: Role) => Promise<Result>) {
  const results = ROLES.map(async (role) => [role, await inScene(stage, role, (scene) => play(scene, role))]);
  return Object.fromEntries(await Promise.all(results));
}

/** Signatures and time stamps are left out, since they change by themselves. */
async function viewOf({ owner }: Scene, path: string | undefined): Promise<string | undefined> {
  if (path === undefined) return undefined;
  const { status, body } = await owner.call('GET', path);
  return `${status} ${JSON.stringify(body)}`.replace(/\/media\/[^/]+|DTSTAMP:\w+/g, '');
}

async function attempt(scene: Scene, role: Role, name: string, { given }: AccessCase) {
  const input = (await given?.(scene)) ?? {};
  await scene.takeRole();
  const before = await viewOf(scene, input.ownerSees);
  const { status, body } = await send(scene, name, input);
  const answer = JSON.stringify(body);
  if (role !== 'owner')
    expect(answer, `${role} was given the owner's address`).not.toContain(scene.owner.email);
  // Only the blocker's own list of blocks may name the other.
  if (role === 'blocked' || (role === 'blocker' && name !== 'GET /blocks'))
    expect(answer, `${role} was given the owner's name`).not.toContain(scene.owner.username);
  return {
    status,
    isShown: answer.includes(input.trace ?? scene.secret),
    hasChanged: before !== (await viewOf(scene, input.ownerSees)),
  };
}

/** A socket keeps its order, so whatever was sent before this answer has arrived. */
async function drain(socket: TestSocket): Promise<void> {
  if (socket.connected)
    await socket.emitWithAck('no-such-event').catch(() => expect(socket.connected).toBe(false));
}

async function listen(scene: Scene, name: string, { given }: Delivery): Promise<boolean> {
  const socket = await scene.socketOf(scene.client).catch(() => undefined);
  if (!socket) return false;
  const { cause, trace } = await given(scene);
  await scene.takeRole();
  await drain(socket);
  const earlier = socket.received(name).length;
  await cause();
  await drain(socket);
  return JSON.stringify(socket.received(name).slice(earlier)).includes(trace);
}

/** Every event that types/ declares, less those that the server handles. */
async function serverEventNames(): Promise<string[]> {
  const files = readdirSync('types').filter((file) => !file.endsWith('.d.ts'));
  const modules = await Promise.all(files.map((file) => import(`../../types/${file.slice(0, -3)}.ts`)));
  return modules
    .flatMap((module) => Object.values<any>(module))
    .flatMap((value) => (value?.constructor === Object ? [value, ...Object.values(value)] : []))
    .filter((value) => value?.payload instanceof ZodType && !server.events.includes(value))
    .map(({ name }) => name);
}

test('every route and socket event has an entry in tests/support/access, and no entry is left over', async () => {
  const names = [...server.endpoints.map(nameOf), ...server.events.map(({ name }) => name)];
  expect(Object.keys(ACCESS_CASES).sort()).toEqual(names.sort());
  expect(Object.keys(DELIVERIES).sort()).toEqual((await serverEventNames()).sort());
});

test.each(Object.entries(ACCESS_CASES))('%s gives each role only what it may', async (name, entry) => {
  const { statuses, shownTo = [], changedBy = [] } = entry;
  const expected = ROLES.map((role) => [
    role,
    {
      status: statuses[role] ?? statuses.others,
      isShown: shownTo.includes(role),
      hasChanged: changedBy.includes(role),
    },
  ]);
  expect(await forEveryRole((scene, role) => attempt(scene, role, name, entry))).toEqual(
    Object.fromEntries(expected),
  );
});

test.each(Object.entries(DELIVERIES))('%s reaches only those whom it is for', async (name, entry) => {
  const expected = ROLES.map((role) => [role, entry.heardBy.includes(role)]);
  expect(await forEveryRole((scene) => listen(scene, name, entry))).toEqual(Object.fromEntries(expected));
});
