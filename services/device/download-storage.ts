import { Directory, File, Paths } from 'expo-file-system';
import type { EpisodeFiles } from '@/services/downloads/episode-files';

const VIDEO_NAME = 'video.mp4';

export const CAN_STORE_DOWNLOADS: boolean = true;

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
      folder().exists
        ? folder()
            .list()
            .map((entry) => entry.name)
        : [],
    async videoBytes(episodeId) {
      const video = file(episodeId, VIDEO_NAME);
      return video.exists ? video.size : 0;
    },
    async writeVideo(episodeId, offset, bytes) {
      const handle = created(episodeId, VIDEO_NAME).open();
      try {
        handle.offset = offset;
        handle.writeBytes(bytes);
      } finally {
        handle.close();
      }
    },
    writeExtra: async (episodeId, name, bytes) => created(episodeId, name).write(bytes),
    videoUri: async (episodeId) => file(episodeId, VIDEO_NAME).uri,
    extraUri: async (episodeId, name) => file(episodeId, name).uri,
    readExtra: (episodeId, name) => file(episodeId, name).text(),
    async remove(episodeId) {
      if (folder(episodeId).exists) folder(episodeId).delete();
    },
    freeBytes: async () => Paths.availableDiskSpace,
  };
}
