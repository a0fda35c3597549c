import Fastify from 'fastify';
import { createDatabase } from './database.js';
import { LOGGING_OPTIONS, logResponse } from './logging.js';
import { startRetentionJob } from './retention.js';
import { registerRoutes } from './routes.js';

const MAX_BODY_BYTES = 16 * 1024;
const REQUEST_TIMEOUT_MS = 30_000;

/** A keep-alive connection that is busy at shutdown would otherwise delay it by its idle timeout. */
function disableKeepAliveOnClose(app) {
  app.addHook('onSend', async (_request, reply) => {
    if (!app.server.listening) reply.header('connection', 'close');
  });
}

/** Resolves to a Fastify instance that is not listening yet. Closing it releases every resource. */
export async function createApp({ databaseUrl, rateLimitPerMinute, trustProxy }) {
  const app = Fastify({
    ...LOGGING_OPTIONS,
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    connectionTimeout: REQUEST_TIMEOUT_MS,
    trustProxy,
  });
  const database = createDatabase(databaseUrl, app.log);
  // The job's first query applies the migrations, before the server listens.
  const stopRetentionJob = await startRetentionJob(database, app.log);

  app.addHook('onResponse', logResponse);
  app.addHook('onClose', async () => {
    stopRetentionJob();
    await database.close();
  });
  disableKeepAliveOnClose(app);
  app.register(registerRoutes, { database, rateLimitPerMinute });
  return app;
}
