import type { PushDevice, PushRegistration } from '@elsesaid/domain';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { getUsers } from '../collections';

const NO_DEVICE = { pushToken: null, pushPlatform: null };

/** Stores `device` on the account of `userId`, and removes it from any other account. */
export async function registerPushDevice(
  { firestore }: Pick<ServerServices, 'firestore'>,
  userId: string,
  device: PushDevice,
): Promise<void> {
  const users = getUsers(firestore);
  await firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(users.doc(userId));
    if (!user.exists) throw new RefusalError('unauthenticated', 'The account does not exist');
    const holders = await transaction.get(users.where('pushToken', '==', device.token));
    for (const holder of holders.docs) {
      if (holder.id !== userId) transaction.update(holder.ref, NO_DEVICE);
    }
    transaction.update(user.ref, { pushToken: device.token, pushPlatform: device.platform });
  });
}

/** Removes `token` from the account of `userId`; a different token, from a newer device, stays. */
export async function unregisterPushDevice(
  { firestore }: Pick<ServerServices, 'firestore'>,
  { userId, token }: PushRegistration,
): Promise<void> {
  await firestore.runTransaction(async (transaction) => {
    const user = await transaction.get(getUsers(firestore).doc(userId));
    if (user.data()?.pushToken === token) transaction.update(user.ref, NO_DEVICE);
  });
}
