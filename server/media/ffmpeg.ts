import { spawn } from 'node:child_process';
import { statfs } from 'node:fs/promises';
import { resolve as resolvePath } from 'node:path';
import { RefusalError } from '@/types/refusal';

// Playlist formats are left out: they would make ffmpeg open other files or addresses.
const CONTAINERS = 'matroska,webm,mov,mp4,avi,mpegts,mpeg,ogg,flv,asf,aac,mp3,flac,wav,ac3,eac3';
const KEPT_ERROR_CHARS = 2000;
const LEAST_FREE_BYTES = 1024 * 1024;
const DISK_FULL = 'No space left';

export interface ToolOptions {
  cwd?: string;
  signal?: AbortSignal;
  onOutput?(text: string): void;
}

export function inputArgs(file: string): string[] {
  return ['-protocol_whitelist', 'file', '-format_whitelist', CONTAINERS, '-i', `file:${resolvePath(file)}`];
}

const diskFull = (): RefusalError => new RefusalError('disk_full', "The server's disk is full.");

/** The HLS writer does not report a failed write at all. */
export async function refuseIfDiskFilled(folder: string): Promise<void> {
  const { bavail, bsize } = await statfs(folder);
  if (bavail * bsize < LEAST_FREE_BYTES) throw diskFull();
}

function failureOf(tool: string, errors: string): RefusalError {
  if (errors.includes(DISK_FULL)) return diskFull();
  const lastLine = errors
    .trim()
    .split('\n')
    .at(-1)
    ?.replace(/^file:.*: /, '');
  return new RefusalError(
    'unsupported_media',
    `${tool} could not read the file: ${lastLine || 'it stopped'}`,
  );
}

/** Runs ffmpeg or ffprobe to its end, and returns what it printed. */
export function runTool(
  tool: 'ffmpeg' | 'ffprobe',
  args: string[],
  { cwd, signal, onOutput }: ToolOptions = {},
): Promise<string> {
  return new Promise((resolve, reject) => {
    const child = spawn(tool, ['-v', 'error', ...args], {
      cwd,
      signal,
      killSignal: 'SIGKILL',
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    let output = '';
    let errors = '';
    child.stdout.setEncoding('utf8').on('data', onOutput ?? ((text: string) => (output += text)));
    child.stderr.on('data', (text) => (errors = (errors + text).slice(-KEPT_ERROR_CHARS)));
    child.on('error', (error: NodeJS.ErrnoException) => {
      const advice = `${tool} is not installed. Install ffmpeg with the system's package manager.`;
      reject(error.code === 'ENOENT' ? new RefusalError('not_set_up', advice) : error);
    });
    // ffmpeg can exit with 0 after the disk filled, leaving a file cut short.
    child.on('close', (code) =>
      code === 0 && !errors.includes(DISK_FULL) ? resolve(output) : reject(failureOf(tool, errors)),
    );
  });
}
