import { once } from 'node:events';
import { statfs } from 'node:fs/promises';
import { createServer } from 'node:http';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { ServerContext } from '@/server/context';

const BUCKETS_SEC = [0.002, 0.005, 0.01, 0.025, 0.05, 0.1, 0.25, 1, 5];

function addGauges({ db, now, config, realtime }: ServerContext, registry: Registry): void {
  function gauge(name: string, help: string, read: () => Promise<number>): void {
    new Gauge({
      name,
      help,
      registers: [registry],
      async collect() {
        // The other figures are most needed when the database is away.
        this.set(await read().catch(() => NaN));
      },
    });
  }
  gauge('anime_sockets', 'Sockets connected to this server', async () => realtime.io.sockets.sockets.size);
  gauge('anime_jobs_due', 'Jobs that are due and not yet started', async () => {
    const due = db.selectFrom('jobs').where('runAt', '<=', now());
    return (await due.select(db.fn.countAll<number>().as('count')).executeTakeFirstOrThrow()).count;
  });
  gauge('anime_media_free_bytes', 'Free space on the disk of the media folder', async () => {
    const { bavail, bsize } = await statfs(config.MEDIA_DIR);
    return bavail * bsize;
  });
}

/** On a port of its own, so that a proxy in front of the app never exposes it. */
export async function serveMetrics(context: ServerContext, port: number): Promise<void> {
  const registry = new Registry();
  collectDefaultMetrics({ register: registry });
  addGauges(context, registry);
  const calls = new Histogram({
    name: 'anime_call_seconds',
    help: 'Time to answer an HTTP call or a socket event',
    labelNames: ['call', 'outcome'],
    buckets: BUCKETS_SEC,
    registers: [registry],
  });
  context.recordCall = (call, outcome, elapsedMs) => calls.observe({ call, outcome }, elapsedMs / 1000);

  const server = createServer(async (request, response) => {
    if (request.url !== '/metrics') return void response.writeHead(404).end();
    response.writeHead(200, { 'content-type': registry.contentType }).end(await registry.metrics());
  });
  await once(server.listen(port, context.config.METRICS_HOST), 'listening');
  context.onClose(() => server.close().closeAllConnections());
}
