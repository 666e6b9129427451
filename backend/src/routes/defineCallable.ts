import { type CallableOptions, type CallableRequest, HttpsError, onCall } from 'firebase-functions/https';
import type { z } from 'zod';
import { RefusalError } from '../errors';
import { parseInput } from './parseInput';

export function definePublicCallable<Schema extends z.ZodType, Result>(
  inputSchema: Schema,
  handleCall: (input: z.output<Schema>, request: CallableRequest) => Promise<Result>,
  options: CallableOptions = {},
) {
  return onCall(options, async (request) => {
    try {
      return await handleCall(parseInput(inputSchema, request.data), request);
    } catch (error) {
      throw error instanceof RefusalError ? new HttpsError(error.code, error.message, error.details) : error;
    }
  });
}

/** A deleted user's unexpired token passes here, so a handler that writes must read the user's document. */
export function defineUserCallable<Schema extends z.ZodType, Result>(
  inputSchema: Schema,
  handleCall: (input: z.output<Schema>, userId: string) => Promise<Result>,
  options: CallableOptions = {},
) {
  return definePublicCallable(
    inputSchema,
    (input, request) => {
      if (!request.auth) throw new RefusalError('unauthenticated', 'The call has no ID token');
      return handleCall(input, request.auth.uid);
    },
    options,
  );
}
