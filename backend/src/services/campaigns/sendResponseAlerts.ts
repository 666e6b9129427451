import { RESPONSE_OUTCOME_LABELS } from '@elsesaid/domain';
import type { ServerServices } from '../../serverServices';
import type { TaskPayload } from '../../tasks';
import { PUSH_PAGE_SIZE, type PushServices, sendPushToUsers } from '../alerts/sendPushToUsers';
import { getResponses } from './campaignCollections';

/** Alerts one page of the campaign's participants; a null `afterUserId` means the first page. */
export async function sendResponseAlerts(
  services: PushServices & Pick<ServerServices, 'taskQueue'>,
  { responseId, afterUserId }: TaskPayload<'sendResponseAlerts'>,
): Promise<void> {
  const response = (await getResponses(services.firestore).doc(responseId).get()).data();
  if (!response) return;

  const { docs } = await services.firestore
    .collectionGroup('activities')
    .where('campaignId', '==', response.campaignId)
    .where('state', '==', 'sent')
    .orderBy('userId')
    .startAfter(afterUserId ?? '')
    .limit(PUSH_PAGE_SIZE)
    .select('userId')
    .get();
  const userIds = docs.map((snapshot): string => snapshot.get('userId'));

  // The next page is enqueued first, so that a failing page delays no other.
  const lastUserId = userIds[PUSH_PAGE_SIZE - 1];
  if (lastUserId) {
    const deduplicationKey = `sendResponseAlerts/${responseId}/${lastUserId}`;
    await services.taskQueue.enqueue(
      'sendResponseAlerts',
      { responseId, afterUserId: lastUserId },
      { deduplicationKey },
    );
  }
  await sendPushToUsers(services, userIds, {
    id: `response-${responseId}`,
    title: `${response.from} responded`,
    body: `${RESPONSE_OUTCOME_LABELS[response.outcome]}: ${response.campaignTitle}`,
    url: `elsesaid://campaign/${response.campaignId}`,
  });
}
