import type { KeyValueStorage } from '@/services/account-storage';
import { readStored } from '@/services/stored-json';
import { downloadSchema, type Download } from '@/types/downloads';
import { FILE_MISSING, trackName, type EpisodeFiles } from './episode-files';

const RECORD_PREFIX = 'download:';

export const recordName = (episodeId: string): string => RECORD_PREFIX + episodeId;

/** The record as its files bear it out. */
export async function reconciled(files: EpisodeFiles, record: Download): Promise<Download> {
  const { id } = record.episode;
  const stored = await files.videoBytes(id);
  const bytesDone = Math.min(stored, record.bytesDone);
  if (record.state !== 'done') return { ...record, bytesDone };
  const tracks = await Promise.all(record.tracks.map((_, index) => files.hasExtra(id, trackName(index))));
  if (stored === record.bytes && tracks.every(Boolean)) return record;
  // With no hash, a retry first clears a file that has grown.
  const sha256 = stored > record.bytes ? undefined : record.sha256;
  const extraBytes = stored > 0 ? record.extraBytes : 0;
  return { ...record, state: 'failed', reason: FILE_MISSING, bytesDone, extraBytes, sha256 };
}

/** Reads the records at launch, checks each against its files, and removes files that have no record. */
export async function loadRecords(
  storage: KeyValueStorage,
  files: EpisodeFiles,
): Promise<Map<string, Download>> {
  const records = new Map<string, Download>();
  // Listed first: a folder that another tab makes meanwhile is then no orphan.
  const folders = await files.episodeIds();
  async function load(name: string): Promise<void> {
    const record = readStored(await storage.getItem(name), downloadSchema);
    if (!record) return;
    const state = record.state === 'downloading' ? 'queued' : record.state;
    records.set(record.episode.id, await reconciled(files, { ...record, state }));
  }
  await Promise.all((await storage.names(RECORD_PREFIX)).map(load));
  for (const id of folders) if (!records.has(id)) await files.remove(id);
  return records;
}
