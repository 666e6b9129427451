import { type Activity, type ActivityInput, activitySchema, recordActivityResultSchema } from '@elsesaid/domain';
import { collection, documentId, limit, orderBy, query, startAfter } from 'firebase/firestore/lite';
import { callFunction, getDatabase, readDocuments } from './client';

const ACTIVITY_PAGE_SIZE = 100;

/** Reads every activity of the user, who has at most one per campaign. */
export async function fetchActivities(userId: string, afterId?: string): Promise<Activity[]> {
  const pageQuery = query(
    collection(getDatabase(), `users/${userId}/activities`),
    orderBy(documentId()),
    ...(afterId ? [startAfter(afterId)] : []),
    limit(ACTIVITY_PAGE_SIZE),
  );
  const activities = await readDocuments(pageQuery, activitySchema);
  const lastActivity = activities[ACTIVITY_PAGE_SIZE - 1];
  return lastActivity ? [...activities, ...(await fetchActivities(userId, lastActivity.id))] : activities;
}

/** Resolves to the stored activity, which is the earlier one if that was already sent. */
export async function recordActivity(input: ActivityInput): Promise<Activity> {
  return recordActivityResultSchema.parse(await callFunction('recordActivity', input)).activity;
}
