import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll } from 'vitest';
import type { Feature } from '@/server/feature';
import { FEATURES } from '@/server/features';
import type { ReportedContent } from '@/server/safety/reportable';
import type { Client } from './client';
import { startTestServer, type TestServer } from './server';

export function report(reporter: Client, target: object, more: object = {}) {
  return reporter.post('/reports', { ...target, reason: 'harassment', ...more });
}

/** The real server with one more holder of comments, which can carry any file. Each real feature tests its own. */
export function useServerWithPosts() {
  const posts = new Map<string, ReportedContent>();
  const holder: Feature = {
    reportable: {
      comment: {
        read: async (_context, _reporterId, id) => posts.get(id),
        async remove(_context, _trx, id) {
          const post = posts.get(id);
          posts.delete(id);
          return post && { mediaKeys: post.mediaKey ? [post.mediaKey] : [], audience: [post.authorId] };
        },
      },
    },
  };
  const server = {} as TestServer;
  beforeAll(async () => void Object.assign(server, await startTestServer({}, [...FEATURES, holder])));
  afterAll(() => server.close?.());

  async function addPost(author: { id: string }, text: string | null, file?: [string, Uint8Array | string]) {
    const { media } = server.context;
    const targetId = randomUUID();
    const mediaKey = `posts/${targetId}.${file?.[0]}`;
    if (file) await media.write(mediaKey, file[1]);
    posts.set(targetId, { authorId: author.id, text, mediaKey: file ? mediaKey : null });
    return {
      target: { targetType: 'comment', targetId },
      url: media.urlOf(mediaKey),
      isLive: () => posts.has(targetId),
      async deleteAsAuthor() {
        posts.delete(targetId);
        await media.remove(mediaKey);
      },
    };
  }
  return { server, addPost };
}
