import { getRequestListener } from '@hono/node-server';
import type { Auth, DecodedIdToken } from 'firebase-admin/auth';
import { type HttpsOptions, onRequest } from 'firebase-functions/https';
import * as logger from 'firebase-functions/logger';
import { type Context, Hono } from 'hono';
import { bodyLimit } from 'hono/body-limit';
import { HTTPException } from 'hono/http-exception';
import type { ContentfulStatusCode } from 'hono/utils/http-status';
import { type RefusalCode, RefusalError } from '../errors';

const MAX_REQUEST_BYTES = 128 * 1024;

export const STATUS_BY_REFUSAL_CODE: Record<RefusalCode, ContentfulStatusCode> = {
  'invalid-argument': 400,
  unauthenticated: 401,
  'permission-denied': 403,
  'not-found': 404,
  'already-exists': 409,
  aborted: 409,
  'failed-precondition': 422,
  'resource-exhausted': 429,
  unavailable: 503,
};

/** A Hono app that limits the request size and answers a refusal with `{ code, message, details }`. */
export function createHttpApp(): Hono {
  const app = new Hono();
  app.use(bodyLimit({ maxSize: MAX_REQUEST_BYTES }));
  app.onError((error, context) => {
    if (error instanceof HTTPException) return error.getResponse();
    if (error instanceof RefusalError) {
      const { code, message, details } = error;
      return context.json({ code, message, details }, STATUS_BY_REFUSAL_CODE[code]);
    }
    logger.error(`Request failed: route=${context.req.routePath}`, error);
    return context.json({ code: 'internal', message: 'Internal server error' }, 500);
  });
  return app;
}

export function defineHttpFunction(app: Hono, options: HttpsOptions = {}) {
  return onRequest(options, getRequestListener(app.fetch, { overrideGlobalObjects: false }));
}

/** Verifies the request's bearer token. A deleted user's unexpired token passes. */
export async function authenticateRequest(auth: Auth, context: Context): Promise<DecodedIdToken> {
  const idToken = context.req.header('Authorization')?.replace(/^Bearer /, '') ?? '';
  try {
    return await auth.verifyIdToken(idToken);
  } catch {
    throw new RefusalError('unauthenticated', 'The Authorization header holds no valid ID token');
  }
}
