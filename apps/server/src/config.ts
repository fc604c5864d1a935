import { z } from 'zod';
import { DEFAULT_SETTINGS, type Settings } from './settings';
import { MIB } from './sync/limits';

export interface ModelConfig {
  baseUrl: string;
  modelName: string;
  apiKey?: string;
}

export interface Config {
  host: string;
  port: number;
  logLevel: string;
  databaseUrl: string;
  databasePoolSize: number;
  smtpUrl: string;
  mailFrom: string;
  model: ModelConfig | null;
  settings: Settings;
}

export class ConfigError extends Error {}

const { clientLimits, syncLimits, trustedProxyCount } = DEFAULT_SETTINGS;
const positiveInteger = z.coerce.number().int().min(1);

const databaseSchema = z.object({ DATABASE_URL: z.url({ protocol: /^postgres(ql)?$/ }) });

const environmentSchema = databaseSchema
  .extend({
    AUTH_SECRET: z.string().min(32),
    SMTP_URL: z.url({ protocol: /^smtps?$/ }),
    MAIL_FROM: z.string().includes('@'),
    API_HOST: z.string().default('127.0.0.1'),
    API_PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
    LOG_LEVEL: z.enum(['error', 'info']).default('info'),
    DATABASE_POOL_SIZE: positiveInteger.default(10),
    TRUSTED_PROXY_COUNT: z.coerce.number().int().min(0).default(trustedProxyCount),
    STORAGE_LIMIT_MIB: positiveInteger.default(syncLimits.ownerStorageBytes / MIB),
    CLIENT_REQUESTS_PER_MINUTE: positiveInteger.default(clientLimits.requestsPerMinute),
    CLIENT_MAILS_PER_HOUR: positiveInteger.default(clientLimits.mailsPerHour),
    CLIENT_SIGN_IN_FAILURES_PER_HOUR: positiveInteger.default(clientLimits.signInFailuresPerHour),
    MODEL_BASE_URL: z.url({ protocol: /^https?$/ }).optional(),
    MODEL_NAME: z.string().optional(),
    MODEL_API_KEY: z.string().optional(),
  })
  .refine((variables) => Boolean(variables.MODEL_BASE_URL) === Boolean(variables.MODEL_NAME), {
    error: 'MODEL_BASE_URL and MODEL_NAME must be set together',
  });

/** Treats an empty variable as unset. The error names variables, never their values. */
function parseEnvironment<Variables>(
  schema: z.ZodType<Variables>,
  environment: NodeJS.ProcessEnv,
): Variables {
  const result = schema.safeParse(
    Object.fromEntries(Object.entries(environment).filter(([, value]) => value !== '')),
  );
  if (!result.success)
    throw new ConfigError(`Invalid configuration:\n${z.prettifyError(result.error)}`);
  return result.data;
}

export function readDatabaseUrl(environment: NodeJS.ProcessEnv): string {
  return parseEnvironment(databaseSchema, environment).DATABASE_URL;
}

export function readConfig(environment: NodeJS.ProcessEnv): Config {
  const variables = parseEnvironment(environmentSchema, environment);
  const { MODEL_BASE_URL: baseUrl, MODEL_NAME: modelName, MODEL_API_KEY: apiKey } = variables;
  return {
    host: variables.API_HOST,
    port: variables.API_PORT,
    logLevel: variables.LOG_LEVEL,
    databaseUrl: variables.DATABASE_URL,
    databasePoolSize: variables.DATABASE_POOL_SIZE,
    smtpUrl: variables.SMTP_URL,
    mailFrom: variables.MAIL_FROM,
    model: baseUrl && modelName ? { baseUrl, modelName, apiKey } : null,
    settings: {
      authSecret: variables.AUTH_SECRET,
      trustedProxyCount: variables.TRUSTED_PROXY_COUNT,
      clientLimits: {
        requestsPerMinute: variables.CLIENT_REQUESTS_PER_MINUTE,
        mailsPerHour: variables.CLIENT_MAILS_PER_HOUR,
        signInFailuresPerHour: variables.CLIENT_SIGN_IN_FAILURES_PER_HOUR,
      },
      syncLimits: { ...syncLimits, ownerStorageBytes: variables.STORAGE_LIMIT_MIB * MIB },
    },
  };
}
