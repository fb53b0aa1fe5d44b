import type { FastifyInstance, FastifyReply, FastifyRequest, RouteShorthandOptions } from 'fastify';
import { z } from 'zod';
import { authenticate, type Caller } from '@/server/accounts/authenticate';
import type { ServerContext } from '@/server/context';
import { API_PREFIX, type Endpoint, type EndpointResult, type ParsedInput } from '@/types/endpoint';
import { RefusalError } from '@/types/refusal';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller | null;
  }
}

export type Call<E extends Endpoint> = ParsedInput<E> & {
  caller: E['access'] extends 'public' ? null : Caller;
  request: FastifyRequest;
  reply: FastifyReply;
};

/** The only way to add an API route, so that none can skip sign-in, rate limits or validation. */
export interface Router {
  /** A handler that sends something other than JSON returns `reply`. */
  handle<E extends Endpoint>(
    endpoint: E,
    handler: (call: Call<E>) => Promise<EndpointResult<E> | FastifyReply>,
    options?: Pick<RouteShorthandOptions, 'bodyLimit'>,
  ): void;
  endpoints: Endpoint[];
}

async function admit(context: ServerContext, endpoint: Endpoint, request: FastifyRequest): Promise<void> {
  if (endpoint.access === 'public') {
    if (endpoint.rate) await context.rateLimits.spend(endpoint.rate, request.ip);
    return;
  }
  const caller = await authenticate(context, request.headers.authorization?.replace(/^Bearer +/i, ''));
  if (endpoint.access === 'staff' && caller.role !== 'staff') {
    throw new RefusalError('forbidden', 'Only staff can do that.');
  }
  await context.rateLimits.spend(endpoint.rate ?? 'general', caller.id);
  request.caller = caller;
}

export function createRouter(app: FastifyInstance, context: ServerContext): Router {
  app.decorateRequest('caller', null);
  const endpoints: Endpoint[] = [];
  return {
    endpoints,
    handle(endpoint, handler, options) {
      endpoints.push(endpoint);
      let responseSchema: z.ZodType | undefined;
      app.route({
        ...options,
        method: endpoint.method,
        url: API_PREFIX + endpoint.path,
        // Before the body is read, so that a stranger cannot make the server take an upload.
        onRequest: (request) => admit(context, endpoint, request),
        async handler(request, reply) {
          const result = await handler({
            params: endpoint.params?.parse(request.params),
            query: endpoint.query?.parse(request.query),
            body: endpoint.body?.parse(request.body ?? {}),
            caller: request.caller,
            request,
            reply,
          } as unknown as Call<typeof endpoint>);
          if (reply.sent || result === reply) return reply;
          if (!endpoint.response) return reply.code(204).send();
          // Parsing drops any field that the contract does not name, so none can leak.
          const answer = (responseSchema ??= z.compile(endpoint.response)).safeParse(result);
          if (!answer.success)
            throw new Error(`${endpoint.path} broke its contract: ${answer.error.message}`);
          return answer.data;
        },
      });
    },
  };
}
