import type { Download, DownloadOffer, HashedFile } from '@/types/downloads';
import { COVER_NAME, FILE_MISSING, LastingFailure, trackName } from './episode-files';
import { joined, receive } from './media-requests';
import { hasHash, requireSpace, transferVideo, type VideoTools } from './video-transfer';

export interface TransferTools extends VideoTools {
  askForOffer(download: Download, signal: AbortSignal): Promise<DownloadOffer>;
}

export interface TransferLog {
  record(changes: Partial<Download>): Promise<void>;
  /** More of the video is verified and stored. */
  advanced(bytesDone: number): Promise<void>;
}

/** One try at a download, from the bytes that it has. It returns only when every byte is verified and stored. */
export async function transfer(
  tools: TransferTools,
  download: Download,
  log: TransferLog,
  stop: AbortSignal,
): Promise<void> {
  const { files } = tools;
  const episodeId = download.episode.id;
  const offer = await tools.askForOffer(download, stop);
  const { bytes, rangeBytes, sha256, quality, audio, subtitleTracks, cover } = offer;

  if (download.sha256 !== sha256) {
    await files.remove(episodeId);
    await log.record({ bytesDone: 0, extraBytes: 0, tracks: [], hasCover: false });
  }
  const stored = Math.min(download.bytesDone, await files.videoBytes(episodeId));
  const from = stored === bytes ? bytes : stored - (stored % rangeBytes);
  await log.record({ bytes, bytesDone: from, sha256, quality, audio });
  await transferVideo(tools, { episodeId, offer, from, stop, onStored: log.advanced });

  let extraBytes = 0;
  async function saveExtra(file: HashedFile, name: string): Promise<void> {
    const content = await joined(receive(tools, file.url, stop));
    if (!(await hasHash(tools, content, file.sha256))) throw new Error(`${name} was damaged.`);
    await files.writeExtra(episodeId, name, content).catch(async (error) => {
      await requireSpace(files, content.length);
      throw error;
    });
    await log.record({ extraBytes: (extraBytes += content.length) });
  }
  for (const [index, track] of subtitleTracks.entries()) await saveExtra(track, trackName(index));
  if (cover) await saveExtra(cover, COVER_NAME);

  // The browser, or another of its tabs, may have removed what was written earlier.
  if ((await files.videoBytes(episodeId)) !== bytes) throw new LastingFailure(FILE_MISSING);
  await log.record({
    hasCover: cover !== null,
    tracks: subtitleTracks.map(({ lang, label }) => ({ lang, label })),
  });
}
