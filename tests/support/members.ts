import { randomUUID } from 'node:crypto';
import { inChunks } from '@/server/db/portable';
import type { Db } from '@/server/db/schema';
import type { Client } from './client';

/** Users named `prefix` and a number, with no password: far quicker than signing each up. */
export async function addBareUsers(db: Db, count: number, prefix: string) {
  const users = Array.from({ length: count }, (_, index) => {
    const username = `${prefix}${index}`;
    const usernameKey = username.toLowerCase();
    const email = `${usernameKey}@example.com`;
    return { id: randomUUID(), username, usernameKey, email, birthYear: 2000, timezone: 'UTC', createdAt: 0 };
  });
  for (const chunk of inChunks(users)) await db.insertInto('users').values(chunk).execute();
  return users;
}

export async function readAllPages(client: Client, path: string): Promise<any[]> {
  let page = await client.get(path);
  const items = [...page.items];
  while (page.nextCursor) {
    page = await client.get(`${path}${path.includes('?') ? '&' : '?'}cursor=${page.nextCursor}`);
    items.push(...page.items);
  }
  return items;
}
