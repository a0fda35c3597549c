import rateLimit from '@fastify/rate-limit';
import { feedbackPayloadSchema } from '../../src/domain/feedbackPayload.js';
import { insertFeedback } from './feedbackRepository.js';

function sendValidationError(reply, { path, message }) {
  const field = path[0] ?? 'body';
  return reply
    .code(400)
    .send({ statusCode: 400, error: 'Bad Request', field, message: `${field}: ${message}` });
}

function sendDatabaseError(reply, error) {
  reply.log.error({ err: error }, 'database unavailable');
  return reply.code(503).send(new Error('The database is unavailable'));
}

/** A Fastify plugin with the whole API. No route reads feedback. */
export async function registerRoutes(app, { database, rateLimitPerMinute }) {
  await app.register(rateLimit, { max: rateLimitPerMinute, timeWindow: '1 minute' });

  app.post('/feedback', async (request, reply) => {
    const result = feedbackPayloadSchema.safeParse(request.body);
    if (!result.success) return sendValidationError(reply, result.error.issues[0]);
    try {
      await insertFeedback(database, result.data);
    } catch (error) {
      return sendDatabaseError(reply, error);
    }
    return reply.code(201).send({ id: result.data.id });
  });

  app.get('/health', { config: { rateLimit: false } }, async (_request, reply) => {
    try {
      await database.query('SELECT 1');
    } catch (error) {
      return sendDatabaseError(reply, error);
    }
    return { status: 'ok' };
  });
}
