import { once } from 'node:events';
import { createServer, request, type IncomingMessage, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';
import { setTimeout as sleep } from 'node:timers/promises';

/** `at` counts bytes of the answer's body. */
export type Fault =
  | { kind: 'cut' | 'stall' | 'corrupt'; at(length: number): number }
  | { kind: 'lapsed-link' | 'lapsed-token' | 'portal' | 'server-error' };

export interface Passage {
  path: string;
  isVideo: boolean;
  /** Where the asked range starts. */
  from: number;
}

const MOST_CREDIT_MS = 50;
const WORTH_A_SLEEP_MS = 5;

/** A loopback proxy for a test's own server, which can be slow and can misbehave. */
export async function startProxy(serverUrl: string) {
  let linkFreeAt = 0;
  const proxy = {
    url: '',
    passages: [] as Passage[],
    /** Bytes of video that were sent on. */
    videoBytes: 0,
    bytesPerSec: Infinity,
    faultFor: (() => undefined) as (passage: Passage) => Fault | undefined | void,
    cutAll: () => listener.closeAllConnections(),
    close() {
      listener.close();
      proxy.cutAll();
    },
  };

  async function pace(bytes: number) {
    linkFreeAt =
      Math.max(linkFreeAt, performance.now() - MOST_CREDIT_MS) + (1000 * bytes) / proxy.bytesPerSec;
    if (linkFreeAt - performance.now() > WORTH_A_SLEEP_MS) await sleep(linkFreeAt - performance.now());
  }

  async function relay(
    answer: IncomingMessage,
    response: ServerResponse,
    { isVideo }: Passage,
    fault?: Fault,
  ) {
    response.writeHead(answer.statusCode!, answer.headers);
    let left =
      fault && 'at' in fault ? Math.floor(fault.at(Number(answer.headers['content-length'] ?? 0))) : Infinity;
    for await (const piece of answer) {
      const isHit = left >= 0 && left < piece.length;
      if (isHit && fault?.kind === 'corrupt') piece[left] ^= 0xff;
      const ends = isHit && fault?.kind !== 'corrupt';
      const sent = ends ? piece.subarray(0, left) : piece;
      await pace(sent.length);
      if (response.destroyed) return;
      if (isVideo) proxy.videoBytes += sent.length;
      await new Promise((resolve) => response.write(sent, resolve));
      if (ends) return void (fault?.kind === 'cut' && response.socket?.end());
      left -= piece.length;
    }
    response.end();
  }

  const listener = createServer((incoming, response) => {
    const { method, headers } = incoming;
    let path = incoming.url!;
    const passage = {
      path,
      isVideo: path.includes('/downloads/'),
      from: Number(/\d+/.exec(headers.range ?? '0')?.[0]),
    };
    proxy.passages.push(passage);
    const fault = proxy.faultFor(passage) || undefined;
    if (fault?.kind === 'portal') return void response.end('<h1>Log in to this Wi-Fi</h1>'.repeat(2000));
    if (fault?.kind === 'server-error')
      return void response.writeHead(500, { 'x-server-time': Date.now() }).end('{}');
    // The server itself refuses these two, as it does a grant or a token whose time has passed.
    if (fault?.kind === 'lapsed-link') path = path.replace(/\/media\/\w+/, '/media/0');
    if (fault?.kind === 'lapsed-token') headers.authorization = 'Bearer lapsed';
    const onward = request(serverUrl + path, { method, headers }, (answer) =>
      relay(answer, response, passage, fault).catch(() => response.destroy()),
    );
    onward.on('error', () => response.destroy());
    response.on('close', () => response.writableFinished || onward.destroy());
    incoming.pipe(onward);
  });
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  proxy.url = `http://127.0.0.1:${(listener.address() as AddressInfo).port}`;
  return proxy;
}
