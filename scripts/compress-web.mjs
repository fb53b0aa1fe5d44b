import { readdir, readFile, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { promisify } from 'node:util';
import { brotliCompress, constants, gzip } from 'node:zlib';

const FOLDER = 'dist/web';
// The two top levels save a few percent more and take many times longer.
const BROTLI = { params: { [constants.BROTLI_PARAM_QUALITY]: 9 } };

const names = (await readdir(FOLDER, { recursive: true })).filter((name) =>
  /\.(js|css|html|ttf)$/.test(name),
);
await Promise.all(
  names.map(async (name) => {
    const path = join(FOLDER, name);
    const content = await readFile(path);
    await writeFile(`${path}.br`, await promisify(brotliCompress)(content, BROTLI));
    await writeFile(`${path}.gz`, await promisify(gzip)(content));
  }),
);
