import { UnreachableError } from '@/services/api-client';
import { createOutbox } from '@/services/outbox';
import { startRecording } from '@/services/playback-recorder';
import { createProgressLedger, type PlayedEpisode } from '@/services/progress-ledger';
import { createServerClock } from '@/services/server-clock';
import type { TestUser } from './client';
import { memoryStorage } from './memory-storage';

export type Network = 'online' | 'offline' | 'loses answers' | 'delays writes';

/** The app's real outbox, ledger and clock, on a network and a device clock that a test controls. */
export function viewerDevice(user: TestUser, trueNow: () => number, skewMs = 0) {
  const storage = memoryStorage();
  const deviceNow = () => trueNow() + skewMs;
  const clock = createServerClock(deviceNow);
  // Signing in is the first answer from the server.
  clock.observe(trueNow(), deviceNow(), deviceNow());
  const link = { network: 'online' as Network, writesSent: 0, delayed: [] as (() => Promise<unknown>)[] };

  function launch() {
    const onStorageError = (error: unknown) => {
      throw error;
    };
    const outbox = createOutbox({ storage, schedule: () => () => undefined, onStorageError });
    const api = {
      fetchProgress: (id: string) =>
        link.network === 'online' ? user.get(`/progress/${id}`) : Promise.reject(new UnreachableError()),
      async saveProgress(id: string, write: unknown) {
        const deliver = () => user.put(`/progress/${id}`, write);
        link.writesSent++;
        if (link.network === 'online') return deliver();
        if (link.network === 'loses answers') await deliver();
        if (link.network === 'delays writes') link.delayed.push(deliver);
        throw new UnreachableError();
      },
    };
    return { outbox, ledger: createProgressLedger({ outbox, storage, api, now: clock.now, onStorageError }) };
  }

  let app = launch();
  const open = (episode: PlayedEpisode) => startRecording(app.ledger, episode, deviceNow);
  return {
    link,
    open,
    ledger: () => app.ledger,
    waiting: () => app.outbox.size(),
    send: () => app.outbox.drain(),
    play: async (episode: PlayedEpisode, positionSec: number) =>
      (await open(episode)).moved(episode.id, positionSec),
    /** Only storage survives. */
    killAndLaunch() {
      app = launch();
      return app.outbox.drain();
    },
  };
}
