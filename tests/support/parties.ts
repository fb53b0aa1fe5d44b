import type { TestUser } from './client';
import { addEpisode, addTitle } from './rows';
import type { TestServer } from './server';

export async function makeFriends(user: TestUser, other: TestUser): Promise<void> {
  await user.post(`/friends/${other.id}`);
  await other.post(`/friends/${user.id}`);
}

/** Two new friends and their party, for a 1440 s episode with no media unless one is given. */
export async function newParty(server: TestServer, { startsInMs = 0, episodeId = '' } = {}) {
  const [host, guest] = await Promise.all([server.signUp(), server.signUp()]);
  await makeFriends(host, guest);
  episodeId ||= (await addEpisode(server.db, (await addTitle(server.db)).id)).id;
  const plan = {
    guestId: guest.id,
    episodeId,
    startsAt: new Date(server.context.now() + startsInMs).toISOString(),
  };
  const partyId: string = (await host.post('/parties', plan)).id;
  return { host, guest, episodeId, plan, partyId, read: () => host.get(`/parties/${partyId}`) };
}

/** A socket of this user's, whose `tell('play', {...})` is `party:play` for this party. */
export async function seat(user: Pick<TestUser, 'connect'>, partyId: string) {
  const socket = await user.connect();
  const tell = (event: string, fields: object = {}) =>
    socket.emitWithAck(`party:${event}`, { partyId, ...fields });
  return Object.assign(socket, { tell });
}
