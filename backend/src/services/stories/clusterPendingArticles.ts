import type { Article } from '@elsesaid/domain';
import type { Firestore, QueryDocumentSnapshot } from 'firebase-admin/firestore';
import { Clusterer } from '../../pipeline/clustering/clusterer';
import type { Merge } from '../../pipeline/clustering/merge';
import { getArticles } from '../collections';
import { readTopicMatcher } from '../topics/readTopicMatcher';
import type { IndexEntry } from './clusterIndex/indexStorage';
import { readIndexClusters, readIndexHead } from './clusterIndex/readIndex';
import { commitStoryChanges, retryOnConflict, type StoryServices } from './commitStoryChanges';
import { drainOutbox } from './drainOutbox';
import { deriveRecordChanges } from './deriveRecordChanges';

/** Keeps one commit well under Firestore's 10 MiB. */
const BATCH_ARTICLE_COUNT = 200;

async function readPendingArticles(firestore: Firestore): Promise<QueryDocumentSnapshot<Article, Article>[]> {
  const query = getArticles(firestore).where('isPending', '==', true).orderBy('publishedAt').limit(BATCH_ARTICLE_COUNT);
  return (await query.get()).docs;
}

async function prepareChanges(
  firestore: Firestore,
  clusterer: Clusterer,
  snapshots: QueryDocumentSnapshot<Article, Article>[],
) {
  const articles = snapshots.map((snapshot) => snapshot.data());
  const merges: Merge[] = [];
  const indexEntries: IndexEntry[] = [];
  for (const article of articles.filter(({ storyId }) => storyId === null)) {
    const placement = clusterer.addArticle(article);
    merges.push(...placement.merges);
    const removedIds = placement.merges.map(({ sourceId }) => sourceId).filter((id) => id !== article.id);
    indexEntries.push(...removedIds.map((id): IndexEntry => [id, null]), [placement.cluster.id, placement.cluster]);
  }
  const { records, storyIdsByArticleId } = await deriveRecordChanges(firestore, articles, merges);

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

async function runClustering(services: StoryServices): Promise<void> {
  const { firestore } = services;
  const initialHead = await drainOutbox(services, await readIndexHead(services));
  let snapshots = await readPendingArticles(firestore);
  if (snapshots.length === 0) return;

  const index = await readIndexClusters(services, initialHead);
  const clusterer = new Clusterer(index.clusters);
  const matchTopics = await readTopicMatcher(services);
  let { head } = index;
  while (snapshots.length > 0) {
    const changes = await prepareChanges(firestore, clusterer, snapshots);
    head = await drainOutbox(services, await commitStoryChanges(services, { ...changes, head, matchTopics }));
    snapshots = await readPendingArticles(firestore);
  }
}

/** Places every pending article in a story. Safe to repeat, to overlap and to interrupt at any point. */
export function clusterPendingArticles(services: StoryServices): Promise<void> {
  return retryOnConflict(() => runClustering(services));
}
