import { FirebaseError } from 'firebase/app';
import { FunctionsError } from 'firebase/functions';
import { awaitRequest } from './client';

it.each([
  { error: new FunctionsError('internal', 'internal [0]'), expected: { kind: 'offline' } },
  { error: new FirebaseError('unknown', 'Request failed'), expected: { kind: 'offline' } },
  { error: new FirebaseError('auth/network-request-failed', 'Failed'), expected: { kind: 'offline' } },
  { error: new FunctionsError('internal', 'INTERNAL [500]'), expected: { kind: 'server' } },
  { error: new FirebaseError('permission-denied', 'Denied'), expected: { kind: 'refused', code: 'permission-denied' } },
  {
    error: new FunctionsError('resource-exhausted', 'Wait [429]', { retryAfterMs: 5 }),
    expected: { kind: 'refused', code: 'resource-exhausted', message: 'Wait', details: { retryAfterMs: 5 } },
  },
])('converts $error.code to $expected.kind', async ({ error, expected }) => {
  await expect(awaitRequest(Promise.reject(error))).rejects.toMatchObject(expected);
});

it('rejects as offline when no response arrives within timeoutMs', async () => {
  await expect(awaitRequest(new Promise(() => {}), 1)).rejects.toMatchObject({ kind: 'offline' });
});
