import { randomUUID } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { addEpisode } from '../support/rows';
import { useServer } from '../support/server';
import { newViewing } from '../support/viewing';

const server = useServer();
const finish = (titleId: string) =>
  server.db.updateTable('titles').set({ status: 'finished' }).where('id', '=', titleId).execute();

describe('the library', () => {
  it('adds a title with its bell on, keeps a muted bell through a move, and removes it', async () => {
    const { user, title, play } = await newViewing(server);
    const path = `/library/${title.id}`;
    await user.put(path, { status: 'planned' });
    expect((await user.get('/library')).items).toMatchObject([
      { titleId: title.id, status: 'planned', notify: true, title: { name: title.name } },
    ]);
    await user.put(path, { status: 'planned', notify: false });
    await play(1, 5);
    expect((await user.get('/library')).items).toMatchObject([{ status: 'watching', notify: false }]);
    await user.delete(path);
    expect((await user.get('/library')).items).toEqual([]);
  });

  it('refuses an unknown title or list', async () => {
    const { user, title } = await newViewing(server);
    expect((await user.call('PUT', `/library/${randomUUID()}`, { status: 'planned' })).status).toBe(404);
    expect((await user.call('PUT', `/library/${title.id}`, { status: 'dropped' })).status).toBe(400);
  });

  it('moves on episode 1 and on the last of a finished title, and a replay is no start', async () => {
    const { play, listed } = await newViewing(server, { status: 'finished' });
    await play(2, 1440);
    expect(await listed()).toBeUndefined();
    await play(1, 1440);
    expect(await listed()).toBe('watching');
    await play(3, 1440);
    expect(await listed()).toBe('completed');
    await play(1, 20);
    expect(await listed()).toBe('completed');
  });

  it('stays Completed when the start of episode 1 arrives late', async () => {
    const { play, listed, stampNow } = await newViewing(server, { status: 'finished' });
    const updatedAt = await stampNow();
    await play(3, 1440);
    await play(1, 20, { updatedAt });
    expect(await listed()).toBe('completed');
  });

  it('completes a title that becomes finished later, once', async () => {
    const { user, title, mark, listed } = await newViewing(server);
    await mark(3, true, { andEarlier: true });
    expect(await listed()).toBe('watching');
    await finish(title.id);
    expect(await listed()).toBe('completed');
    await user.put(`/library/${title.id}`, { status: 'watching' });
    expect(await listed()).toBe('watching');
  });

  it('does not complete it for a viewer who has not seen its finale', async () => {
    const { title, play, listed } = await newViewing(server, { episodeCount: 1 });
    await play(1, 1440);
    await addEpisode(server.db, title.id, { number: 2 });
    await finish(title.id);
    expect(await listed()).toBe('watching');
  });
});
