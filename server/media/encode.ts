import { inputArgs } from './ffmpeg';
import { MAX_KBPS } from './ladder';
import { videoStem, type Rung } from './prepared-media';
import { ratioOf, type Track } from './probe';
import type { Sound } from './sound-tracks';

const SEGMENT_SEC = 6;
const MIN_FPS_FOR_B_FRAMES = 10;

export interface EncodePlan {
  files: string[];
  video: Track;
  rungs: Rung[];
  sounds: Sound[];
  preset: string;
}

const words = (text: string): string[] => text.split(' ');

function videoArgs({ video, rungs, preset }: EncodePlan): string[] {
  const split = `[0:${video.index}]split=${rungs.length}${rungs.map((_, index) => `[in${index}]`).join('')}`;
  const scaler = preset === 'ultrafast' ? 'fast_bilinear' : 'bicubic';
  const scales = rungs.map(
    ({ width, height }, index) =>
      `[in${index}]scale=${width}:${height}:flags=${scaler},setsar=1,format=yuv420p[out${index}]`,
  );
  // B-frames hold the picture back by two frames, which shows in a slow source.
  const isSlow = (ratioOf(video.avg_frame_rate) ?? Infinity) < MIN_FPS_FOR_B_FRAMES;
  return [
    ...['-filter_complex', [split, ...scales].join(';'), '-preset', preset],
    ...rungs.flatMap(({ quality }, index) => [
      ...words(`-map [out${index}] -maxrate:v:${index} ${MAX_KBPS[quality]}k`),
      ...words(`-bufsize:v:${index} ${MAX_KBPS[quality] * 2}k`),
    ]),
    // vfr keeps the source's own frames and adds none. Key frames line up, so that players can switch.
    ...words(`-c:v libx264 -crf 22 -vsync vfr -force_key_frames:v expr:gte(t,n_forced*${SEGMENT_SEC})`),
    ...(isSlow ? words('-bf 0') : []),
  ];
}

function soundArgs({ input, track }: Sound, index: number): string[] {
  if (!track) return [];
  const playsEverywhere = track.codec_name === 'aac' && track.profile === 'LC' && (track.channels ?? 0) <= 2;
  const codec = playsEverywhere
    ? `-c:a:${index} copy`
    : `-c:a:${index} aac -b:a:${index} 128k -ac:a:${index} 2 -filter:a:${index} aresample=48000:async=1:first_pts=0`;
  return words(`-map ${input}:${track.index} ${codec}`);
}

/** One pass makes a playlist and a single fragmented MP4 per rung and per sound, in the working folder. */
export function encodeArgs(plan: EncodePlan): string[] {
  const sounds = plan.sounds.filter((sound) => sound.track);
  const renditions = [
    ...plan.rungs.map((rung, index) => `v:${index},name:${videoStem(rung)}`),
    ...sounds.map((sound, index) => `a:${index},name:${sound.stem}`),
  ];
  return [
    ...plan.files.flatMap(inputArgs),
    ...videoArgs(plan),
    ...sounds.flatMap(soundArgs),
    ...words('-map_metadata -1 -map_chapters -1 -max_muxing_queue_size 9999 -progress pipe:1'),
    ...words(`-f hls -hls_time ${SEGMENT_SEC} -hls_playlist_type vod -hls_segment_type fmp4`),
    ...['-hls_flags', 'single_file+independent_segments', '-var_stream_map', renditions.join(' ')],
    ...words('-hls_segment_filename %v.mp4 %v.m3u8'),
  ];
}
