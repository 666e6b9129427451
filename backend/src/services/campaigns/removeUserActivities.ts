import { FieldValue } from 'firebase-admin/firestore';
import type { ServerServices } from '../../serverServices';
import { getActivities, getCampaigns } from './campaignCollections';

/**
 * Deletes each activity and its share of `participantCount` in one transaction, so a rerun counts nothing twice.
 * The caller deletes `users/{userId}` first, which stops `recordActivity` from adding another.
 */
export async function removeUserActivities(
  { firestore }: Pick<ServerServices, 'firestore'>,
  userId: string,
): Promise<void> {
  const { docs } = await getActivities(firestore, userId).select().get();
  for (const { id: campaignId } of docs) {
    const reference = getActivities(firestore, userId).doc(campaignId);
    await firestore.runTransaction(async (transaction) => {
      const activity = (await transaction.get(reference)).data();
      transaction.delete(reference);
      if (activity?.state !== 'sent') return;
      transaction.update(getCampaigns(firestore).doc(campaignId), { participantCount: FieldValue.increment(-1) });
    });
  }
}
