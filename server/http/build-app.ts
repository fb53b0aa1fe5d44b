import cors from '@fastify/cors';
import multipart from '@fastify/multipart';
import fastify, { type FastifyInstance, type FastifyReply, type FastifyRequest } from 'fastify';
import type { ServerContext } from '@/server/context';
import { API_PREFIX, SERVER_TIME_HEADER, type Endpoint } from '@/types/endpoint';
import { healthEndpoint } from '@/types/health';
import { REFUSAL_STATUS } from '@/types/refusal';
import { describeApi, openApiEndpoint } from './openapi';
import { createRouter } from './router';
import { brokenFormRefusalOf, toRefusal } from './to-refusal';
import { serveWebApp } from './web-app';

const MAX_JSON_BYTES = 256 * 1024;

function trustedProxies(setting: string | undefined): boolean | string {
  if (setting === undefined || ['0', 'false'].includes(setting)) return false;
  // "true" would also believe addresses that a caller wrote into the header itself.
  return ['1', 'true'].includes(setting) ? 'loopback,linklocal,uniquelocal' : setting;
}

export async function buildApp(
  context: ServerContext,
): Promise<{ app: FastifyInstance; endpoints: Endpoint[] }> {
  function refuse(error: Error, request: FastifyRequest, reply: FastifyReply): FastifyReply {
    const isForm = request.headers['content-type']?.startsWith('multipart/');
    const refusal = (isForm && brokenFormRefusalOf(error)) || toRefusal(error, context.log);
    return reply.code(REFUSAL_STATUS[refusal.code]).type('application/json').send(refusal);
  }
  const app = fastify({
    // A path that is malformed or too long reaches no route.
    frameworkErrors: refuse,
    bodyLimit: MAX_JSON_BYTES,
    trustProxy: trustedProxies(context.config.TRUST_PROXY),
    routerOptions: { maxParamLength: 300 },
  });
  app.addHook('onSend', (request, reply, _payload, done) => {
    reply.header(SERVER_TIME_HEADER, context.now()).header('x-content-type-options', 'nosniff');
    // A phone's HTTP cache would otherwise keep an account's answers on disk, past its sign-out.
    if (request.url.startsWith(API_PREFIX) && !reply.hasHeader('cache-control'))
      reply.header('cache-control', 'no-store');
    // Fastify's own logger stays off: it would print signed URLs.
    if (context.log.isLevelEnabled('debug'))
      context.log.debug(
        { method: request.method, route: request.routeOptions.url, status: reply.statusCode },
        'Answered',
      );
    done();
  });
  const { recordCall } = context;
  if (recordCall) {
    app.addHook('onResponse', (request, reply, done) => {
      recordCall(
        `${request.method} ${request.routeOptions.url ?? 'unknown'}`,
        String(reply.statusCode),
        reply.elapsedTime,
      );
      done();
    });
  }
  app.setErrorHandler(refuse);
  // Clients often send a JSON content type with no body; that is not an error.
  const parseJson = app.getDefaultJsonParser('error', 'error');
  app.addContentTypeParser<string>('application/json', { parseAs: 'string' }, (request, body, done) =>
    body === '' ? done(null, undefined) : parseJson(request, body, done),
  );
  // Any origin may call: there are no cookies, so a foreign page has no token to send.
  await app.register(cors, {
    methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'etag', 'content-range'],
  });
  await app.register(multipart);

  const router = createRouter(app, context);
  router.handle(healthEndpoint, async () => {
    await context.db.selectFrom('serverFacts').select('name').limit(1).execute();
    return { ok: true as const };
  });
  let apiDocument: Record<string, unknown> | undefined;
  router.handle(openApiEndpoint, async () => (apiDocument ??= describeApi(router.endpoints)));
  for (const feature of context.features) feature.routes?.(router, context);
  await serveWebApp(app, context.config.WEB_DIR);
  return { app, endpoints: router.endpoints };
}
