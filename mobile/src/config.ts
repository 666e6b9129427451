import { httpUrlSchema } from '@elsesaid/domain';
import { z } from 'zod';

const environmentSchema = z.object({
  EXPO_PUBLIC_FIREBASE_API_KEY: z.string().min(1),
  EXPO_PUBLIC_FIREBASE_PROJECT_ID: z.string().min(1),
  EXPO_PUBLIC_FUNCTIONS_URL: httpUrlSchema,
});

export interface AppConfig {
  apiKey: string;
  projectId: string;
  /** Each function is served at `${functionsUrl}/<name>`. */
  functionsUrl: string;
}

export function loadConfig(): AppConfig {
  // Expo inlines a variable only where it is written out as `process.env.NAME`.
  const result = environmentSchema.safeParse({
    EXPO_PUBLIC_FIREBASE_API_KEY: process.env.EXPO_PUBLIC_FIREBASE_API_KEY,
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: process.env.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    EXPO_PUBLIC_FUNCTIONS_URL: process.env.EXPO_PUBLIC_FUNCTIONS_URL,
  });
  if (!result.success) {
    throw new Error(
      `Missing or invalid configuration: ${result.error.issues.map((issue) => issue.path[0]).join(', ')}`,
    );
  }
  return {
    apiKey: result.data.EXPO_PUBLIC_FIREBASE_API_KEY,
    projectId: result.data.EXPO_PUBLIC_FIREBASE_PROJECT_ID,
    functionsUrl: result.data.EXPO_PUBLIC_FUNCTIONS_URL.replace(/\/$/, ''),
  };
}
