import { Directory, File, FileMode, Paths } from 'expo-file-system';
import type { ByteRun } from '@/rules/downloads';
import type { EpisodeFiles, Parcels } from '@/services/downloads/episode-files';

const VIDEO_NAME = 'video.mp4';
const PARCEL_PREFIX = 'parcel-';

export const CAN_STORE_DOWNLOADS: boolean = true;

type FileHandle = ReturnType<File['open']>;

const entriesOf = (folder: Directory): (File | Directory)[] => (folder.exists ? folder.list() : []);

function atOffset<Result>(
  file: File,
  mode: FileMode,
  offset: number,
  work: (handle: FileHandle) => Result,
): Result {
  const handle = file.open(mode);
  try {
    handle.offset = offset;
    return work(handle);
  } finally {
    handle.close();
  }
}

function parcelsIn(folder: (episodeId: string) => Directory): Parcels {
  const fileOf = (episodeId: string, { offset }: ByteRun): File =>
    new File(folder(episodeId), PARCEL_PREFIX + offset);
  return {
    async order(episodeId, url, runs, signal) {
      if (signal.aborted) return;
      const stopped = new Promise((resolve) => signal.addEventListener('abort', resolve));
      // All are started now: a suspended app cannot start the next when one ends.
      const tasks = runs.map((run) =>
        File.createDownloadTask(url, fileOf(episodeId, run), {
          headers: { Range: `bytes=${run.offset}-${run.offset + run.bytes - 1}` },
          sessionType: 'background',
          signal,
        }).downloadAsync(),
      );
      // On Android a task that is cancelled between two reads never settles.
      await Promise.race([Promise.allSettled(tasks), stopped]);
    },
    list: (episodeId) =>
      entriesOf(folder(episodeId))
        .filter(({ name }) => name.startsWith(PARCEL_PREFIX))
        .map(({ name, size }) => ({ offset: Number(name.slice(PARCEL_PREFIX.length)), bytes: size ?? 0 })),
    read: (episodeId, parcel, run) =>
      atOffset(fileOf(episodeId, parcel), FileMode.ReadOnly, run.offset - parcel.offset, (handle) =>
        handle.readBytes(run.bytes),
      ),
    discard: (episodeId, parcel) => fileOf(episodeId, parcel).delete(),
  };
}

export function openEpisodeFiles(userId: string): EpisodeFiles {
  // The documents folder moves when iOS updates the app, so no path is ever stored.
  const folder = (...names: string[]): Directory =>
    new Directory(Paths.document, 'downloads', userId, ...names);
  const file = (episodeId: string, name: string): File => new File(folder(episodeId), name);
  function created(episodeId: string, name: string): File {
    const target = file(episodeId, name);
    if (!target.exists) target.create({ intermediates: true });
    return target;
  }
  return {
    episodeIds: async () =>
      entriesOf(folder()).flatMap((entry) => (entry instanceof Directory ? entry.name : [])),
    async videoBytes(episodeId) {
      const video = file(episodeId, VIDEO_NAME);
      return video.exists ? video.size : 0;
    },
    writeVideo: async (episodeId, offset, bytes) =>
      atOffset(created(episodeId, VIDEO_NAME), FileMode.ReadWrite, offset, (handle) =>
        handle.writeBytes(bytes),
      ),
    writeExtra: async (episodeId, name, bytes) => created(episodeId, name).write(bytes),
    hasExtra: async (episodeId, name) => file(episodeId, name).exists,
    videoUri: async (episodeId) => file(episodeId, VIDEO_NAME).uri,
    extraUri: async (episodeId, name) => file(episodeId, name).uri,
    readExtra: (episodeId, name) => file(episodeId, name).text(),
    async remove(episodeId) {
      if (folder(episodeId).exists) folder(episodeId).delete();
    },
    freeBytes: async () => Paths.availableDiskSpace,
    parcels: parcelsIn(folder),
  };
}
