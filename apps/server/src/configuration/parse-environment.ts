import { z } from 'zod';

/** A fault that the operator corrects. An entry point prints its message without a stack trace. */
export class ConfigurationError extends Error {}

export const databaseUrlSchema = z.url({ protocol: /^postgres(ql)?$/ });

/** The variables that the production and development entry points share. */
export const commonVariablesSchema = z.object({
  HOST: z.string().default('0.0.0.0'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  // At `trace`, Fastify logs the bytes of a malformed request, which can hold a token or script text.
  LOG_LEVEL: z.enum(['silent', 'fatal', 'error', 'warn', 'info', 'debug']).default('info'),
  IMPORT_WORKER_COUNT: z.coerce.number().int().min(1).default(2),
});

/** An empty variable counts as unset. The error names every missing or invalid variable, and no value. */
export function parseEnvironment<Variables>(schema: z.ZodType<Variables>, environment: NodeJS.ProcessEnv): Variables {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(variables);
  if (result.success) return result.data;

  const problems = result.error.issues.map(({ path, message }) => {
    const variableName = String(path.findLast((segment) => typeof segment === 'string'));
    return variableName in variables ? `${variableName} is invalid: ${message}` : `${variableName} is missing`;
  });
  throw new ConfigurationError(['Invalid environment:', ...new Set(problems)].join('\n  '));
}
