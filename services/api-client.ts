import { accountEndpoints, type SignedIn } from '@/types/accounts';
import { API_PREFIX, SERVER_TIME_HEADER } from '@/types/endpoint';
import type { Endpoint, EndpointInput, EndpointResult } from '@/types/endpoint';
import { RefusalError, refusalSchema } from '@/types/refusal';

const DEFAULT_TIMEOUT_MS = 20_000;
const UPLOAD_TIMEOUT_MS = 120_000;

/** No answer came from our server. The call may still have taken effect. */
export class UnreachableError extends Error {
  constructor() {
    super('The server could not be reached. Check your connection and try again.');
  }
}

/** True when the same call may work later. Anything else is a refusal that a retry cannot change. */
export function isTemporary(error: unknown): boolean {
  return (
    !(error instanceof RefusalError) || error.status >= 500 || error.status === 429 || error.status === 401
  );
}

export interface Tokens {
  userId: string;
  accessToken: string;
  refreshToken: string;
}

export interface ApiClientOptions {
  serverUrl(): string;
  tokens: {
    current(): Tokens | null;
    /** Reads storage again: another tab or a background task may have refreshed meanwhile. */
    reload(): Promise<Tokens | null>;
    renewed(signedIn: SignedIn): Promise<void>;
    lapsed(): Promise<void>;
  };
  onAnswer?(answer: { serverTime: number; sentAt: number; signedIn: boolean }): void;
  onUnreachable?(): void;
  fetch?: typeof fetch;
  deviceNow?(): number;
}

export interface CallOptions {
  signal?: AbortSignal;
  timeoutMs?: number;
  /** Sent instead of a JSON body. */
  form?: FormData;
  /** Lets the call outlive a closing browser tab. */
  keepalive?: boolean;
}

export interface ApiClient {
  call<E extends Endpoint>(
    endpoint: E,
    input: EndpointInput<E>,
    options?: CallOptions,
  ): Promise<EndpointResult<E>>;
  /** Every caller that meets a 401 at the same time shares one refresh. */
  refresh(stale: Tokens): Promise<Tokens>;
}

type AnyInput = { params?: Record<string, unknown>; query?: Record<string, unknown>; body?: unknown };

function pathOf(endpoint: Endpoint, { params = {}, query = {} }: AnyInput): string {
  const encode = (value: unknown): string => encodeURIComponent(String(value));
  const pairs = Object.entries(query).flatMap(([name, value]) =>
    value === undefined ? [] : `${name}=${encode(value)}`,
  );
  const path = endpoint.path.replace(/:(\w+)/g, (_match, name: string) => encode(params[name]));
  return API_PREFIX + path + (pairs.length > 0 ? `?${pairs.join('&')}` : '');
}

const signedOut = (): RefusalError => new RefusalError('unauthenticated', 'Sign in to continue.');
const isUnauthenticated = (error: unknown): boolean =>
  error instanceof RefusalError && error.code === 'unauthenticated';

export function createApiClient(client: ApiClientOptions): ApiClient {
  const { tokens, deviceNow = Date.now } = client;

  async function send(
    endpoint: Endpoint,
    input: AnyInput,
    options: CallOptions,
    token?: string,
  ): Promise<unknown> {
    const { signal, form, keepalive, timeoutMs = form ? UPLOAD_TIMEOUT_MS : DEFAULT_TIMEOUT_MS } = options;
    const controller = new AbortController();
    const abort = (): void => controller.abort();
    const timer = setTimeout(abort, timeoutMs);
    signal?.addEventListener('abort', abort);
    if (signal?.aborted) abort();
    const json = input.body === undefined ? undefined : JSON.stringify(input.body);
    const sentAt = deviceNow();
    let response: Response;
    let answer: unknown;
    try {
      response = await (client.fetch ?? fetch)(client.serverUrl() + pathOf(endpoint, input), {
        method: endpoint.method,
        headers: {
          ...(token && { authorization: `Bearer ${token}` }),
          ...(json && { 'content-type': 'application/json' }),
        },
        body: form ?? json,
        signal: controller.signal,
        keepalive,
      });
      const serverTime = Number(response.headers.get(SERVER_TIME_HEADER));
      // A Wi-Fi portal or a proxy's error page has no such header, whatever its status.
      if (!serverTime) throw new UnreachableError();
      client.onAnswer?.({ serverTime, sentAt, signedIn: response.ok && token !== undefined });
      answer = response.status === 204 ? undefined : await response.json();
    } catch {
      // A caller that gave up early has learnt nothing about the network.
      const gaveUp = signal?.aborted || (controller.signal.aborted && timeoutMs < DEFAULT_TIMEOUT_MS);
      if (!gaveUp) client.onUnreachable?.();
      throw new UnreachableError();
    } finally {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    }
    if (response.ok) return answer;
    const refusal = refusalSchema.safeParse(answer).data;
    if (refusal) throw new RefusalError(refusal.code, refusal.message, refusal.field);
    throw new RefusalError('unavailable', 'The server is not answering properly. Try again.');
  }

  async function renew(stale: Tokens): Promise<Tokens> {
    const stored = await tokens.reload();
    if (stored?.userId !== stale.userId) throw signedOut();
    if (stored.refreshToken !== stale.refreshToken) return stored;
    const isStillCurrent = (): boolean => tokens.current()?.refreshToken === stored.refreshToken;
    try {
      const body = { refreshToken: stored.refreshToken };
      const signedIn = (await send(accountEndpoints.refresh, { body }, {})) as SignedIn;
      if (isStillCurrent()) await tokens.renewed(signedIn);
      return {
        userId: stored.userId,
        accessToken: signedIn.accessToken,
        refreshToken: signedIn.refreshToken,
      };
    } catch (error) {
      if (isUnauthenticated(error) && isStillCurrent()) await tokens.lapsed();
      throw error;
    }
  }

  let refreshing: { userId: string; result: Promise<Tokens> } | undefined;
  function refresh(stale: Tokens): Promise<Tokens> {
    if (refreshing?.userId !== stale.userId) {
      refreshing = { userId: stale.userId, result: renew(stale).finally(() => (refreshing = undefined)) };
    }
    return refreshing.result;
  }

  async function call(endpoint: Endpoint, input: AnyInput, options: CallOptions = {}): Promise<unknown> {
    if (endpoint.access === 'public') return send(endpoint, input, options);
    const first = tokens.current();
    if (!first) throw signedOut();
    try {
      return await send(endpoint, input, options, first.accessToken);
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;
    }
    const second = await refresh(first);
    try {
      return await send(endpoint, input, options, second.accessToken);
    } catch (error) {
      if (!isUnauthenticated(error)) throw error;
      // The pair found in storage may have been old too.
      return send(endpoint, input, options, (await refresh(second)).accessToken);
    }
  }

  return { call: call as ApiClient['call'], refresh };
}
