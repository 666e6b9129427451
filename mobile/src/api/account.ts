import { type PushDevice, type PushRegistration, SECOND_MS, type User } from '@elsesaid/domain';
import { doc, updateDoc } from 'firebase/firestore/lite';
import { awaitRequest, callFunction, getDatabase } from './client';

const DELETION_TIMEOUT_MS = 60 * SECOND_MS;

export type UserSettings = Partial<Pick<User, 'notifyFollowed' | 'lastReviewPromptAt'>>;

export function updateUserSettings(userId: string, settings: UserSettings): Promise<void> {
  return awaitRequest(updateDoc(doc(getDatabase(), `users/${userId}`), settings));
}

export async function registerPushDevice(device: PushDevice): Promise<void> {
  await callFunction('registerPushDevice', device);
}

/** Needs no signed-in user. */
export async function unregisterPushDevice(registration: PushRegistration): Promise<void> {
  await callFunction('unregisterPushDevice', registration);
}

export async function deleteAccount(confirmation: string): Promise<void> {
  await callFunction('deleteAccount', { confirmation }, DELETION_TIMEOUT_MS);
}
