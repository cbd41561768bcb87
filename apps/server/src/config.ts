import { z } from 'zod';

/** A start-up failure whose message names the environment variable to correct. */
export class ConfigError extends Error {}

const httpUrlSchema = z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' });

const configSchema = z
  .object({
    DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must be a postgres:// URL'),
    JWT_SECRET: z.string().min(32, 'must contain at least 32 characters'),
    SMTP_URL: z.string().regex(/^smtps?:\/\//, 'must be an smtp:// or smtps:// URL'),
    MAIL_FROM: z.string().includes('@', 'must contain an email address'),
    MEDIA_DIRECTORY: z.string(),
    PORT: z.coerce.number('must be a number').int().min(0).max(65535).default(3000),
    HOST: z.string().default('127.0.0.1'),
    TRUST_PROXY: z.coerce.number('must be the number of reverse proxies').int().min(0).default(0),
    LLM_BASE_URL: httpUrlSchema.optional(),
    LLM_MODEL: z.string().optional(),
    WEATHER_BASE_URL: httpUrlSchema.optional(),
    TURN_URL: z
      .string()
      .regex(/^turns?:/, 'must be a turn: or turns: URL')
      .optional(),
    TURN_SECRET: z.string().optional(),
  })
  .refine(config => !config.TURN_URL || config.TURN_SECRET, {
    path: ['TURN_SECRET'],
    error: 'is required when TURN_URL is set',
  });

export type ServerConfig = z.infer<typeof configSchema>;

/** Parses `environment`, treating an empty variable as unset. */
export function readConfig(environment: Record<string, string | undefined>): ServerConfig {
  const variables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = configSchema.safeParse(variables, {
    error: issue => (issue.input === undefined ? 'is required' : undefined),
  });
  if (result.success) return result.data;
  const descriptions = result.error.issues.map(issue => `${issue.path.join('.')} ${issue.message}`);
  throw new ConfigError(descriptions.join('; '));
}
