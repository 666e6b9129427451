import type { Story } from '@elsesaid/domain';
import type { WriteBatch } from 'firebase-admin/firestore';
import * as logger from 'firebase-functions/logger';
import { RefusalError } from '../../errors';
import { buildCluster } from '../../pipeline/clustering/cluster';
import type { StoryRecord } from '../../pipeline/clustering/storyRecord';
import { getArticles, getStories } from '../collections';
import { readTopicMatcher } from '../topics/readTopicMatcher';
import type { IndexEntry } from './clusterIndex/indexStorage';
import { readIndexHead } from './clusterIndex/readIndex';
import { commitStoryChanges, retryOnConflict, type StoryServices } from './commitStoryChanges';
import { drainOutbox } from './drainOutbox';
import { readDocuments } from './readDocuments';
import { getStoryRecords } from './storyRecords';
import type { StoryChange } from './writeStoryDocuments';

/** Refuses an unknown or merged story. */
export async function readEditableStory(
  { firestore }: StoryServices,
  storyId: string,
): Promise<{ story: Story; record: StoryRecord }> {
  const story = (await getStories(firestore).doc(storyId).get()).data();
  const record = (await getStoryRecords(firestore).doc(storyId).get()).data();
  if (!story || !record) throw new RefusalError('not-found', 'This story does not exist.');
  if (record.mergedIntoId !== null)
    throw new RefusalError('failed-precondition', 'This story was merged into another. Reload the page.');
  return { story, record };
}

async function deriveIndexEntry({ firestore }: StoryServices, record: StoryRecord): Promise<IndexEntry> {
  const articles = await readDocuments(getArticles(firestore), record.articleIds);
  // A merged story has no articles.
  return [record.id, articles.length === 0 ? null : buildCluster(record.id, articles, record.isEdited)];
}

/**
 * Commits the changes that `prepareChanges` returns under the same precondition as a clustering run, so that neither
 * overwrites the other. `prepareChanges` runs again after a conflict.
 */
export async function runStoryEdit(
  services: StoryServices,
  prepareChanges: (batch: WriteBatch) => Promise<StoryChange[]>,
): Promise<void> {
  const matchTopics = await readTopicMatcher(services);
  const committedHead = await retryOnConflict(async () => {
    const head = await readIndexHead(services);
    const batch = services.firestore.batch();
    const changes = await prepareChanges(batch);
    if (changes.length === 0) return head;
    const storyChanges = changes.map((change) => ({ ...change, record: { ...change.record, isEdited: true } }));
    const indexEntries = await Promise.all(storyChanges.map(({ record }) => deriveIndexEntry(services, record)));
    return commitStoryChanges(services, { head, batch, storyChanges, indexEntries, matchTopics });
  });
  // The edit is stored, and the next clustering run drains whatever remains in the outbox.
  await drainOutbox(services, committedHead).catch((error: unknown) =>
    logger.warn('Outbox not emptied after a story edit', error),
  );
}
