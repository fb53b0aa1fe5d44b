import { configure } from '@testing-library/react-native';
import { nodeFetch, startServerWithOneEpisode } from './real-server';

export const NEWCOMER = {
  email: 'mika@example.com',
  password: 'correct horse',
  username: 'mika',
  birthYear: 2000,
  ageConfirmed: true,
};

/** One real server for the tests of a file. Its fields are there once they start. */
export function withRealServer() {
  const server = {} as Awaited<ReturnType<typeof startServerWithOneEpisode>>;
  configure({ asyncUtilTimeout: 40_000 });
  beforeAll(async () => {
    Object.assign(server, await startServerWithOneEpisode());
    Object.defineProperty(globalThis, 'fetch', { value: nodeFetch, writable: true });
    // Answers from a real server arrive outside act(), which React would report each time.
    const report = console.error;
    jest
      .spyOn(console, 'error')
      .mockImplementation((...args) => String(args[0]).includes('act(') || report(...args));
  }, 120_000);
  afterAll(() => server.stop());
  return server;
}
