import { expect, test } from 'vitest';
import { markCatalogueChanged } from '@/server/catalogue/revision';
import { addTitle } from '@/tests/support/rows';
import { useServer } from '@/tests/support/server';

const server = useServer();

test('search and browse follow renamed, added and removed titles through many changes', async () => {
  const viewer = await server.signUp();
  const namesAt = async (query: string): Promise<string[]> =>
    (await viewer.get(`/titles?${query}`)).items.map((title: { name: string }) => title.name);
  const [renamed, removed] = [
    await addTitle(server.db, { name: 'Apple Orchard' }),
    await addTitle(server.db, { name: 'Birch Road' }),
  ];
  await markCatalogueChanged(server.db);
  expect(await namesAt('')).toEqual(['Apple Orchard', 'Birch Road']);

  await server.db.deleteFrom('titles').where('id', '=', removed.id).execute();
  await addTitle(server.db, { name: 'Cedar Hill' });
  // Enough changes that the index is also started afresh once.
  for (const name of ['Willow', 'Poplar', 'Sycamore', 'Magnolia', 'Juniper']) {
    await server.db
      .updateTable('titles')
      .set({ name, genres: '["Drama"]' })
      .where('id', '=', renamed.id)
      .execute();
    await markCatalogueChanged(server.db);
    expect(await namesAt('')).toEqual(['Cedar Hill', name]);
    expect(await namesAt(`q=${name}`)).toEqual([name]);
    expect(await namesAt('q=action')).toEqual(['Cedar Hill']);
    expect(await namesAt('genre=Drama')).toEqual([name]);
    expect([...(await namesAt('q=orchard')), ...(await namesAt('q=birch'))]).toEqual([]);
  }
});
