import * as fs from 'node:fs';
import { dirname, join } from 'node:path';
import { fileURLToPath, pathToFileURL } from 'node:url';
import { buildSync } from 'esbuild';

/** The phone under the fake. Its files are real ones, in `documents`. */
export const phone = {
  platform: 'ios' as 'ios' | 'android',
  documents: '',
  capacityBytes: Infinity,
  /** How many download tasks the system has been given. */
  tasksStarted: 0,
};

export function filesUnder(folder: string): string[] {
  const names = fs.existsSync(folder) ? (fs.readdirSync(folder, { recursive: true }) as string[]) : [];
  return names.filter((name) => fs.statSync(join(folder, name)).isFile()).sort();
}
export const bytesUnder = (folder: string): number =>
  filesUnder(folder).reduce((sum, name) => sum + fs.statSync(join(folder, name)).size, 0);
const freeBytes = (): number =>
  phone.capacityBytes === Infinity ? 1e12 : Math.max(0, phone.capacityBytes - bytesUnder(phone.documents));

/** As a full disk does, this writes what fits and then fails. */
function writeAt(descriptor: number, bytes: Uint8Array, offset: number): void {
  const fitting = Math.min(bytes.length, freeBytes());
  fs.writeSync(descriptor, bytes, 0, fitting, offset);
  if (fitting < bytes.length) throw new Error('No space left on device');
}

class NativePath {
  constructor(public uri: string) {}
  get path() {
    return fileURLToPath(this.uri);
  }
  validatePath() {}
  /** Throws when there is nothing to delete. */
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemDirectory extends NativePath {
  constructor(uri: string) {
    super(uri.replace(/\/?$/, '/'));
  }
  get exists() {
    return fs.existsSync(this.path);
  }
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      isDirectory: entry.isDirectory(),
      uri: pathToFileURL(join(this.path, entry.name)).href,
    }));
  }
}

class FileSystemFile extends NativePath {
  get exists() {
    return fs.statSync(this.path, { throwIfNoEntry: false })?.isFile() ?? false;
  }
  get size() {
    return this.exists ? fs.statSync(this.path).size : null;
  }
  /** Throws when the file is there, or when its folder is not. */
  create({ intermediates = false } = {}) {
    if (intermediates) fs.mkdirSync(dirname(this.path), { recursive: true });
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  write(bytes: Uint8Array) {
    const descriptor = fs.openSync(this.path, 'w');
    try {
      writeAt(descriptor, bytes, 0);
    } finally {
      fs.closeSync(descriptor);
    }
  }
  text() {
    return fs.promises.readFile(this.path, 'utf8');
  }
  /** Neither mode makes or empties the file, and a read stops at its end. */
  open(mode = 'rw') {
    const descriptor = fs.openSync(this.path, { r: 'r', rw: 'r+' }[mode]);
    const handle = {
      offset: 0,
      readBytes(length: number) {
        const bytes = new Uint8Array(length);
        const count = fs.readSync(descriptor, bytes, 0, length, handle.offset);
        handle.offset += count;
        return bytes.slice(0, count);
      },
      writeBytes(bytes: Uint8Array) {
        writeAt(descriptor, bytes, handle.offset);
        handle.offset += bytes.length;
      },
      close: () => fs.closeSync(descriptor),
    };
    return handle;
  }
}

/**
 * Follows FileSystemDownloadTask.swift and .kt. Both take any 2xx for the file, and make its folder.
 * iOS moves it into place only when whole. Android writes in place, keeps what came, and never
 * answers a cancel that falls between two reads.
 */
class FileSystemDownloadTask {
  #request = new AbortController();
  async start(url: string, to: FileSystemFile, { headers }) {
    phone.tasksStarted++;
    const { signal } = this.#request;
    const response = await fetch(url, { headers, signal });
    if (!response.ok) throw new Error(`Unable to download a file: HTTP ${response.status}`);
    const begin = (content: Uint8Array) => {
      signal.throwIfAborted();
      fs.mkdirSync(dirname(to.path), { recursive: true });
      fs.writeFileSync(to.path, content);
    };
    if (phone.platform === 'ios') {
      begin(new Uint8Array(await response.arrayBuffer()));
      return to.uri;
    }
    begin(new Uint8Array());
    try {
      for await (const piece of response.body) {
        signal.throwIfAborted();
        fs.appendFileSync(to.path, piece);
      }
      return to.uri;
    } catch (error) {
      return signal.aborted ? new Promise(() => undefined) : Promise.reject(error);
    }
  }
  cancel() {
    this.#request.abort();
  }
}

const nativeModule = {
  FileSystemFile,
  FileSystemDirectory,
  FileSystemDownloadTask,
  get documentDirectory() {
    if (!phone.documents) throw new Error('Give the phone a documents folder first.');
    return pathToFileURL(`${phone.documents}/`).href;
  },
  get availableDiskSpace() {
    return freeBytes();
  },
};

/** expo-file-system's own TypeScript, run on the stand-in above for its Swift and Kotlin. */
export function loadExpoFileSystem() {
  const { outputFiles } = buildSync({
    entryPoints: ['node_modules/expo-file-system/src/index.ts'],
    external: ['expo-modules-core'],
    tsconfigRaw: {},
    bundle: true,
    format: 'cjs',
    write: false,
  });
  const module = { exports: {} };
  new Function('module', 'require', outputFiles[0].text)(module, () => ({
    requireNativeModule: () => nativeModule,
  }));
  return { ...module.exports };
}
