import { roomLeft, VALID_FOR_MS, withExpiry } from '@/rules/downloads';
import type { KeyValueStorage } from '@/services/account-storage';
import { MAX_DOWNLOADS, type Download, type DownloadRequest } from '@/types/downloads';
import { RefusalError } from '@/types/refusal';
import { OUT_OF_SPACE } from './episode-files';
import { openExpiryClock, type ExpiryClock } from './expiry-clock';
import { loadRecords, reconciled, recordName } from './records';
import { createSpeedMeter, type SpeedMeter } from './speed-meter';
import { keepTrying, type TryTools } from './tries';

const PARALLEL_TRANSFERS = 2;
const SHOW_PROGRESS_EVERY_MS = 500;
const NOTHING_YET = { bytes: 0, bytesDone: 0, extraBytes: 0, tracks: [], hasCover: false };

export class TooManyDownloadsError extends RefusalError {
  constructor() {
    super('conflict', `You can keep ${MAX_DOWNLOADS} downloads. Delete one to add another.`);
  }
}

export interface EngineOptions extends TryTools {
  storage: KeyValueStorage;
  deviceNow(): number;
  onChange(): void;
}

export interface DownloadEngine {
  /** Oldest first, with expiry and waiting applied. */
  list(): Download[];
  clock: ExpiryClock;
  /** One copy per episode: asking for one that is there resumes it, if it has stopped. */
  add(request: DownloadRequest): Promise<void>;
  pause(episodeId: string): Promise<void>;
  /** Resumes a paused download, retries a failed one, or gives a finished one 30 new days. */
  resume(episodeId: string): Promise<void>;
  remove(episodeId: string): Promise<void>;
  /** Fails a finished download whose files have gone since launch. */
  checkFiles(episodeId: string): Promise<void>;
  /** Call when `holdReason` may have changed. */
  reconsider(): void;
  stop(): Promise<void>;
}

export async function openDownloadEngine(options: EngineOptions): Promise<DownloadEngine> {
  const { storage, files, holdReason, onChange } = options;
  const records = await loadRecords(storage, files);
  const clock = await openExpiryClock(storage, options.deviceNow);
  const running = new Map<string, { controller: AbortController; meter: SpeedMeter; ended: Promise<void> }>();
  const removals = new Map<string, Promise<void>>();
  let isStopped = false;

  async function save(id: string, changes: Partial<Download>): Promise<void> {
    const before = records.get(id);
    if (!before) return;
    const after = { ...before, ...changes };
    records.set(id, after);
    await storage.setItem(recordName(id), JSON.stringify(after));
  }

  function change(id: string, changes: Partial<Download>): Promise<void> {
    const saved = save(id, changes);
    onChange();
    return saved;
  }

  async function run(id: string, meter: SpeedMeter, stop: AbortSignal): Promise<void> {
    await change(id, { state: 'downloading', reason: undefined });
    const log = {
      record: (changes: Partial<Download>) => change(id, changes),
      advanced(bytesDone: number) {
        meter.reached(bytesDone);
        return save(id, { bytesDone, reason: undefined });
      },
    };
    const outcome = await keepTrying(options, () => records.get(id), log, stop);
    if (records.get(id)?.state !== 'downloading') return;
    await change(id, {
      ...outcome,
      ...(outcome.state === 'done' && { expiresAt: clock.read().now + VALID_FOR_MS }),
    });
  }

  function start(id: string): void {
    const controller = new AbortController();
    const meter = createSpeedMeter(options.deviceNow);
    const showing = setInterval(onChange, SHOW_PROGRESS_EVERY_MS);
    const ended = run(id, meter, controller.signal)
      // The record itself could not be written; the list still says why.
      .catch(() => change(id, { state: 'failed', reason: OUT_OF_SPACE }).catch(() => undefined))
      .finally(() => {
        clearInterval(showing);
        running.delete(id);
        reconsider();
      });
    running.set(id, { controller, meter, ended });
  }

  async function halt(id: string): Promise<void> {
    running.get(id)?.controller.abort();
    await running.get(id)?.ended;
  }

  function list(): Download[] {
    const { now, lastCheckAt } = clock.read();
    function shown(record: Download): Download {
      if (record.state === 'queued') return { ...record, reason: holdReason() };
      if (record.state !== 'downloading') return withExpiry(record, now, lastCheckAt);
      return { ...record, bytesPerSec: running.get(record.episode.id)?.meter.bytesPerSec() };
    }
    return [...records.values()]
      .sort((a, b) => a.queuedAt - b.queuedAt || a.episode.number - b.episode.number)
      .map(shown);
  }

  function reconsider(): void {
    if (isStopped) return;
    if (holdReason()) for (const id of running.keys()) void halt(id);
    for (const { state, episode } of holdReason() ? [] : list()) {
      if (state === 'queued' && !running.has(episode.id) && running.size < PARALLEL_TRANSFERS)
        start(episode.id);
    }
    onChange();
  }

  function requireRoom(id: string): void {
    if (roomLeft(list().filter(({ episode }) => episode.id !== id)) === 0) throw new TooManyDownloadsError();
  }

  async function resume(id: string): Promise<void> {
    const { state, expiresAt = 0 } = records.get(id) ?? {};
    if (state === 'downloading') return;
    // Waiting in the queue would stop a download from playing in the time that it has left.
    if (state === 'done' && expiresAt > clock.read().now && holdReason())
      throw new RefusalError('unavailable', `Cannot renew yet. ${holdReason()}.`);
    requireRoom(id);
    await change(id, { state: 'queued', reason: undefined }).finally(reconsider);
  }

  async function erase(id: string): Promise<void> {
    await halt(id);
    try {
      await storage.removeItem(recordName(id));
    } finally {
      // On a full disk even removing a record can fail, and the files are what frees it.
      await files.remove(id);
    }
  }

  return {
    list,
    clock,
    resume,
    reconsider,
    async add(request) {
      const { id } = request.episode;
      if (removals.has(id)) await removals.get(id);
      if (list().some(({ episode, state }) => episode.id === id && state === 'done')) return;
      requireRoom(id);
      if (!records.has(id))
        records.set(id, { ...NOTHING_YET, ...request, state: 'queued', queuedAt: clock.read().now });
      await resume(id);
    },
    async pause(id) {
      const state = records.get(id)?.state;
      if (state === 'queued' || state === 'downloading')
        await Promise.all([change(id, { state: 'paused' }), halt(id)]);
    },
    async remove(id) {
      if (records.delete(id))
        removals.set(
          id,
          erase(id).finally(() => removals.delete(id)),
        );
      onChange();
      await removals.get(id);
    },
    async checkFiles(id) {
      const record = records.get(id);
      if (record?.state !== 'done') return;
      const found = await reconciled(files, record);
      if (found !== record && records.get(id) === record) await change(id, found);
    },
    async stop() {
      isStopped = true;
      await Promise.all([...[...running.keys()].map(halt), ...removals.values()]);
    },
  };
}
