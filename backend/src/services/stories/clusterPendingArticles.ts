import type { Article } from '@elsesaid/domain';
import { type Firestore, GrpcStatus, type QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { hasErrorCode } from '../../errors';
import { Clusterer } from '../../pipeline/clustering/clusterer';
import type { Merge } from '../../pipeline/clustering/merge';
import { getArticles } from '../collections';
import { readTopicMatcher } from '../topics/readTopicMatcher';
import type { IndexEntry } from './clusterIndex/indexStorage';
import { readIndexClusters, readIndexHead } from './clusterIndex/readIndex';
import { rebuildIndex } from './clusterIndex/rebuildIndex';
import { commitStoryChanges, retryOnConflict, type StoryServices } from './commitStoryChanges';
import { deriveRecordChanges } from './deriveRecordChanges';
import { drainOutbox } from './drainOutbox';
import { markDuplicateStories } from './markDuplicateStories';

const MAX_BATCH_SIZE = 200;

type ArticleSnapshot = QueryDocumentSnapshot<Article, Article>;

async function readPendingArticles(firestore: Firestore, batchSize: number): Promise<ArticleSnapshot[]> {
  const query = getArticles(firestore).where('isPending', '==', true).orderBy('publishedAt').limit(batchSize);
  return (await query.get()).docs;
}

/** Returns null when the index names a story that is no longer stored. */
async function prepareChanges(firestore: Firestore, clusterer: Clusterer, snapshots: ArticleSnapshot[]) {
  const articles = snapshots.map((snapshot) => snapshot.data());
  const merges: Merge[] = [];
  const indexEntries: IndexEntry[] = [];
  for (const article of articles.filter(({ storyId }) => storyId === null)) {
    const placement = clusterer.addArticle(article);
    merges.push(...placement.merges);
    const removedIds = placement.merges.map(({ sourceId }) => sourceId).filter((id) => id !== article.id);
    indexEntries.push(...removedIds.map((id): IndexEntry => [id, null]), [placement.cluster.id, placement.cluster]);
  }
  const recordChanges = await deriveRecordChanges(firestore, articles, merges);
  if (!recordChanges) return null;
  const { storyIdsByArticleId } = recordChanges;
  const grownClusters = [...new Map(indexEntries).values()]
    .filter((cluster) => cluster !== null)
    .filter(({ articleCount }) => articleCount > 1);
  const duplicateIds = new Map(grownClusters.map((cluster) => [cluster.id, clusterer.findDuplicateIds(cluster)]));
  const records = await markDuplicateStories(firestore, recordChanges.records, duplicateIds);

  const batch = firestore.batch();
  for (const snapshot of snapshots) {
    const storyId = storyIdsByArticleId.get(snapshot.id) ?? snapshot.data().storyId;
    // The precondition fails the commit when the title was edited again after it was read.
    batch.update(snapshot.ref, { storyId, isPending: false }, { lastUpdateTime: snapshot.updateTime });
    storyIdsByArticleId.delete(snapshot.id);
  }
  for (const [articleId, storyId] of storyIdsByArticleId) {
    if (storyId !== articleId) batch.update(getArticles(firestore).doc(articleId), { storyId });
  }
  return { batch, indexEntries, storyChanges: records.map((record) => ({ record })) };
}

async function runClustering(services: StoryServices, batchSize: number): Promise<void> {
  const { firestore } = services;
  const initialHead = await drainOutbox(services, await readIndexHead(services));
  let snapshots = await readPendingArticles(firestore, batchSize);
  if (snapshots.length === 0) return;

  const index = await readIndexClusters(services, initialHead);
  const clusterer = new Clusterer(index.clusters);
  const matchTopics = await readTopicMatcher(services);
  let { head } = index;
  while (snapshots.length > 0) {
    const changes = await prepareChanges(firestore, clusterer, snapshots);
    if (!changes) {
      await rebuildIndex(services, head);
      return runClustering(services, batchSize);
    }
    head = await drainOutbox(services, await commitStoryChanges(services, { ...changes, head, matchTopics }));
    snapshots = await readPendingArticles(firestore, batchSize);
  }
}

/** Firestore refuses a commit over 10 MiB as an invalid argument, and would refuse the same batch on every retry. */
async function runWithBatchReduction(services: StoryServices, batchSize: number): Promise<void> {
  try {
    await retryOnConflict(() => runClustering(services, batchSize));
  } catch (error) {
    if (!hasErrorCode(error, GrpcStatus.INVALID_ARGUMENT) || batchSize === 1) throw error;
    await runWithBatchReduction(services, Math.ceil(batchSize / 2));
  }
}

/** Places every pending article in a story. Safe to repeat, to overlap and to interrupt at any point. */
export function clusterPendingArticles(services: StoryServices): Promise<void> {
  return runWithBatchReduction(services, MAX_BATCH_SIZE);
}
