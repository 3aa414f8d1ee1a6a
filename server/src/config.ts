import { pickBy } from 'es-toolkit';
import { z } from 'zod';

type Environment = Record<string, string | undefined>;

const secretSchema = z.string().min(32, 'needs at least 32 characters. `openssl rand -hex 32` makes one.');
const linkSchema = z.url({ protocol: /^https?$/, error: 'must be a web address.' });

/** What the server itself needs. A real service declares its own settings, and main.ts reads them all together. */
export const configSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'must start with postgres://.'),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(2).default(10),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  TRUSTED_PROXIES: z
    .string()
    .transform((list) => list.split(',').map((proxy) => proxy.trim()))
    .pipe(z.array(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()], 'must list IP addresses or CIDR ranges.')))
    .optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  JWT_SECRET: secretSchema,
  HASH_SECRET: secretSchema,
  CODES_PER_EMAIL_PER_HOUR: z.coerce.number().int().min(1).default(5),
  TRIES_PER_IP_PER_HOUR: z.coerce.number().int().min(1).default(120),
  FEEDBACK_EMAIL: z.email('must be an email address.'),
  TERMS_URL: linkSchema,
  PRIVACY_URL: linkSchema,
  ACCOUNT_DELETION_URL: linkSchema,
});

export type Config = z.infer<typeof configSchema>;

export class SettingsError extends Error {}

export function readConfig(environment: Environment): Config {
  return readSettings(configSchema, environment);
}

/** Throws one error that names every setting that is missing or wrong. An empty setting counts as missing. */
export function readSettings<T>(schema: z.ZodType<T>, environment: Environment): T {
  const given = pickBy(environment, Boolean);
  const parsed = schema.safeParse(given);
  if (parsed.success) return parsed.data;

  const problems = parsed.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return name in given ? `- ${name}: ${issue.message}` : `- ${name} is missing.`;
  });
  throw new SettingsError(['The server cannot start. docs/server.md explains each setting.', ...problems].join('\n'));
}
