import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { ServerContext } from '@/server/context';
import type { Audio } from '@/types/common';
import { RefusalError } from '@/types/refusal';
import { encodeArgs, type EncodePlan } from './encode';
import { refuseIfDiskFilled, runTool } from './ffmpeg';
import { ladderFor } from './ladder';
import { masterPlaylist, measureRendition, subtitlePlaylist } from './playlists';
import {
  EPISODES_FOLDER,
  masterName,
  videoStem,
  type PreparedMedia,
  type PreparedSubtitle,
} from './prepared-media';
import { probe, shownSize, statedDuration, tracksOf } from './probe';
import { chooseSounds } from './sound-tracks';
import {
  extractSubtitles,
  readSubtitleFile,
  withDistinctLabels,
  type SubtitleFile,
  type SubtitleText,
} from './subtitle-tracks';

export type { PreparedMedia } from './prepared-media';

export interface MediaSource {
  file: string;
  audio: Audio;
  subtitles?: SubtitleFile[];
  /** A second file whose sound is the dub of the same picture. */
  dubFile?: string;
  /** An x264 preset. */
  preset?: string;
  /** Of the separate subtitle files. */
  encoding?: string;
  signal?: AbortSignal;
  onProgress?(fraction: number): void;
}

function checkLength(foundSec: number, statedSec = 0): void {
  if (foundSec >= statedSec - Math.max(2, statedSec * 0.01)) return;
  const lengths = `${Math.round(foundSec)} s of its ${Math.round(statedSec)} s`;
  throw new RefusalError(
    'unsupported_media',
    `The file is cut short or damaged: only ${lengths} can be read.`,
  );
}

async function writeSubtitles(
  folder: string,
  texts: SubtitleText[],
  durationSec: number,
): Promise<PreparedSubtitle[]> {
  return Promise.all(
    withDistinctLabels(texts).map(async ({ lang, label, vtt }, index) => {
      const stem = `text-${index}`;
      await writeFile(join(folder, `${stem}.vtt`), vtt);
      await writeFile(join(folder, `${stem}.m3u8`), subtitlePlaylist(stem, durationSec));
      return { lang, label, stem };
    }),
  );
}

/** Phones cannot pin a rung of an adaptive stream, so each fixed quality gets a playlist of its own. */
async function writeMasters(folder: string, plan: EncodePlan, subtitles: PreparedSubtitle[]): Promise<void> {
  const rungs = await Promise.all(
    plan.rungs.map(async (rung) => ({ ...rung, ...(await measureRendition(folder, videoStem(rung))) })),
  );
  for (const sound of plan.sounds) {
    const measured = sound.track && { stem: sound.stem, ...(await measureRendition(folder, sound.stem)) };
    await writeFile(join(folder, masterName(sound, 'auto')), masterPlaylist(rungs, measured, subtitles));
    for (const rung of rungs) {
      await writeFile(
        join(folder, masterName(sound, rung.quality)),
        masterPlaylist([rung], measured, subtitles),
      );
    }
  }
}

/** So that a power cut cannot leave a published episode with unwritten files. */
async function flushFolder(folder: string): Promise<void> {
  const flush = async (name: string): Promise<void> => {
    const file = await open(join(folder, name), 'r+');
    await file.sync().finally(() => file.close());
  };
  await Promise.all((await readdir(folder)).map(flush));
}

/** Turns a source into HLS in a new folder. The database is not touched: see `publishEpisodes`. */
export async function prepareMedia(context: ServerContext, given: MediaSource): Promise<PreparedMedia> {
  const { file, audio, dubFile, preset = 'veryfast', signal, onProgress } = given;
  const source = await probe(file);
  const [video] = tracksOf(source, 'video');
  if (!video?.width) throw new RefusalError('unsupported_media', 'The file has no video track.');
  const statedSec = statedDuration(source, video);
  const plan: EncodePlan = {
    files: dubFile ? [file, dubFile] : [file],
    video,
    preset,
    rungs: ladderFor(shownSize(video)),
    sounds: chooseSounds(source, audio, dubFile ? await probe(dubFile) : undefined),
  };
  // Before the long encode, so that a bad subtitle file is refused at once.
  const separate = await Promise.all(
    (given.subtitles ?? []).map((one) => readSubtitleFile(one, given.encoding)),
  );

  const folderKey = `${EPISODES_FOLDER}/${randomUUID()}`;
  const cwd = context.media.pathOf(folderKey);
  await mkdir(cwd, { recursive: true });
  try {
    const embedded = await extractSubtitles(source, { cwd, signal });
    const onOutput = (report: string): void => {
      const microseconds = /out_time_us=(\d+)/.exec(report)?.[1];
      if (microseconds && statedSec) onProgress?.(Math.min(1, Number(microseconds) / 1e6 / statedSec));
    };
    await runTool('ffmpeg', encodeArgs(plan), { cwd, signal, onOutput });
    await refuseIfDiskFilled(cwd);
    const pictures = await Promise.all(plan.rungs.map((rung) => measureRendition(cwd, videoStem(rung))));
    const shortestSec = Math.min(...pictures.map((picture) => picture.durationSec));
    checkLength(shortestSec, statedSec);
    const durationSec = Math.max(1, Math.round(shortestSec));
    const subtitles = await writeSubtitles(cwd, [...separate, ...embedded.texts], durationSec);
    await writeMasters(cwd, plan, subtitles);
    await flushFolder(cwd);
    const audios = plan.sounds.map((sound) => ({ audio: sound.audio, stem: sound.stem }));
    return { folderKey, durationSec, rungs: plan.rungs, audios, subtitles, notes: embedded.notes };
  } catch (error) {
    await context.media.remove(folderKey);
    throw error;
  }
}
