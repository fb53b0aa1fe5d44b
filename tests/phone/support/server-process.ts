import { importSchedule } from '@/server/schedule/import-schedule';
import { sayAll } from '@/tests/support/chats';
import { clientFor, type TestUser } from '@/tests/support/client';
import { liveIn, FRIEND, SHOW, WORDS } from '@/tests/support/lived-in';
import { publishBare } from '@/tests/support/releases';
import { addTitle } from '@/tests/support/rows';
import { startTestServer } from '@/tests/support/server';

const server = await startTestServer();

/** What a test may ask of the real server's operator. Arguments and answers travel as JSON. */
const operator = {
  liveIn: async () => ({ ...(await liveIn(server)), FRIEND, SHOW, WORDS }),
  say: (token: string, chatId: string, text: string) =>
    sayAll(clientFor(server.url, token) as TestUser, chatId, [text]),
  addTitle: (fields: object) => addTitle(server.db, fields),
  importSchedule: (rows: Record<string, unknown>[]) =>
    importSchedule(
      server.context,
      rows.map((values) => ({ place: 'A row', values })),
      '.',
    ),
  async publish(titleId: string, number: number) {
    await publishBare(server.context, titleId, [number]);
    await server.worker.settle();
  },
};
export type Operator = typeof operator;

process.on('message', ([name, ...args]) =>
  operator[name](...args).then(
    (answer) => process.send({ answer }),
    (error) => process.send({ failure: error.stack }),
  ),
);
process.on('disconnect', () => process.exit());
process.send({ url: server.url });
