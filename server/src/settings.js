import { z } from 'zod/v3';

const integerSchema = z.string().regex(/^\d+$/).transform(Number);

const SETTINGS = {
  DATABASE_URL: {
    schema: z.string().regex(/^postgres(ql)?:\/\//),
    description: 'a PostgreSQL URL, such as postgres://user:password@localhost:5432/fourleaf',
  },
  PORT: {
    schema: integerSchema.pipe(z.number().max(65_535)),
    description: 'a port number from 0 to 65535, such as 3000',
  },
  RATE_LIMIT_PER_MINUTE: {
    schema: integerSchema.pipe(z.number().positive()).default('600'),
    description: 'a positive integer',
  },
};

/**
 * @param {keyof SETTINGS} name
 * @throws {Error} With a one-line message. It omits the value, which may contain a password.
 */
export function readSetting(environment, name) {
  const { schema, description } = SETTINGS[name];
  const result = schema.safeParse(environment[name] || undefined);
  if (!result.success) throw new Error(`Set ${name} to ${description}`);
  return result.data;
}

export function readServerSettings(environment) {
  return {
    databaseUrl: readSetting(environment, 'DATABASE_URL'),
    port: readSetting(environment, 'PORT'),
    rateLimitPerMinute: readSetting(environment, 'RATE_LIMIT_PER_MINUTE'),
    // Fastify validates these two at start-up.
    host: environment.HOST || '127.0.0.1',
    trustProxy: environment.TRUST_PROXY || false,
  };
}
