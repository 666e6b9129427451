import { verifyCodeResultSchema } from '@elsesaid/domain';
import { onAuthStateChanged, signInWithCustomToken, signOut } from 'firebase/auth';
import { getServices } from '../platform/services';
import { awaitRequest, callFunction } from './client';

export async function requestCode(email: string): Promise<void> {
  await callFunction('requestCode', { email });
}

export async function signInWithCode(email: string, code: string): Promise<void> {
  const { customToken } = verifyCodeResultSchema.parse(await callFunction('verifyCode', { email, code }));
  await awaitRequest(signInWithCustomToken(getServices().firebase.auth, customToken));
}

export function signOutOfFirebase(): Promise<void> {
  return signOut(getServices().firebase.auth);
}

export function subscribeToUserId(listener: (userId: string | null) => void): () => void {
  return onAuthStateChanged(getServices().firebase.auth, (user) => listener(user?.uid ?? null));
}
