import { io, type Socket } from 'socket.io-client';

export interface Answer {
  status: number;
  body: any;
  headers: Headers;
}

export type Client = ReturnType<typeof clientFor>;
export type TestUser = Client & {
  id: string;
  username: string;
  email: string;
  accessToken: string;
  refreshToken: string;
};
export const PASSWORD = 'correct horse battery';

/** Calls the API as an outside program would. */
export function clientFor(url: string, token?: string) {
  async function call(method: string, path: string, body?: unknown): Promise<Answer> {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${url}/api${path}`, {
      method,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
      },
      body: isJson ? JSON.stringify(body) : (body as FormData),
    });
    const text = await response.text();
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? JSON.parse(text) : text,
    };
  }
  /** Returns the body, and throws on a refusal. Use `call` to look at one. */
  const accepted = (method: string) => async (path: string, body?: unknown) => {
    const answer = await call(method, path, body);
    if (answer.status >= 300)
      throw new Error(`${method} ${path}: ${answer.status} ${JSON.stringify(answer.body)}`);
    return answer.body;
  };
  /** `received(name)` lists the payloads that have come so far: use it with `expect.poll`. */
  async function connect(): Promise<Socket & { received(name: string): any[] }> {
    const socket = io(url, {
      auth: { token },
      transports: ['websocket'],
      forceNew: true,
      reconnection: false,
    });
    const events: [string, unknown][] = [];
    socket.onAny((name, payload) => events.push([name, payload]));
    await new Promise<void>((resolve, reject) =>
      socket.once('connect', resolve).once('connect_error', reject),
    );
    return Object.assign(socket, {
      received: (name: string) => events.filter(([other]) => other === name).map(([, payload]) => payload),
    });
  }
  return {
    call,
    connect,
    get: accepted('GET'),
    post: accepted('POST'),
    put: accepted('PUT'),
    patch: accepted('PATCH'),
    delete: accepted('DELETE'),
  };
}

export async function signUp(url: string, details: Record<string, unknown> = {}): Promise<TestUser> {
  const username = (details.username as string) ?? `viewer_${crypto.randomUUID().slice(0, 8)}`;
  const { user, ...tokens } = await clientFor(url).post('/auth/signup', {
    email: `${username}@example.com`,
    password: PASSWORD,
    username,
    birthYear: 2000,
    ageConfirmed: true,
    ...details,
  });
  return {
    ...clientFor(url, tokens.accessToken),
    ...tokens,
    id: user.id,
    username: user.username,
    email: user.email,
  };
}
