// No log line may contain an IP address or any text that a client sent.
import { LogController } from 'fastify';

/** The messages of system and PostgreSQL errors, which have a `code`, quote addresses and values. */
function serializeError(error) {
  const type = error.constructor.name;
  return error.code ? { type, code: error.code } : { type, stack: error.stack };
}

/** `route` is the matched pattern. The URL itself can carry text. */
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions?.url };
}

/** Fastify options that replace its own request log, which has the client's address and the URL. */
export const LOGGING_OPTIONS = {
  logger: { serializers: { err: serializeError, req: serializeRequest } },
  logController: new LogController({ disableRequestLogging: true }),
};

export async function logResponse(request, reply) {
  const durationMs = Math.round(reply.elapsedTime);
  request.log.info({ req: request, statusCode: reply.statusCode, durationMs }, 'request completed');
}
