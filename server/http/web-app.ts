import { existsSync } from 'node:fs';
import { join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { API_PREFIX } from '@/types/endpoint';
import { notFound } from '@/types/refusal';

const HASHED_NAME = /[0-9a-f]{32}/;

/** Serves the web build where there is one. Any other page address gets the app, which routes it. */
export async function serveWebApp(app: FastifyInstance, folder: string | undefined): Promise<void> {
  const isBuilt = folder !== undefined && existsSync(join(folder, 'index.html'));
  if (isBuilt) {
    await app.register(fastifyStatic, {
      root: folder,
      preCompressed: true,
      cacheControl: false,
      setHeaders(response, path) {
        const isHashed = HASHED_NAME.test(path.slice(folder.length));
        response.setHeader('cache-control', isHashed ? 'public, max-age=31536000, immutable' : 'no-cache');
        response.setHeader('vary', 'accept-encoding');
        response.setHeader('x-frame-options', 'DENY');
        response.setHeader('referrer-policy', 'no-referrer');
      },
    });
  }
  app.setNotFoundHandler((request, reply) => {
    const isPage = request.method === 'GET' && !request.url.startsWith(`${API_PREFIX}/`);
    const isFile = /\.\w+$/.test(request.url.split('?')[0] ?? '');
    return isBuilt && isPage && !isFile ? reply.sendFile('index.html') : notFound('address');
  });
}
