import { z } from 'zod';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { applyWrite, blankProgress, foldWrites, mergeProgress, NEVER } from '@/rules/progress';
import { toInstant } from '@/rules/time';
import { progressSchema, progressWriteSchema, type Progress, type ProgressWrite } from '@/types/progress';
import { episodeSummarySchema } from '@/types/titles';
import type { KeyValueStorage } from './account-storage';
import type { Outbox } from './outbox';
import { readStored } from './stored-json';

const DEVICE_ID_NAME = 'device-id';
const ASK_SERVER_WITHIN_MS = 2000;

const episodeSchema = episodeSummarySchema.pick({ id: true, titleId: true, durationSec: true });
export type PlayedEpisode = z.infer<typeof episodeSchema>;
const queuedSchema = z.object({ episode: episodeSchema, body: progressWriteSchema });
const keptSchema = z.object({ progress: progressSchema.optional(), declinedSec: z.number().optional() });

export interface LedgerOptions {
  outbox: Outbox;
  storage: KeyValueStorage;
  /** The corrected clock. */
  now(): number;
  api: {
    fetchProgress(episodeId: string): Promise<Progress>;
    saveProgress(episodeId: string, write: ProgressWrite): Promise<Progress>;
  };
  onStorageError(error: unknown): void;
}

export interface LedgerState {
  /** By episode: what the server has said, with this device's unsent writes applied. */
  rows: Record<string, Progress | undefined>;
  /** By episode: the "Jump to" offer that the viewer has already answered. */
  declined: Record<string, number | undefined>;
  /** The server's answer to this device's latest write. */
  lastSaved?: Progress;
}

export interface ProgressLedger {
  state: StoreApi<LedgerState>;
  deviceId(): string;
  /** Takes in rows from the server, in any order. */
  accept(rows: Progress[]): void;
  /** The best position known within 2 s, and the server's stamp on which it rests. */
  open(episode: PlayedEpisode): Promise<{ progress: Progress; basedOn: string }>;
  /** Writes a position on the device. */
  record(episode: PlayedEpisode, positionSec: number, basedOn: string): Promise<void>;
  /** Now, but later than anything seen for the episode. */
  stamp(episodeId: string): string;
  decline(episodeId: string, positionSec: number): void;
  send(): Promise<void>;
}

/** This device's view of one account's positions. */
export function createProgressLedger(options: LedgerOptions): ProgressLedger {
  const { outbox, storage, now, api, onStorageError } = options;
  const state = createStore<LedgerState>(() => ({ rows: {}, declined: {} }));
  // Kept apart from unsent writes, so that a stamp which the server lowers does not linger here.
  const confirmed: LedgerState['rows'] = {};
  /** Only episodes opened on this device are kept on it. */
  const opened = new Set<string>();
  let deviceId = Math.random().toString(36).slice(2).padEnd(8, '0');

  const queue = outbox.register({
    name: 'progress',
    schema: queuedSchema,
    lane: ({ episode }) => `progress:${episode.id}`,
    fold: (older, { episode, body }) => ({
      episode,
      body: foldWrites(older.body, body, episode.durationSec),
    }),
    async send({ episode, body }) {
      const progress = await api.saveProgress(episode.id, body);
      await load(episode.id);
      merge([progress]);
      state.setState({ lastSaved: progress });
      // The write leaves the outbox next, so its result must be on the device first.
      await keep(episode.id);
    },
  });

  function publish(): void {
    const rows = { ...confirmed };
    for (const { episode, body } of queue.pending()) {
      rows[episode.id] = applyWrite(rows[episode.id] ?? blankProgress(episode), body);
    }
    state.setState({ rows });
  }
  outbox.subscribe(publish);

  function merge(rows: Progress[]): void {
    for (const row of rows) confirmed[row.episodeId] = mergeProgress(confirmed[row.episodeId] ?? row, row);
    publish();
  }

  function keep(episodeId: string): Promise<void> {
    const kept = { progress: confirmed[episodeId], declinedSec: state.getState().declined[episodeId] };
    return storage.setItem(`progress:${episodeId}`, JSON.stringify(kept)).catch(onStorageError);
  }

  function setDeclined(episodeId: string, positionSec: number | undefined): void {
    state.setState(({ declined }) => ({ declined: { ...declined, [episodeId]: positionSec } }));
  }

  async function load(episodeId: string): Promise<void> {
    if (opened.has(episodeId)) return;
    const kept = readStored(await storage.getItem(`progress:${episodeId}`).catch(() => null), keptSchema);
    opened.add(episodeId);
    setDeclined(episodeId, kept?.declinedSec);
    merge(kept?.progress ? [kept.progress] : []);
  }

  function accept(rows: Progress[]): void {
    merge(rows);
    for (const { episodeId } of rows) if (opened.has(episodeId)) void keep(episodeId);
  }

  async function identify(): Promise<void> {
    const stored = await storage.getItem(DEVICE_ID_NAME);
    if (stored) deviceId = stored;
    else await storage.setItem(DEVICE_ID_NAME, deviceId);
  }
  const ready = Promise.all([outbox.ready, identify().catch(onStorageError)]);

  function stamp(episodeId: string): string {
    const seen = Date.parse(state.getState().rows[episodeId]?.updatedAt ?? NEVER);
    return toInstant(Math.max(now(), seen + 1));
  }

  return {
    state,
    accept,
    stamp,
    deviceId: () => deviceId,
    send: outbox.drain,
    async open(episode) {
      await Promise.all([ready, load(episode.id)]);
      await new Promise<void>((resolve) => {
        const timer = setTimeout(resolve, ASK_SERVER_WITHIN_MS);
        // An answer that comes too late is still taken in, and becomes a "Jump to" offer.
        void api
          .fetchProgress(episode.id)
          .then((row) => accept([row]))
          .catch(() => undefined)
          .finally(() => {
            clearTimeout(timer);
            resolve();
          });
      });
      return {
        progress: state.getState().rows[episode.id] ?? blankProgress(episode),
        basedOn: confirmed[episode.id]?.updatedAt ?? NEVER,
      };
    },
    record: ({ id, titleId, durationSec }, positionSec, basedOn) =>
      queue.add({
        episode: { id, titleId, durationSec },
        body: { positionSec: Math.floor(positionSec), updatedAt: stamp(id), deviceId, basedOn },
      }),
    decline(episodeId, positionSec) {
      setDeclined(episodeId, positionSec);
      void keep(episodeId);
    },
  };
}
