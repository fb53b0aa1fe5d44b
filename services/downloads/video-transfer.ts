import { missingRuns, SPARE_BYTES, type ByteRun } from '@/rules/downloads';
import type { DownloadOffer } from '@/types/downloads';
import { LastingFailure, OUT_OF_SPACE, type EpisodeFiles, type Parcels } from './episode-files';
import { inPiecesOf, receive, type MediaLink } from './media-requests';

/** Bounds what a fetch with no back-pressure, as on phones, can pile up in memory. */
const RANGES_PER_REQUEST = 32;
/** iOS keeps nothing of an unfinished parcel, so they are small; it copes badly with hundreds of tasks. */
const RANGES_PER_PARCEL = 4;
const MOST_PARCELS = 100;

/** Whether the system should fetch in the app's place, as when the app has left the screen. */
export interface HandOver {
  isDue(): boolean;
  subscribe(listener: () => void): () => void;
}

export interface VideoTools extends MediaLink {
  files: EpisodeFiles;
  handOver: HandOver;
  sha256(bytes: Uint8Array<ArrayBuffer>): Promise<ArrayBuffer>;
}

export async function hasHash(
  tools: VideoTools,
  bytes: Uint8Array<ArrayBuffer>,
  hex?: string,
): Promise<boolean> {
  const digest = new Uint8Array(await tools.sha256(bytes));
  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('') === hex;
}

export async function requireSpace(files: EpisodeFiles, bytes: number): Promise<void> {
  if ((await files.freeBytes()) < bytes + SPARE_BYTES) throw new LastingFailure(OUT_OF_SPACE);
}

interface VideoJob {
  episodeId: string;
  offer: DownloadOffer;
  from: number;
  /** Awaited after each range, which also lets the screen draw between two hashes. */
  onStored(bytesDone: number): Promise<void>;
  stop: AbortSignal;
}

/** Brings the rest of a video. A range is written only once its hash has matched, whoever fetched it. */
export async function transferVideo(tools: VideoTools, job: VideoJob): Promise<void> {
  const { files, handOver } = tools;
  const { episodeId, offer, stop } = job;
  const { bytes, rangeBytes } = offer;
  let bytesDone = job.from;

  async function store(range: Uint8Array<ArrayBuffer>): Promise<boolean> {
    if (stop.aborted) throw new Error('The transfer was stopped.');
    if (!(await hasHash(tools, range, offer.rangeHashes[bytesDone / rangeBytes]))) return false;
    await files.writeVideo(episodeId, bytesDone, range).catch(async (error) => {
      await requireSpace(files, range.length);
      throw error;
    });
    bytesDone += range.length;
    await job.onStored(bytesDone);
    return true;
  }

  function startsRight(parcels: Parcels, parcel: ByteRun): Promise<boolean> {
    const first = parcels.read(episodeId, parcel, { offset: parcel.offset, bytes: rangeBytes });
    return hasHash(tools, first, offer.rangeHashes[parcel.offset / rangeBytes]);
  }

  /** Stores the parcels whose turn has come. A later one is dropped if it starts wrong, as a portal's page does. */
  async function unpack(parcels: Parcels): Promise<void> {
    for (const parcel of parcels.list(episodeId).sort((a, b) => a.offset - b.offset)) {
      if (parcel.offset > bytesDone) {
        if (await startsRight(parcels, parcel)) return;
        parcels.discard(episodeId, parcel);
        continue;
      }
      let isSound = true;
      while (isSound && bytesDone < parcel.offset + parcel.bytes)
        isSound = await store(parcels.read(episodeId, parcel, { offset: bytesDone, bytes: rangeBytes }));
      parcels.discard(episodeId, parcel);
    }
  }

  function stillToFetch(rangesPerRun: number): ByteRun[] {
    const wholeRanges = (files.parcels?.list(episodeId) ?? []).map((parcel) => ({
      ...parcel,
      bytes: parcel.bytes - (parcel.offset + parcel.bytes === bytes ? 0 : parcel.bytes % rangeBytes),
    }));
    return missingRuns(
      { offset: bytesDone, bytes: bytes - bytesDone },
      wholeRanges,
      rangesPerRun * rangeBytes,
    );
  }

  async function fetchSome(parcels: Parcels | undefined, signal: AbortSignal): Promise<void> {
    const rangesPerParcel = Math.max(RANGES_PER_PARCEL, Math.ceil(offer.rangeHashes.length / MOST_PARCELS));
    const runs = stillToFetch(parcels ? rangesPerParcel : RANGES_PER_REQUEST);
    await requireSpace(
      files,
      runs.reduce((sum, run) => sum + run.bytes, 0),
    );
    if (parcels) return parcels.order(episodeId, tools.locate(offer.url), runs, signal);
    for await (const range of inPiecesOf(rangeBytes, receive(tools, offer.url, signal, runs[0])))
      if (!(await store(range))) throw new Error('A range was damaged.');
  }

  /** Fetches by the app or by the system, and returns true if it ended because the other must take over. */
  async function fetchUntilHandOver(): Promise<boolean> {
    const carrier = (): Parcels | undefined => (handOver.isDue() ? files.parcels : undefined);
    const parcels = carrier();
    const leg = new AbortController();
    const end = (): void => leg.abort();
    const stopFollowing = handOver.subscribe(() => carrier() !== parcels && end());
    stop.addEventListener('abort', end);
    try {
      await fetchSome(parcels, leg.signal);
    } catch (error) {
      if (!leg.signal.aborted) throw error;
    } finally {
      stopFollowing();
      stop.removeEventListener('abort', end);
    }
    return leg.signal.aborted;
  }

  if (files.parcels) await unpack(files.parcels);
  while (bytesDone < bytes) {
    if (stop.aborted) throw new Error('The transfer was stopped.');
    const before = bytesDone;
    const wasCutShort = await fetchUntilHandOver();
    if (files.parcels) await unpack(files.parcels);
    if (bytesDone === before && !wasCutShort) throw new Error('Nothing of the file arrived.');
  }
}
