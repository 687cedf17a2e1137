import { fastify } from 'fastify';
import { collectDefaultMetrics, Gauge, Histogram, Registry } from 'prom-client';
import type { Context } from './context';
import { hasRestoreHold } from './restore-hold';

interface Metrics {
  registry: Registry;
  requestDuration: Histogram<'method' | 'route' | 'status'>;
  taskDuration: Histogram<'task' | 'outcome'>;
}

const COUNT_TASKS = `
  SELECT count(*) FILTER (WHERE locked_at IS NULL AND run_at <= now() AND last_error IS NULL) AS due,
    count(locked_at) AS running, count(last_error) AS failing
  FROM graphile_worker.jobs`;

export function createMetrics(context: Context): Metrics {
  const registry = new Registry();
  const registers = [registry];
  new Gauge({
    name: 'queue_tasks',
    help: 'Tasks in the queue of all processes, by state',
    labelNames: ['state'],
    registers,
    async collect() {
      const { rows } = await context.database.pool.query<Record<string, number>>(COUNT_TASKS);
      for (const [state, count] of Object.entries(rows[0] ?? {})) this.set({ state }, count);
    },
  });
  new Gauge({
    name: 'restore_hold',
    help: '1 while writes and tasks wait for reconciliation after a database restore',
    registers,
    async collect() {
      this.set(Number(await hasRestoreHold(context)));
    },
  });
  return {
    registry,
    requestDuration: new Histogram({
      name: 'http_request_duration_seconds',
      help: 'Duration of API requests',
      labelNames: ['method', 'route', 'status'],
      registers,
    }),
    taskDuration: new Histogram({
      name: 'task_duration_seconds',
      help: 'Duration of queue tasks',
      labelNames: ['task', 'outcome'],
      registers,
    }),
  };
}

/** Serves /metrics on a port of its own, which the public proxy does not reach. */
export async function startMetricsServer(context: Context, port: number): Promise<void> {
  const { registry } = context.getService(createMetrics);
  collectDefaultMetrics({ register: registry });
  const server = fastify();
  server.get('/metrics', (_request, reply) => {
    reply.type(registry.contentType);
    return registry.metrics();
  });
  await server.listen({ host: context.configuration.host, port });
}
