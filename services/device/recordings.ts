import { Directory, File, Paths } from 'expo-file-system';

/** Voice notes that wait to be sent. */
export interface Recordings {
  /** Takes a fresh recording out of the place where the system may purge it. */
  keep(name: string, uri: string): Promise<void>;
  uriOf(name: string): Promise<string | undefined>;
  remove(name: string): Promise<void>;
  removeAll(): Promise<void>;
}

export function openRecordings(userId: string): Recordings {
  const folder = (): Directory => new Directory(Paths.document, 'voice-notes', userId);
  const file = (name: string): File => new File(folder(), `${name}.m4a`);
  return {
    async keep(name, uri) {
      folder().create({ intermediates: true, idempotent: true });
      await new File(uri).move(file(name));
    },
    uriOf: async (name) => (file(name).exists ? file(name).uri : undefined),
    async remove(name) {
      if (file(name).exists) file(name).delete();
    },
    async removeAll() {
      if (folder().exists) folder().delete();
    },
  };
}
