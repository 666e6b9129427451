import { httpUrlSchema } from '@elsesaid/domain';
import { z } from 'zod';

const MIN_SECRET_LENGTH = 32;

/** Secret Manager entries that the deployed functions receive as environment variables. */
export const SECRET_NAMES = [
  'SIGN_IN_CODE_SECRET',
  'SMTP_URL',
  'APP_STORE_PRIVATE_KEY',
  'APNS_PRIVATE_KEY',
  'LANGUAGE_MODEL_API_KEY',
];

export type Environment = Record<string, string | undefined>;

/** Returns the variables that `schema` describes, or throws one error that names each missing or invalid one. */
export function parseEnvironment<Schema extends z.ZodType>(schema: Schema, environment: Environment): z.infer<Schema> {
  const result = schema.safeParse(environment);
  if (result.success) return result.data;
  const problems = result.error.issues.map((issue) => {
    const name = String(issue.path[0]);
    return environment[name] ? `${name} is invalid: ${issue.message}` : `${name} is required`;
  });
  throw new Error(problems.join('; '));
}

const settingsEnvironmentSchema = z.object({
  SIGN_IN_CODE_SECRET: z.string().min(MIN_SECRET_LENGTH),
  FUNCTIONS_URL: httpUrlSchema,
  WEB_API_KEY: z.string().min(1),
  IDENTITY_API_URL: httpUrlSchema.default('https://identitytoolkit.googleapis.com'),
  OPERATOR_NAME: z.string().min(1),
  OPERATOR_ADDRESS: z.string().min(1),
  OPERATOR_EMAIL: z.email(),
});

export function loadSettings(environment: Environment) {
  const variables = parseEnvironment(settingsEnvironmentSchema, environment);
  return {
    signInCodeSecret: variables.SIGN_IN_CODE_SECRET,
    /** The address under which each HTTP function has its name as a path, without a trailing slash. */
    functionsUrl: variables.FUNCTIONS_URL.replace(/\/$/, ''),
    webApiKey: variables.WEB_API_KEY,
    identityApiUrl: variables.IDENTITY_API_URL,
    operator: { name: variables.OPERATOR_NAME, address: variables.OPERATOR_ADDRESS, email: variables.OPERATOR_EMAIL },
  };
}
export type Settings = ReturnType<typeof loadSettings>;
