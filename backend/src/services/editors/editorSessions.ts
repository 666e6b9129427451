import { type Editor, HOUR_MS, SECOND_MS } from '@elsesaid/domain';
import { z } from 'zod';
import type { Settings } from '../../config';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { getUsers } from '../collections';
import { type CodeAttempt, consumeCode } from '../signIn/consumeCode';
import { queryUserByEmail } from '../users/findOrCreateUser';
import { hasEditorRole } from './editorRole';

export const SESSION_TTL_MS = 12 * HOUR_MS;
const EXCHANGE_TIMEOUT_MS = 15 * SECOND_MS;

const exchangeResultSchema = z.object({ idToken: z.string() });

const createRoleRefusal = () => new RefusalError('permission-denied', 'The account does not have the editor role');

async function exchangeCustomToken({ identityApiUrl, webApiKey }: Settings, token: string): Promise<string> {
  const response = await fetch(`${identityApiUrl}/v1/accounts:signInWithCustomToken?key=${webApiKey}`, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ token, returnSecureToken: true }),
    signal: AbortSignal.timeout(EXCHANGE_TIMEOUT_MS),
  });
  if (!response.ok) throw new Error(`accounts:signInWithCustomToken failed: status=${response.status}`);
  return exchangeResultSchema.parse(await response.json()).idToken;
}

/** Returns a Firebase session cookie, which proves the identity of `userId` and no role. */
export async function createSessionCookie(
  { auth, settings }: Pick<ServerServices, 'auth' | 'settings'>,
  userId: string,
): Promise<string> {
  const idToken = await exchangeCustomToken(settings, await auth.createCustomToken(userId));
  return auth.createSessionCookie(idToken, { expiresIn: SESSION_TTL_MS });
}

/** Consumes an e-mailed code. Unlike the app's sign-in, it creates no account. */
export async function signInEditor(services: ServerServices, attempt: CodeAttempt) {
  await consumeCode(services, attempt);
  const [user] = (await queryUserByEmail(services.firestore, attempt.email).get()).docs;
  if (!user || !(await hasEditorRole(services.auth, user.id))) throw createRoleRefusal();
  const editor: Editor = { id: user.id, email: attempt.email };
  return { editor, sessionCookie: await createSessionCookie(services, user.id) };
}

export async function authenticateEditor(
  { auth, firestore }: Pick<ServerServices, 'auth' | 'firestore'>,
  sessionCookie: string,
): Promise<Editor> {
  const { uid } = await auth.verifySessionCookie(sessionCookie).catch(() => {
    throw new RefusalError('unauthenticated', 'The request has no valid session cookie');
  });
  const [isEditor, userSnapshot] = await Promise.all([hasEditorRole(auth, uid), getUsers(firestore).doc(uid).get()]);
  const user = userSnapshot.data();
  if (!isEditor || !user) throw createRoleRefusal();
  return { id: uid, email: user.email };
}
