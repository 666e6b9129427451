import { DAY_MS, MIN_ANALYSIS_SOURCE_COUNT, type Story } from '@elsesaid/domain';
import { type Firestore, Timestamp } from 'firebase-admin/firestore';
import type { ServerServices } from '../../serverServices';
import type { TaskPayload } from '../../tasks';
import { getStories } from '../collections';
import { getCollection } from '../getCollection';
import { PUSH_PAGE_SIZE, type PushServices, sendPushToUsers } from './sendPushToUsers';

const MAX_ALERT_STORY_AGE_MS = DAY_MS;
const STORY_ALERT_RETENTION_MS = 30 * DAY_MS;
/** The most values that a Firestore `in` filter takes. */
const MAX_IN_FILTER_SIZE = 30;

type AlertServices = PushServices & Pick<ServerServices, 'taskQueue'>;

/** A document exists for each story whose first page of followers has been alerted. */
const getStoryAlerts = (firestore: Firestore) => getCollection<{ expiresAt: Timestamp }>(firestore, 'storyAlerts');

/** True if followers were alerted about `storyId`, or about a story that has been merged into it. */
async function wasStoryAlerted(firestore: Firestore, storyId: string): Promise<boolean> {
  if ((await getStoryAlerts(firestore).doc(storyId).get()).exists) return true;
  const mergedStories = await getStories(firestore).where('mergedIntoId', '==', storyId).select().get();
  const results = await Promise.all(mergedStories.docs.map(({ id }) => wasStoryAlerted(firestore, id)));
  return results.includes(true);
}

function isAlertDue(story: Story, now: number): boolean {
  return (
    story.isListed && story.sourceCount >= MIN_ANALYSIS_SOURCE_COUNT && now - story.updatedAt < MAX_ALERT_STORY_AGE_MS
  );
}

async function alertFollowerPage(services: AlertServices, story: Story, afterUserId: string | null): Promise<void> {
  const follows = await services.firestore
    .collectionGroup('follows')
    .where('topicId', 'in', story.topicIds.slice(0, MAX_IN_FILTER_SIZE))
    .orderBy('userId')
    .startAfter(afterUserId ?? '')
    .limit(PUSH_PAGE_SIZE)
    .get();
  const userIds = follows.docs.map((follow): string => follow.get('userId'));

  // The next page is enqueued first, so that a failing page delays no other.
  const lastUserId = userIds[PUSH_PAGE_SIZE - 1];
  if (lastUserId) {
    await services.taskQueue.enqueue(
      'sendStoryAlerts',
      { storyId: story.id, afterUserId: lastUserId },
      { deduplicationKey: `sendStoryAlerts/${story.id}/${lastUserId}` },
    );
  }
  const message = {
    id: `story-${story.id}`,
    title: `${story.sourceCount} sources on a topic you follow`,
    body: story.headline,
    url: `elsesaid://story/${story.id}`,
  };
  await sendPushToUsers(services, userIds, message, { countsTowardLimit: true });
}

/** Alerts one page of the users who follow a topic of the story; a null `afterUserId` means the first page. */
export async function sendStoryAlerts(
  services: AlertServices,
  { storyId, afterUserId }: TaskPayload<'sendStoryAlerts'>,
): Promise<void> {
  const { firestore, getCurrentTime } = services;
  const story = (await getStories(firestore).doc(storyId).get()).data();
  if (!story || story.status === 'hidden' || story.topicIds.length === 0) return;
  // Later pages continue after a merge, because the surviving story sends no alert of its own.
  if (afterUserId !== null) return alertFollowerPage(services, story, afterUserId);

  if (!isAlertDue(story, getCurrentTime()) || (await wasStoryAlerted(firestore, storyId))) return;
  await alertFollowerPage(services, story, null);
  await getStoryAlerts(firestore)
    .doc(storyId)
    .set({ expiresAt: Timestamp.fromMillis(getCurrentTime() + STORY_ALERT_RETENTION_MS) });
}
