import { emailAddressSchema } from '@lookabout/domain';
import { z } from 'zod';
import { InvalidInputError } from './errors';

type Environment = Record<string, string | undefined>;

const proxyAddressSchema = z.union([
  z.ipv4(),
  z.ipv6(),
  z.cidrv4(),
  z.cidrv6(),
  z.enum(['loopback', 'uniquelocal']),
]);

const trustProxySchema = z.union(
  [
    z.stringbool({ truthy: ['true'], falsy: ['false'] }),
    z
      .string()
      .transform((text) => text.split(/\s*,\s*/))
      .pipe(z.array(proxyAddressSchema)),
  ],
  'Expected true, false, or a comma-separated list of IP addresses and CIDR ranges',
);

const databaseEnvironmentSchema = z.object({
  DATABASE_URL: z.url({
    protocol: /^postgres(ql)?$/,
    error: 'Expected a URL such as postgres://user:password@host/lookabout',
  }),
});

const serverEnvironmentSchema = databaseEnvironmentSchema.extend({
  PORT: z.coerce.number('Expected a port number').int().min(0).max(65_535).default(4000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_BASE_URL: z
    .url({
      protocol: /^https?$/,
      error: 'Expected a URL such as https://guide.example.org',
      abort: true,
    })
    .refine((url) => new URL(url).pathname === '/', 'Expected a URL without a path')
    .transform((url) => new URL(url).origin),
  SMTP_URL: z.url({
    protocol: /^smtps?$/,
    error: 'Expected a URL such as smtps://user:password@mail.example.org',
  }),
  SMTP_SENDER_ADDRESS: emailAddressSchema,
  FEEDBACK_RECIPIENT_ADDRESS: emailAddressSchema,
  TRUST_PROXY: trustProxySchema.default(false),
  RATE_LIMIT_PER_MINUTE: z.coerce.number('Expected a request count').int().min(1).default(600),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
});

export interface Config {
  databaseUrl: string;
  port: number;
  host: string;
  /** An origin, without a trailing slash. */
  publicBaseUrl: string;
  smtpUrl: string;
  smtpSenderAddress: string;
  feedbackRecipientAddress: string;
  trustProxy: boolean | string[];
  rateLimitPerMinute: number;
  logLevel: string;
}

/** The error lists every invalid variable, but no value: a URL can contain a password. */
function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: Environment,
): Variables {
  const setVariables = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  const result = schema.safeParse(setVariables);
  if (result.success) return result.data;

  const lines = result.error.issues.map(({ path, message }) => {
    const name = String(path[0]);
    return name in setVariables ? `${name} is invalid. ${message}` : `${name} is not set.`;
  });
  throw new InvalidInputError(lines.join('\n'));
}

export function parseDatabaseUrl(environment: Environment): string {
  return parseEnvironment(databaseEnvironmentSchema, environment).DATABASE_URL;
}

export function parseConfig(environment: Environment): Config {
  const variables = parseEnvironment(serverEnvironmentSchema, environment);
  return {
    databaseUrl: variables.DATABASE_URL,
    port: variables.PORT,
    host: variables.HOST,
    publicBaseUrl: variables.PUBLIC_BASE_URL,
    smtpUrl: variables.SMTP_URL,
    smtpSenderAddress: variables.SMTP_SENDER_ADDRESS,
    feedbackRecipientAddress: variables.FEEDBACK_RECIPIENT_ADDRESS,
    trustProxy: variables.TRUST_PROXY,
    rateLimitPerMinute: variables.RATE_LIMIT_PER_MINUTE,
    logLevel: variables.LOG_LEVEL,
  };
}

export function isServedOverHttps({ publicBaseUrl }: Config): boolean {
  return publicBaseUrl.startsWith('https:');
}
