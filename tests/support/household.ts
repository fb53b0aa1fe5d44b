import { MINUTE_MS } from '@/rules/time';
import { addEpisode, addTitle } from './rows';
import type { TestServer } from './server';
import { viewerDevice } from './viewer-device';

const START = Date.parse('2031-03-03T10:00:00Z');

/** One viewer, a title of three episodes, and a device for each clock error in `skews`. */
export async function household(server: TestServer, skews = [0, 0]) {
  let now = START;
  server.setClock(now);
  const user = await server.signUp({ timezone: 'UTC' });
  const title = await addTitle(server.db);
  const episodes = await Promise.all([1, 2, 3].map((number) => addEpisode(server.db, title.id, { number })));
  const devices = skews.map((skew) => viewerDevice(user, () => now, skew));
  return {
    user,
    title,
    episodes,
    episode: episodes[0],
    devices,
    a: devices[0],
    b: devices[1],
    now: () => now,
    wait: (ms = MINUTE_MS) => server.setClock((now += ms)),
    saved: (episode = episodes[0]) => user.get(`/progress/${episode.id}`),
  };
}
