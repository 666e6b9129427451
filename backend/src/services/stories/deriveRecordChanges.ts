import type { Article } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import { createMergeResolver, type Merge } from '../../pipeline/clustering/merge';
import {
  createStoryRecord,
  mergeStoryRecords,
  refreshReport,
  type StoryRecord,
} from '../../pipeline/clustering/storyRecord';
import { getArticles } from '../collections';
import { followMerges } from './followMerges';
import { readDocuments } from './readDocuments';
import { getStoryRecords } from './storyRecords';

interface RecordChanges {
  /** The records to store. */
  records: StoryRecord[];
  /** The story of each article that was new or alone in a story. */
  storyIdsByArticleId: Map<string, string>;
}

async function readRetitledRecords(firestore: Firestore, articles: Article[]): Promise<StoryRecord[]> {
  const records = await Promise.all(
    articles.flatMap(({ storyId }) => (storyId ? followMerges(getStoryRecords(firestore), storyId) : [])),
  );
  return records.filter((record) => record !== null);
}

/**
 * Returns the records that result from `merges` and from the edited titles among `pendingArticles`, or null when a merge
 * names a story that is no longer stored.
 */
export async function deriveRecordChanges(
  firestore: Firestore,
  pendingArticles: Article[],
  merges: Merge[],
): Promise<RecordChanges | null> {
  const newArticles = pendingArticles.filter(({ storyId }) => storyId === null);
  const retitledArticles = pendingArticles.filter(({ storyId }) => storyId !== null);

  const storedStoryIds = new Set(merges.flatMap(({ sourceId, targetId }) => [sourceId, targetId]));
  for (const { id } of newArticles) storedStoryIds.delete(id);
  const storedRecords = await readDocuments(getStoryRecords(firestore), [...storedStoryIds]);
  const singleArticleIds = [...storedStoryIds].filter((storyId) => !storedRecords.some(({ id }) => id === storyId));
  const singleArticles = [...newArticles, ...(await readDocuments(getArticles(firestore), singleArticleIds))];

  const recordsById = new Map<string, StoryRecord>();
  for (const record of [...storedRecords, ...(await readRetitledRecords(firestore, retitledArticles))]) {
    recordsById.set(record.id, retitledArticles.reduce(refreshReport, record));
  }
  for (const article of singleArticles) recordsById.set(article.id, createStoryRecord(article));
  if ([...storedStoryIds].some((storyId) => !recordsById.has(storyId))) return null;
  for (const { sourceId, targetId } of merges) {
    const { target, source } = mergeStoryRecords(recordsById.get(targetId)!, recordsById.get(sourceId)!);
    recordsById.set(targetId, target).set(sourceId, source);
  }

  const resolveStoryId = createMergeResolver(merges);
  const storyIdsByArticleId = new Map(singleArticles.map(({ id }) => [id, resolveStoryId(id)]));
  // No stored document refers to a story that had one article and has not grown, so it needs no record.
  const records = [...recordsById.values()].filter(
    ({ id, articleIds }) => articleIds.length > 1 || !storyIdsByArticleId.has(id),
  );
  return { records, storyIdsByArticleId };
}
