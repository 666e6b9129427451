import { SECOND_MS } from '@elsesaid/domain';
import { FirebaseError } from 'firebase/app';
import { doc, type Firestore, getDoc, getDocs, type Query } from 'firebase/firestore/lite';
import { httpsCallableFromURL } from 'firebase/functions';
import type { z } from 'zod';
import { getServices } from '../platform/services';
import { ApiError, convertFirebaseError } from './apiError';

const REQUEST_TIMEOUT_MS = 15 * SECOND_MS;

const CODE_BY_HTTP_STATUS: Record<number, string> = {
  400: 'invalid-argument',
  401: 'unauthenticated',
  402: 'payment-required',
  403: 'permission-denied',
  404: 'not-found',
  429: 'resource-exhausted',
};

/** Bounds `request` by a timeout and converts Firebase's errors to `ApiError`. A timed-out write may still apply. */
export async function awaitRequest<Result>(request: Promise<Result>, timeoutMs = REQUEST_TIMEOUT_MS): Promise<Result> {
  let timer: ReturnType<typeof setTimeout> | undefined;
  const timeout = new Promise<never>((_resolve, reject) => {
    timer = setTimeout(() => reject(new ApiError('offline', `No response within timeoutMs=${timeoutMs}`)), timeoutMs);
  });
  try {
    return await Promise.race([request, timeout]);
  } catch (error) {
    throw error instanceof FirebaseError ? convertFirebaseError(error) : error;
  } finally {
    clearTimeout(timer);
  }
}

export function getDatabase(): Firestore {
  return getServices().firebase.firestore;
}

/** Resolves to null when no document exists at `path`. */
export async function readDocument<Value>(path: string, schema: z.ZodType<Value>): Promise<Value | null> {
  const snapshot = await awaitRequest(getDoc(doc(getDatabase(), path)));
  return snapshot.exists() ? schema.parse(snapshot.data()) : null;
}

export async function readDocuments<Value>(query: Query, schema: z.ZodType<Value>): Promise<Value[]> {
  const snapshot = await awaitRequest(getDocs(query));
  return snapshot.docs.map((document) => schema.parse(document.data()));
}

export async function callFunction(name: string, input: unknown, timeoutMs?: number): Promise<unknown> {
  const { functions, functionsUrl } = getServices().firebase;
  const result = await awaitRequest(httpsCallableFromURL(functions, `${functionsUrl}/${name}`)(input), timeoutMs);
  return result.data;
}

async function sendAuthenticatedGet(path: string): Promise<unknown> {
  const { auth, functionsUrl } = getServices().firebase;
  await auth.authStateReady();
  if (!auth.currentUser) throw new ApiError('unauthenticated', 'No user is signed in');
  const headers = { Authorization: `Bearer ${await auth.currentUser.getIdToken()}` };
  const response = await fetch(`${functionsUrl}/api${path}`, { headers }).catch((error: Error) => {
    throw new ApiError('offline', error.message);
  });
  if (response.ok) return response.json();
  throw new ApiError(CODE_BY_HTTP_STATUS[response.status] ?? 'internal', `GET failed: status=${response.status}`);
}

/** Reads `path` from the `api` function as the signed-in user. */
export async function fetchFromApi<Value>(path: string, schema: z.ZodType<Value>): Promise<Value> {
  return schema.parse(await awaitRequest(sendAuthenticatedGet(path)));
}
