import type { AddressInfo } from 'node:net';
import type { Endpoint } from '@/types/endpoint';
import type { ClientEvent } from '@/types/socket-event';
import type { ServerContext } from './context';
import { addDemoOnce } from './demo/add-demo-once';
import { buildApp } from './http/build-app';
import { startWorker, type Worker } from './jobs/worker';
import { attachSockets } from './realtime/socket-router';

const DRAIN_MS = 3000;

export interface RunningServer {
  worker: Worker;
  endpoints: Endpoint[];
  events: ClientEvent[];
}

/** Serves until `context.close()`. */
export async function startServer(context: ServerContext): Promise<RunningServer> {
  const { REDIS_URL, METRICS_PORT } = context.config;
  // These two load on use, which keeps a single server small.
  if (REDIS_URL) await (await import('./cluster/join-cluster')).joinCluster(context, REDIS_URL);
  if (METRICS_PORT) await (await import('./metrics/serve-metrics')).serveMetrics(context, METRICS_PORT);
  await addDemoOnce(context);
  const { app, endpoints } = await buildApp(context);
  const events = attachSockets(app.server, context);
  const worker = await startWorker(context);
  context.onClose(() => worker.stop());
  await app.listen({ host: context.config.HOST, port: context.config.PORT, backlog: 4096 });
  context.config.PORT = (app.server.address() as AddressInfo).port;
  context.onClose(async () => {
    // Closing the transports, not the sockets, makes clients reconnect by themselves.
    context.realtime.io.engine.close();
    // Calls under way may finish; a long video download is cut, and resumes by Range.
    const cutOff = setTimeout(() => app.server.closeAllConnections(), DRAIN_MS);
    await app.close();
    clearTimeout(cutOff);
  });
  return { worker, endpoints, events };
}
