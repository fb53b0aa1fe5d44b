import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, expect, test, vi } from 'vitest';
import { z } from 'zod';
import { refusalSchema } from '@/types/refusal';
import type { Input } from '@/tests/support/access/case';
import { inScene, setStage, type Scene, type Stage } from '@/tests/support/access/scene';
import { isRoute, nameOf, pathOf, send } from '@/tests/support/access/send';
import { ACCESS_CASES } from '@/tests/support/access/tables';
import { formWith } from '@/tests/support/avatars';
import { useServer } from '@/tests/support/server';

type Part = 'params' | 'query' | 'body';

const packed = (value: unknown): string => Buffer.from(JSON.stringify(value)).toString('base64url');
const [MAX, UNKNOWN_ID] = [Number.MAX_SAFE_INTEGER, randomUUID()];

const BAD_IDS = ['\0', '\ud800', '%', "'", 'x'.repeat(400), UNKNOWN_ID, UNKNOWN_ID.toUpperCase()];
// prettier-ignore
const BAD_CURSORS = [
  '', '~', '1', '1~2~3', 'NaN~a', '1.5~a', '1e400~a', '0~\0', `${2 ** 31}~a`, `${MAX}~a`, `${-MAX}~a`, `${2 ** 63}~a`,
  packed(null), packed([MAX, [['\0', 1]], { score: 1e308, id: '\0' }]), ['1~a', '2~b'],
];
// prettier-ignore
const BAD_VALUES = [
  undefined, null, true, {}, [], [null], ['\0', '\ud800', 'abc'], [UNKNOWN_ID], UNKNOWN_ID,
  -1, 0.5, 2 ** 31, MAX, -MAX, 1e308, '', 'abc\0defgh', 'abc\ud800defgh', `%_\\'"`, '\ufdfa'.repeat(40), 'x'.repeat(9000),
  '0000-01-01T00:00:00+23:59', '9999-12-31T23:59:59-23:59', '2027-02-30',
  ...fc.sample(fc.oneof(fc.jsonValue({ maxDepth: 2 }), fc.string({ unit: 'binary' })), { seed: 7, numRuns: 4 }),
];
const PART_HEAD = '--edge\r\ncontent-disposition: form-data; name="file"; filename="a"\r\n\r\n';
const BAD_BODIES = [
  ['application/json', '{"a":'],
  ['application/json', '[]'],
  ['application/json', '{"__proto__":{}}'],
  ['text/plain', 'words'],
  ['multipart/form-data', 'no boundary'],
  ['multipart/form-data; boundary=edge', 'no parts'],
  ['multipart/form-data; boundary=edge', `${PART_HEAD}cut short`],
  ['multipart/form-data; boundary=edge', `${PART_HEAD}\r\n--edge--\r\n`],
] as const;

const server = useServer({ LOG_LEVEL: 'error' });
let stage: Stage;

beforeAll(async () => {
  // Magic links would be printed.
  vi.spyOn(console, 'log').mockImplementation(() => undefined);
  stage = await setStage(server);
});

function fieldsOf(schema: z.ZodType | undefined): string[] {
  if (schema instanceof z.ZodUnion) return [...new Set((schema.options as z.ZodType[]).flatMap(fieldsOf))];
  return schema instanceof z.ZodObject ? Object.keys(schema.shape) : [];
}

/** The good input, with one declared field spoilt at a time. */
function* spoil(good: Input, schemas: Partial<Record<Part, z.ZodType>>): Generator<[string, Input]> {
  for (const part of ['params', 'query', 'body'] as const) {
    for (const field of fieldsOf(schemas[part])) {
      for (const value of part === 'params' ? BAD_IDS : field === 'cursor' ? BAD_CURSORS : BAD_VALUES) {
        const label = `${part}.${field} = ${JSON.stringify(value)?.slice(0, 60)}`;
        yield [label, { ...good, [part]: { ...good[part], [field]: value } }];
      }
    }
  }
}

async function sendRaw({ caller }: Scene, name: string, good: Input, type: string, body: string) {
  const [method, path] = name.split(' ') as [string, string];
  const response = await fetch(`${server.url}/api${pathOf(path, good)}`, {
    method,
    headers: { authorization: `Bearer ${caller.accessToken}`, 'content-type': type },
    body,
  });
  return { status: response.status, body: await response.json().catch(() => undefined) };
}

test.each(Object.entries(ACCESS_CASES))('%s answers bad input with a refusal, not a fault', (name, entry) => {
  const endpoint = server.endpoints.find((one) => nameOf(one) === name);
  const schemas = endpoint ?? { body: server.events.find((one) => one.name === name)?.payload };
  const role = endpoint?.access === 'staff' ? 'staff' : 'owner';
  return inScene(stage, role, async (scene) => {
    const given = (await entry.given?.(scene)) ?? {};
    // Converting a real file for each spoilt field would take long and show nothing more.
    const good = given.body instanceof FormData ? { ...given, body: formWith('No media') } : given;
    const answers: [string, { status: number; body: unknown }][] = [];
    for (const [label, input] of spoil(good, schemas)) answers.push([label, await send(scene, name, input)]);
    if (!isRoute(name)) {
      for (const body of [undefined, null, 7, 'text', []] as never[])
        answers.push([`payload = ${body}`, await send(scene, name, { body })]);
    } else if (good.body) {
      for (const [type, body] of BAD_BODIES)
        answers.push([`${type}: ${body}`, await sendRaw(scene, name, good, type, body)]);
    }
    const faults = answers.filter(
      ([, { status, body }]) => !(status < 300 || (status < 500 && refusalSchema.safeParse(body).success)),
    );
    expect(faults.map(([label, { status }]) => `${status} for ${label}`)).toEqual([]);
  });
});

test('a path that cannot be decoded is refused like any other bad input', async () => {
  expect(await stage.moderator.call('POST', '/friends/%zz')).toMatchObject({
    status: 400,
    body: { code: 'invalid' },
  });
});
