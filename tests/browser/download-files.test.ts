import { buildSync } from 'esbuild';
import { expect, test } from 'vitest';
import { useBrowser } from '@/tests/support/browser';
import { FILES_CONTRACT } from '@/tests/support/downloads/files-contract';
import { useServer } from '@/tests/support/server';

const server = useServer();
const open = useBrowser(server);

const IN_PAGE = `
  import { openEpisodeFiles as open } from '@/services/device/download-storage.web';
  import { checkClause } from '@/tests/support/downloads/files-contract';
  const readUri = async (uri) => new Uint8Array(await (await fetch(uri)).arrayBuffer());
  Object.assign(window, { files: open('viewer'), check: (name) => checkClause(name, { open, readUri }) });`;
const [script] = buildSync({
  stdin: { contents: IN_PAGE, resolveDir: '.' },
  bundle: true,
  write: false,
}).outputFiles;

async function openAdapter() {
  const page = await open({ path: '/api/health' });
  await page.evaluate(script.text);
  return page;
}

test("the browser's files keep every clause of the contract", async () => {
  const page = await openAdapter();
  for (const name of Object.keys(FILES_CONTRACT))
    await expect.soft(page.evaluate(`check(${JSON.stringify(name)})`), name).resolves.toBeUndefined();
});

test('a range that has gone ends the video there', async () => {
  const page = await openAdapter();
  const bytes = await page.evaluate(`(async () => {
    for (const offset of [0, 4, 8, 12]) await files.writeVideo('a', offset, new Uint8Array(4));
    await (await caches.open('download:viewer:a')).delete('/video/8');
    return files.videoBytes('a');
  })()`);
  expect(bytes).toBe(8);
});

test('a full quota fails with "Not enough space", and removing makes room again', async () => {
  const page = await openAdapter();
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Storage.overrideQuotaForOrigin', { origin: server.url, quotaSize: 3_000_000 });
  const write = (id: string) => page.evaluate(`files.writeVideo('${id}', 0, new Uint8Array(2e6))`);
  await write('a');
  await expect(write('b')).rejects.toThrow('Not enough space');
  await page.evaluate(`files.remove('a')`);
  await expect.poll(() => write('b').then(() => 'written', String)).toBe('written');
});
