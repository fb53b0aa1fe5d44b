import { beforeAll, expect, test } from 'vitest';
import { UnreachableError } from '@/services/api-client';
import { createNextKeeper } from '@/services/downloads/next-keeper';
import { downloadDevice } from '@/tests/support/downloads/device';
import { addShow, prepareEpisode, publish } from '@/tests/support/downloads/episodes';
import { useServer } from '@/tests/support/server';

const server = useServer();
let media;
beforeAll(async () => void (media = await prepareEpisode(server, { seconds: 40 })));

async function begin(episodeCount: number, downloaded: number) {
  const titleId = await addShow(server, [media], episodeCount);
  const device = await downloadDevice(server);
  const requests = await device.requestsFor(titleId);
  const rows = new Map();
  const scene = { titleId, device, requests, playingId: undefined };
  const keeper = createNextKeeper({
    engine: device.engine,
    storage: device.storage,
    playingId: () => scene.playingId,
    progressOf: (episodeId) => rows.get(episodeId),
    loadTitle: (id) =>
      device.link.isOnline ? device.user.get(`/titles/${id}`) : Promise.reject(new UnreachableError()),
    requestFor: (title, episode) => ({ title, episode, audio: 'sub', quality: '720' }),
  });
  /** The numbers on the device, once everything has arrived. */
  async function kept() {
    await keeper.catchUp();
    await expect.poll(() => device.engine.list().every(({ state }) => state === 'done')).toBe(true);
    return device.engine
      .list()
      .map(({ episode }) => episode.number)
      .sort();
  }
  async function watch(number: number, secondsLeft = 0) {
    const { id, durationSec } = requests[number - 1].episode;
    const write = { positionSec: durationSec - secondsLeft, updatedAt: new Date().toISOString() };
    rows.set(id, await device.user.put(`/progress/${id}`, write));
  }
  await Promise.all(requests.slice(0, downloaded).map(device.engine.add));
  await kept();
  return Object.assign(scene, { keeper, kept, watch });
}

test('a download goes only once it is watched to its very end, closed, and the server answers', async () => {
  const scene = await begin(5, 2);
  const { device, keeper, kept, watch, requests } = scene;
  await watch(1, 4);
  expect(await kept()).toEqual([1, 2]);
  await watch(1);
  scene.playingId = requests[0].episode.id;
  expect(await kept()).toEqual([1, 2]);
  scene.playingId = undefined;
  device.changeLink({ isOnline: false });
  await expect(keeper.catchUp()).rejects.toThrow(UnreachableError);
  expect(device.row(requests[0]).state).toBe('done');
  device.changeLink({ isOnline: true });
  await watch(3);
  await Promise.all([keeper.catchUp(), keeper.catchUp()]);
  expect(await kept()).toEqual([2, 4]);
});

test('once caught up, new releases are fetched: each once, and three at most', async () => {
  const { device, titleId, keeper, kept, watch } = await begin(1, 1);
  const deleteAll = () =>
    Promise.all(device.engine.list().map(({ episode }) => device.engine.remove(episode.id)));
  await watch(1);
  expect(await kept()).toEqual([1]);
  await publish(server, titleId, media, [2]);
  expect(await kept()).toEqual([2]);
  await deleteAll();
  expect(await kept()).toEqual([]);
  await publish(server, titleId, media, [3, 4, 5, 6]);
  expect(await kept()).toEqual([3, 4, 5]);
  await keeper.forgetTitles();
  await deleteAll();
  expect(await kept()).toEqual([]);
});
