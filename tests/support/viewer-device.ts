import { UnreachableError } from '@/services/api-client';
import { createLibraryQueue } from '@/services/library-queue';
import { createOutbox } from '@/services/outbox';
import { startRecording } from '@/services/playback-recorder';
import { createProgressLedger, type PlayedEpisode } from '@/services/progress-ledger';
import { createServerClock } from '@/services/server-clock';
import { RefusalError } from '@/types/refusal';
import type { TestUser } from './client';
import { memoryStorage } from './memory-storage';

export type Network = 'online' | 'offline' | 'loses answers' | 'delays writes';

/** The app's real outbox, ledger, library queue and clock, on a network and a device clock that a test controls. */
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
    async function write(deliver: () => Promise<any>) {
      link.writesSent++;
      if (link.network === 'online') return deliver();
      if (link.network === 'loses answers') await deliver();
      if (link.network === 'delays writes') link.delayed.push(deliver);
      throw new UnreachableError();
    }
    const api = {
      fetchProgress: (id: string) =>
        link.network === 'online' ? user.get(`/progress/${id}`) : Promise.reject(new UnreachableError()),
      saveProgress: (id: string, body: unknown) => write(() => user.put(`/progress/${id}`, body)),
    };
    const save = (id: string, change: unknown) =>
      write(async () => {
        const { status, body } = await user.call('PATCH', `/library/${id}`, change);
        if (status >= 400) throw new RefusalError(body.code, body.message);
        return body.entry;
      });
    return {
      outbox,
      ledger: createProgressLedger({ outbox, storage, api, now: clock.now, onStorageError }),
      library: createLibraryQueue({ outbox, save, now: clock.now }),
    };
  }

  let app = launch();
  const open = (episode: PlayedEpisode) => startRecording(app.ledger, episode, deviceNow);
  return {
    link,
    open,
    ledger: () => app.ledger,
    library: () => app.library,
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
