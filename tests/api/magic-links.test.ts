import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PASSWORD } from '@/tests/support/client';
import { startTestServer } from '@/tests/support/server';

const inbox: string[] = [];
const mailServer = new SMTPServer({
  disabledCommands: ['AUTH', 'STARTTLS'],
  disableReverseLookup: true,
  onData: (stream, _session, done) =>
    simpleParser(stream).then((mail) => {
      inbox.push(mail.text);
      done();
    }),
});
let server;

beforeAll(async () => {
  await new Promise((resolve) => mailServer.listen(0, '127.0.0.1', resolve));
  server = await startTestServer({ SMTP_URL: `smtp://127.0.0.1:${mailServer.server.address().port}` });
});
afterAll(async () => {
  await server.close();
  await new Promise((resolve) => mailServer.close(resolve));
});

async function mailedToken(email) {
  expect(await server.anonymous.post('/auth/magic', { email })).toEqual({ delivery: 'email' });
  return /token=([\w-]+)/.exec(inbox.at(-1))[1];
}
const redeem = (body) => server.anonymous.call('POST', '/auth/magic/redeem', body);

test('a new address must confirm its age, and the link then works once', async () => {
  const token = await mailedToken('fresh@example.com');
  const details = { token, username: 'fresh', birthYear: 1999, ageConfirmed: true };
  expect((await redeem({ token })).body.code).toBe('details_needed');
  expect((await redeem({ ...details, ageConfirmed: false })).status).toBe(400);
  expect((await redeem(details)).body.user).toMatchObject({ username: 'fresh', hasPassword: false });
  expect((await redeem({ token })).body.code).toBe('link_expired');
});

test("the first link on a password account ends that password's sign-ins", async () => {
  const user = await server.signUp();
  expect((await redeem({ token: await mailedToken(user.email) })).body.user.id).toBe(user.id);
  expect((await user.call('GET', '/me')).status).toBe(401);
  expect(
    (await server.anonymous.call('POST', '/auth/login', { email: user.email, password: PASSWORD })).status,
  ).toBe(401);
});

test('a link lapses after 15 minutes', async () => {
  const token = await mailedToken((await server.signUp()).email);
  server.advanceClock(15 * 60_000 + 1);
  expect((await redeem({ token })).body.code).toBe('link_expired');
});

test('a public server without SMTP says that links are not set up', async () => {
  const open = await startTestServer({ PUBLIC_URL: 'https://anime.example' });
  const answer = await open.anonymous.call('POST', '/auth/magic', { email: 'a@example.com' });
  await open.close();
  expect(answer.body.code).toBe('not_set_up');
});
