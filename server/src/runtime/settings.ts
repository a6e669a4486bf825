import { z } from 'zod';

const networkSchema = z.union(
  [z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()],
  'must be an IP address or a CIDR range',
);

const environmentSchema = z.object({
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/, error: 'must be a postgres:// URL' }),
  SMTP_URL: z.url({ protocol: /^smtps?$/, error: 'must be an smtp:// or smtps:// URL' }),
  MAIL_FROM: z
    .string('must be an email address')
    .regex(
      /^([^<>]*<[^\s<>@]+@[^\s<>@]+>|[^\s<>@]+@[^\s<>@]+)$/,
      'must be "address" or "Name <address>"',
    ),
  PUBLIC_URL: z.url({ protocol: /^https?$/, error: 'must be an http:// or https:// URL' }),
  PORT: z.coerce.number('must be a port number').int().min(0).max(65_535),
  HOST: z.string().default('127.0.0.1'),
  TRUST_PROXY: z
    .string()
    .transform((list) => list.split(',').map((entry) => entry.trim()))
    .pipe(z.array(networkSchema))
    .optional(),
  DATABASE_POOL_SIZE: z.coerce.number('must be an integer').int().min(2).default(10),
  RUN_JOBS: z.stringbool('must be true or false').default(true),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface Settings {
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  /** The server's external URL, without a trailing slash. */
  publicUrl: string;
  host: string;
  port: number;
  /** Addresses or CIDR ranges whose `X-Forwarded-For` header is trusted. */
  trustProxy?: string[];
  /** Whether this process runs job workers as well as the API. */
  runJobs: boolean;
  logLevel: z.output<typeof environmentSchema>['LOG_LEVEL'];
}

type Environment = Record<string, string | undefined>;

export class SettingsError extends Error {}

function parseEnvironment<Output>(schema: z.ZodType<Output>, environment: Environment): Output {
  const nonEmptyEntries = Object.entries(environment).filter(([, value]) => value?.trim());
  const result = schema.safeParse(Object.fromEntries(nonEmptyEntries));
  if (result.success) return result.data;
  const lines = result.error.issues.map((issue) => `  ${issue.path.join('.')}: ${issue.message}`);
  throw new SettingsError(['Missing or invalid environment variables:', ...lines].join('\n'));
}

/** Throws a `SettingsError` that names every missing or invalid variable. */
export function parseSettings(environment: Environment): Settings {
  const variables = parseEnvironment(environmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    publicUrl: variables.PUBLIC_URL.replace(/\/+$/, ''),
    host: variables.HOST,
    port: variables.PORT,
    trustProxy: variables.TRUST_PROXY,
    runJobs: variables.RUN_JOBS,
    logLevel: variables.LOG_LEVEL,
  };
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(environmentSchema.pick({ DATABASE_URL: true }), environment).DATABASE_URL;
}
