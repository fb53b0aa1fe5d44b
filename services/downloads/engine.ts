import { countsTowardsLimit, MAX_DOWNLOADS, VALID_FOR_MS, withExpiry } from '@/rules/downloads';
import type { KeyValueStorage } from '@/services/account-storage';
import { isTemporary } from '@/services/api-client';
import { readStored } from '@/services/stored-json';
import { downloadSchema, type Download, type DownloadRequest } from '@/types/downloads';
import { RefusalError } from '@/types/refusal';
import { OutOfSpaceError } from './episode-files';
import { openExpiryClock } from './expiry-clock';
import { transfer, type TransferTools } from './transfer';

const RECORD_PREFIX = 'download:';
const PARALLEL_TRANSFERS = 2;
const MAX_TRIES = 5;

export interface EngineOptions extends TransferTools {
  storage: KeyValueStorage;
  deviceNow(): number;
  firstBackoffMs: number;
  /** Why transfers may not run now, such as "Waiting for Wi-Fi". */
  holdReason(): string | undefined;
  onChange(): void;
}

export interface DownloadEngine {
  /** Oldest first, with expiry and waiting applied. */
  list(): Download[];
  now(): number;
  add(request: DownloadRequest): Promise<void>;
  pause(episodeId: string): Promise<void>;
  /** Resumes a paused download, retries a failed one, or renews an expired one. */
  resume(episodeId: string): Promise<void>;
  remove(episodeId: string): Promise<void>;
  /** Call when `holdReason` may have changed. */
  reconsider(): void;
  checkedIn(serverTime: number): void;
  saveClock(): Promise<void>;
  stop(): Promise<void>;
}

async function loadReconciled({ storage, files }: EngineOptions): Promise<Map<string, Download>> {
  const records = new Map<string, Download>();
  for (const name of await storage.names(RECORD_PREFIX)) {
    const record = readStored(await storage.getItem(name), downloadSchema);
    if (!record) continue;
    const { id } = record.episode;
    const stored = await files.videoBytes(id);
    if (record.state === 'done' && stored !== record.bytes) {
      Object.assign(record, {
        state: 'failed',
        reason: 'The file is missing',
        bytesDone: Math.min(stored, record.bytes),
      });
    }
    records.set(id, record.state === 'downloading' ? { ...record, state: 'queued' } : record);
  }
  for (const id of await files.episodeIds()) if (!records.has(id)) await files.remove(id);
  return records;
}

export async function openDownloadEngine(options: EngineOptions): Promise<DownloadEngine> {
  const { storage, files, holdReason, onChange } = options;
  const records = await loadReconciled(options);
  const clock = await openExpiryClock(storage, options.deviceNow);
  const running = new Map<string, { controller: AbortController; ended: Promise<void> }>();
  let isStopped = false;

  async function change(id: string, changes: Partial<Download>): Promise<void> {
    const before = records.get(id);
    if (!before) return;
    const after = { ...before, ...changes };
    records.set(id, after);
    onChange();
    await storage.setItem(RECORD_PREFIX + id, JSON.stringify(after));
  }

  function backOff(tries: number, signal: AbortSignal): Promise<void> {
    return new Promise((resolve) => {
      const timer = setTimeout(resolve, options.firstBackoffMs * 2 ** (tries - 1));
      signal.addEventListener('abort', () => resolve(clearTimeout(timer)), { once: true });
    });
  }

  async function run(id: string, signal: AbortSignal): Promise<Partial<Download>> {
    for (let tries = 1; ; tries++) {
      const before = records.get(id);
      if (!before || signal.aborted) return { state: 'queued' };
      try {
        await transfer(options, before, (changes) => change(id, changes), signal);
        return { state: 'done', expiresAt: clock.read().now + VALID_FOR_MS };
      } catch (error) {
        if (signal.aborted || holdReason()) return { state: 'queued' };
        if (error instanceof OutOfSpaceError || !isTemporary(error))
          return { state: 'failed', reason: (error as Error).message };
        if ((records.get(id)?.bytesDone ?? 0) > before.bytesDone) tries = 1;
        if (tries >= MAX_TRIES) return { state: 'failed', reason: 'The download kept failing' };
        await backOff(tries, signal);
      }
    }
  }

  function start(id: string): void {
    const controller = new AbortController();
    const ended = (async () => {
      await change(id, { state: 'downloading', reason: undefined });
      const outcome = await run(id, controller.signal);
      if (records.get(id)?.state === 'downloading') await change(id, outcome);
    })()
      // The record itself could not be written; the list still says why.
      .catch(() =>
        change(id, { state: 'failed', reason: new OutOfSpaceError().message }).catch(() => undefined),
      )
      .finally(() => running.delete(id) && reconsider());
    running.set(id, { controller, ended });
  }

  async function halt(id: string): Promise<void> {
    running.get(id)?.controller.abort();
    await running.get(id)?.ended;
  }

  function list(): Download[] {
    const { now, lastCheckAt } = clock.read();
    return [...records.values()]
      .sort((a, b) => a.queuedAt - b.queuedAt)
      .map((record) =>
        record.state === 'queued'
          ? { ...record, reason: holdReason() }
          : withExpiry(record, now, lastCheckAt),
      );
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
    if (list().filter((other) => other.episode.id !== id && countsTowardsLimit(other)).length < MAX_DOWNLOADS)
      return;
    throw new RefusalError('conflict', `You can keep ${MAX_DOWNLOADS} downloads. Delete one to add another.`);
  }

  async function resume(id: string): Promise<void> {
    requireRoom(id);
    await change(id, { state: 'queued', reason: undefined });
    reconsider();
  }

  return {
    list,
    resume,
    reconsider,
    now: () => clock.read().now,
    checkedIn: clock.checkedIn,
    saveClock: clock.save,
    async add(request) {
      const { id } = request.episode;
      if (records.has(id)) return;
      requireRoom(id);
      records.set(id, {
        ...request,
        state: 'queued',
        bytes: 0,
        bytesDone: 0,
        tracks: [],
        hasCover: false,
        queuedAt: clock.read().now,
      });
      await resume(id);
    },
    async pause(id) {
      if (records.get(id)?.state === 'done') return;
      await change(id, { state: 'paused' });
      await halt(id);
    },
    async remove(id) {
      records.delete(id);
      onChange();
      await halt(id);
      await storage.removeItem(RECORD_PREFIX + id);
      await files.remove(id);
    },
    async stop() {
      isStopped = true;
      await Promise.all([...running.keys()].map(halt));
    },
  };
}
