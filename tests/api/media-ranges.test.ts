import { randomBytes } from 'node:crypto';
import { beforeAll, expect, test } from 'vitest';
import { useServer } from '@/tests/support/server';

const KEY = 'episodes/ranges/video.mp4';
const content = randomBytes(3_000_000);
const server = useServer();
const ask = (headers: Record<string, string>) =>
  fetch(server.url + server.context.media.urlOf(KEY), { headers });

beforeAll(() => server.context.media.write(KEY, content));

test('short and long ranges asked for together each get their own bytes', async () => {
  const lengths = [1, 4096, 300_000, 524_288, 524_289, 1_500_000];
  await Promise.all(
    Array.from({ length: 24 }, async (_, viewer) => {
      for (const length of lengths) {
        const start = viewer * 50_001;
        const answer = await ask({ range: `bytes=${start}-${start + length - 1}` });
        expect(answer.headers.get('content-range')).toBe(
          `bytes ${start}-${start + length - 1}/${content.length}`,
        );
        expect(Buffer.from(await answer.arrayBuffer()).equals(content.subarray(start, start + length))).toBe(
          true,
        );
      }
    }),
  );
});

test('a known ETag gives 304, a stale If-Range the whole file, and a range past the end 416', async () => {
  const etag = (await ask({ range: 'bytes=0-0' })).headers.get('etag')!;
  expect((await ask({ 'if-none-match': etag })).status).toBe(304);
  const whole = await ask({ range: 'bytes=0-9', 'if-range': '"older"' });
  expect([whole.status, (await whole.arrayBuffer()).byteLength]).toEqual([200, content.length]);
  expect((await ask({ range: `bytes=${content.length}-` })).status).toBe(416);
});
