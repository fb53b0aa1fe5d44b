import { mkdtemp, readFile, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { inputArgs, runTool } from '@/server/media/ffmpeg';
import { MAX_VOICE_SEC } from '@/types/chats';
import { RefusalError } from '@/types/refusal';

/** A recorder stops a moment after it is told to. */
const LONGEST_SEC = MAX_VOICE_SEC + 2;
const CONVERT_WITHIN_MS = 60_000;
// Timestamps are rebuilt from the samples, so that the length is the sound's own, whatever the file claims.
const AAC_ARGS =
  '-map 0:a:0 -map_metadata -1 -map_chapters -1 -af asetpts=N/SR/TB -ac 1 -ar 44100 -c:a aac -b:a 48k -movflags +faststart'.split(
    ' ',
  );

const notSound = (): RefusalError =>
  new RefusalError('unsupported_media', 'That is not a sound recording.', 'file');

/** Returns the result's length in seconds. `inputArgs` admits no playlist, so nothing else is ever opened. */
async function encode(source: string, result: string): Promise<number> {
  const signal = AbortSignal.timeout(CONVERT_WITHIN_MS);
  try {
    await runTool('ffmpeg', [...inputArgs(source), ...AAC_ARGS, '-t', String(LONGEST_SEC + 1), result], {
      signal,
    });
    const length = ['-show_entries', 'format=duration', '-of', 'csv=p=0'];
    return Number(await runTool('ffprobe', [...inputArgs(result), ...length], { signal }));
  } catch (error) {
    throw error instanceof RefusalError && error.code === 'unsupported_media' ? notSound() : error;
  }
}

/** Judges a recording by its content, and turns it into AAC that every device plays. */
export async function convertVoice(recording: Uint8Array): Promise<{ aac: Buffer; durationSec: number }> {
  const folder = await mkdtemp(join(tmpdir(), 'voice-note-'));
  const [source, result] = [join(folder, 'recording'), join(folder, 'note.m4a')];
  try {
    await writeFile(source, recording);
    const seconds = await encode(source, result);
    if (!(seconds > 0)) throw notSound();
    if (seconds > LONGEST_SEC) {
      throw new RefusalError('invalid', `A voice note may be at most ${MAX_VOICE_SEC} seconds long.`, 'file');
    }
    const durationSec = Math.min(Math.max(Math.round(seconds), 1), MAX_VOICE_SEC);
    return { aac: await readFile(result), durationSec };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}
