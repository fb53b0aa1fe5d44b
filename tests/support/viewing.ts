import { toInstant } from '@/rules/time';
import type { EpisodeRow } from '@/server/media/tables';
import { addEpisode, addTitle } from './rows';
import type { TestServer } from './server';

/** A new viewer and a title of 1440 s episodes. `play` saves a position in the episode of that number. */
export async function newViewing(
  server: TestServer,
  { episodeCount = 3, status = 'airing', durationSec = 1440, timezone = 'UTC' } = {},
) {
  const user = await server.signUp({ timezone });
  const title = await addTitle(server.db, { status });
  const episodes: EpisodeRow[] = [];
  for (let number = 1; number <= episodeCount; number++) {
    episodes.push(await addEpisode(server.db, title.id, { number, durationSec }));
  }
  const pathOf = (number: number) => `/progress/${episodes[number - 1]!.id}`;
  let lastStamp = 0;
  /** Waits for the clock to tick, so that no two stamps tie. */
  async function stampNow(): Promise<string> {
    while (server.context.now() <= lastStamp) await new Promise(setImmediate);
    return toInstant((lastStamp = server.context.now()));
  }
  return {
    user,
    title,
    episodes,
    pathOf,
    stampNow,
    play: async (number: number, positionSec: number, more: object = {}) =>
      user.put(pathOf(number), { positionSec, updatedAt: await stampNow(), ...more }),
    mark: async (number: number, watched: boolean, more: object = {}) =>
      user.put(`${pathOf(number)}/watched`, { watched, updatedAt: await stampNow(), ...more }),
    /** Continue Watching as [episode number, position]. */
    shelf: async () =>
      (await user.get('/continue-watching')).items.map((row: any) => [row.episode.number, row.positionSec]),
    listed: async () => (await user.get('/library')).items[0]?.status,
  };
}
