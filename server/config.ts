import { z } from 'zod';
import { versionNumberSchema } from '@/lib/api/schemas';

const MIN_PASSWORD_LENGTH = 12;

const textSchema = z.string().min(1);
const positiveIntegerSchema = z.coerce.number().int().positive();

const serverSchema = z.object({
  DATABASE_URL: z.string().regex(/^postgres(ql)?:\/\//, 'Expected a postgres:// URL'),
  HOST: textSchema.default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65_535).default(8080),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('info'),
  TRUSTED_PROXIES: textSchema.optional(),
  REQUESTS_PER_MINUTE: positiveIntegerSchema.default(120),
  BACKUP_STORAGE_MB: positiveIntegerSchema.default(20_000),
  BACKUP_DAILY_MB_PER_ADDRESS: positiveIntegerSchema.optional(),
  ADMIN_USERNAME: textSchema,
  ADMIN_PASSWORD: z.string().min(MIN_PASSWORD_LENGTH),
  ADMIN_EMAIL: z.email(),
  SMTP_URL: z.url({ protocol: /^smtps?$/ }),
  MAIL_FROM: z.email(),
  DESKTOP_DOWNLOAD_URL: z.url(),
  LATEST_VERSION: versionNumberSchema,
  MIN_SUPPORTED_VERSION: versionNumberSchema,
  APP_STORE_URL: z.url().optional(),
  PLAY_STORE_URL: z.url().optional(),
});

const appleSchema = z.object({
  APPLE_APP_ID: positiveIntegerSchema,
  APPLE_ISSUER_ID: textSchema,
  APPLE_KEY_ID: textSchema,
  APPLE_PRIVATE_KEY: textSchema,
  APPLE_ROOT_CERTIFICATE: textSchema,
});

const privacySchema = z.object({ PRIVACY_OPERATOR: textSchema, PRIVACY_CONTACT_EMAIL: z.email() });
const googleSchema = z.object({ GOOGLE_CLIENT_EMAIL: z.email(), GOOGLE_PRIVATE_KEY: textSchema });

export type AppleConfig = z.infer<typeof appleSchema>;
export type GoogleConfig = z.infer<typeof googleSchema>;
export type Config = z.infer<typeof serverSchema> & {
  apple: AppleConfig | null;
  google: GoogleConfig | null;
  privacy: z.infer<typeof privacySchema> | null;
};

type Variables = Record<string, string | undefined>;

function parseVariables<Schema extends z.ZodObject>(schema: Schema, variables: Variables): z.infer<Schema> {
  const result = schema.safeParse(variables);
  if (!result.success) throw new Error(`Invalid environment variables:\n${z.prettifyError(result.error)}`);
  return result.data;
}

/** Returns null when none of the variables of `schema` is set. A partly set group is an error. */
function parseOptionalGroup<Schema extends z.ZodObject>(
  schema: Schema,
  variables: Variables,
): z.infer<Schema> | null {
  return Object.keys(schema.shape).some((name) => variables[name]) ? parseVariables(schema, variables) : null;
}

export function parseConfig(variables: Variables): Config {
  return {
    ...parseVariables(serverSchema, variables),
    apple: parseOptionalGroup(appleSchema, variables),
    google: parseOptionalGroup(googleSchema, variables),
    privacy: parseOptionalGroup(privacySchema, variables),
  };
}
