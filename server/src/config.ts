import { z } from 'zod';

export const DEFAULT_DATABASE_URL = 'postgres://postgres:postgres@localhost:5432/leafback';

const MIN_AUTH_SECRET_LENGTH = 32;

/** Settings that production must state, with the values that apply elsewhere. */
const DEVELOPMENT_DEFAULTS = {
  DATABASE_URL: DEFAULT_DATABASE_URL,
  PUBLIC_URL: 'http://localhost:3000',
  SMTP_URL: 'smtp://127.0.0.1:2525',
  MAIL_FROM: 'Leafback <hello@leafback.example>',
  AUTH_SECRET: 'development-secret-that-production-refuses',
  OPERATOR_NAME: 'Leafback',
  CONTACT_EMAIL: 'hello@leafback.example',
};

const S3_SETTINGS = ['S3_BUCKET_URL', 'S3_ACCESS_KEY_ID', 'S3_SECRET_ACCESS_KEY'] as const;

const fingerprintSchema = z
  .string()
  .trim()
  .toUpperCase()
  .regex(/^([0-9A-F]{2}:){31}[0-9A-F]{2}$/, 'must be a SHA-256 as 32 bytes with colons');

const settingsSchema = z.object({
  NODE_ENV: z.enum(['production', 'development', 'test']).default('production'),
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  LOG_LEVEL: z.enum(['debug', 'info', 'warn', 'error', 'silent']).default('info'),
  DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }),
  DATABASE_POOL_SIZE: z.coerce.number().int().min(1).default(10),
  PUBLIC_URL: z.url({ protocol: /^https?$/ }).transform((url) => new URL(url).origin),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.string().includes('@'),
  AUTH_SECRET: z.string().min(MIN_AUTH_SECRET_LENGTH),
  OPERATOR_NAME: z.string(),
  CONTACT_EMAIL: z.email(),
  APPLE_TEAM_ID: z
    .string()
    .regex(/^[0-9A-Z]{10}$/, 'must have 10 digits or capitals')
    .optional(),
  ANDROID_CERT_FINGERPRINTS: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(fingerprintSchema))
    .optional(),
  TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(0),
  RATE_LIMIT_MULTIPLIER: z.coerce.number().int().min(1).max(10_000).default(1),
  PHOTO_DIRECTORY: z.string().default('data/photos'),
  S3_BUCKET_URL: z.url({ protocol: /^https?$/ }).optional(),
  S3_REGION: z.string().default('us-east-1'),
  S3_ACCESS_KEY_ID: z.string().optional(),
  S3_SECRET_ACCESS_KEY: z.string().optional(),
});

export type Config = z.infer<typeof settingsSchema>;

type Environment = Record<string, string | undefined>;

export class ConfigError extends Error {
  constructor(problems: string[]) {
    super(`Invalid configuration:\n${problems.map((problem) => `- ${problem}`).join('\n')}`);
  }
}

function findIncompleteS3Settings(config: Config): string[] {
  const missingNames = S3_SETTINGS.filter((name) => config[name] === undefined);
  if (missingNames.length === S3_SETTINGS.length) return [];
  return missingNames.map((name) => `${name}: required when another S3 setting is set`);
}

function findUnsafeProductionSettings(config: Config, environment: Environment): string[] {
  const problems: string[] = [];
  if (config.AUTH_SECRET === DEVELOPMENT_DEFAULTS.AUTH_SECRET) {
    problems.push('AUTH_SECRET: must differ from the development default');
  }
  if (!config.PUBLIC_URL.startsWith('https://')) {
    problems.push('PUBLIC_URL: must use https');
  }
  // With a wrong count, clients either share one rate limit or choose their own address.
  if (environment.TRUSTED_PROXY_COUNT === undefined) {
    problems.push('TRUSTED_PROXY_COUNT: required; the number of proxies that set X-Forwarded-For');
  }
  // The default directory is inside the installation, which the next deployment replaces.
  if (config.S3_BUCKET_URL === undefined && environment.PHOTO_DIRECTORY === undefined) {
    problems.push('PHOTO_DIRECTORY: required unless S3_BUCKET_URL is set');
  }
  return problems;
}

/** Parses environment variables. An empty variable is unset, and an unset NODE_ENV is production. */
export function parseConfig(variables: Environment): Config {
  const environment = Object.fromEntries(Object.entries(variables).filter(([, value]) => value));
  const isProduction = (environment.NODE_ENV ?? 'production') === 'production';

  const result = settingsSchema.safeParse(
    isProduction ? environment : { ...DEVELOPMENT_DEFAULTS, ...environment },
    { error: (issue) => (issue.input === undefined ? 'required' : undefined) },
  );
  if (!result.success) {
    throw new ConfigError(
      result.error.issues.map((issue) => `${issue.path.join('.')}: ${issue.message}`),
    );
  }

  const problems = findIncompleteS3Settings(result.data);
  if (isProduction) problems.push(...findUnsafeProductionSettings(result.data, environment));
  if (problems.length > 0) throw new ConfigError(problems);
  return result.data;
}
