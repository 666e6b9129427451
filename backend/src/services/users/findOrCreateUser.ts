import type { User } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { hasErrorCode } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { getUsers } from '../collections';

// Only the server writes `User.email`. The Auth user's e-mail is never consulted, because a client can change it.
export const queryUserByEmail = (firestore: Firestore, email: string) =>
  getUsers(firestore).where('email', '==', email).limit(1);

/** Returns the user of a normalised address, creating the document and the Auth user where absent. */
export async function findOrCreateUser(
  { firestore, auth, getCurrentTime }: Pick<ServerServices, 'firestore' | 'auth' | 'getCurrentTime'>,
  email: string,
): Promise<User> {
  const user = await firestore.runTransaction(async (transaction) => {
    const [existingUser] = (await transaction.get(queryUserByEmail(firestore, email))).docs;
    if (existingUser) return existingUser.data();

    const reference = getUsers(firestore).doc();
    const newUser: User = {
      id: reference.id,
      email,
      createdAt: getCurrentTime(),
      tier: 'free',
      proExpiresAt: null,
      proWillRenew: false,
      purchaseAccountToken: randomUUID(),
      pushToken: null,
      pushPlatform: null,
      notifyFollowed: false,
      lastReviewPromptAt: null,
    };
    transaction.create(reference, newUser);
    return newUser;
  });

  try {
    await auth.createUser({ uid: user.id });
  } catch (error) {
    if (!hasErrorCode(error, 'auth/uid-already-exists')) throw error;
  }
  return user;
}
