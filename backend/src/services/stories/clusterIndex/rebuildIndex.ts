import type { Firestore } from 'firebase-admin/firestore';
import { buildCluster, CLUSTER_VERSION, type ClusterArticle } from '../../../pipeline/clustering/cluster';
import { CLUSTER_RETENTION_MS } from '../../../pipeline/clustering/clusterer';
import type { ServerServices } from '../../../serverServices';
import { getArticles } from '../../collections';
import { getStoryRecords, type StoredStoryRecord } from '../storyRecords';
import {
  getHeadReference,
  type IndexEntry,
  type IndexHead,
  storeFullSegments,
  type VersionedHead,
} from './indexStorage';

async function readClusteredArticles(firestore: Firestore, startTime: number) {
  const { docs } = await getArticles(firestore)
    .where('publishedAt', '>=', startTime)
    .select('id', 'storyId', 'title', 'description', 'url', 'publishedAt')
    .get();
  return docs.map((snapshot) => snapshot.data() as ClusterArticle & { storyId: string | null });
}

async function readMemberships(firestore: Firestore, startTime: number) {
  const { docs } = await getStoryRecords(firestore)
    .where('updatedAt', '>=', startTime)
    .select('id', 'articleIds', 'isEdited')
    .get();
  return docs.map((snapshot) => snapshot.data() as Pick<StoredStoryRecord, 'id' | 'articleIds' | 'isEdited'>);
}

async function deriveEntries(firestore: Firestore, startTime: number): Promise<IndexEntry[]> {
  const articles = await readClusteredArticles(firestore, startTime);
  const memberships = await readMemberships(firestore, startTime);

  const recordedArticleIds = new Set(memberships.flatMap(({ articleIds }) => articleIds));
  const singleArticleStories = articles
    .filter(({ id, storyId }) => storyId === id && !recordedArticleIds.has(id))
    .map(({ id }) => ({ id, articleIds: [id], isEdited: false }));

  const articlesById = new Map(articles.map((article) => [article.id, article]));
  return [...memberships, ...singleArticleStories].flatMap(({ id, articleIds, isEdited }): IndexEntry[] => {
    const members = articleIds.flatMap((articleId) => articlesById.get(articleId) ?? []);
    // A story with an article before `startTime` has expired, and a merged one has no articles.
    return members.length > 0 && members.length === articleIds.length
      ? [[id, buildCluster(id, members, isEdited)]]
      : [];
  });
}

/** Derives the index from the stored articles and stories, without changing any story. */
export async function rebuildIndex(
  services: Pick<ServerServices, 'firestore' | 'getCurrentTime'>,
  previousHead: VersionedHead | null,
): Promise<VersionedHead> {
  const entries = await deriveEntries(services.firestore, services.getCurrentTime() - CLUSTER_RETENTION_MS);
  const head: IndexHead = {
    clusterVersion: CLUSTER_VERSION,
    revision: (previousHead?.revision ?? 0) + 1,
    outbox: previousHead?.outbox ?? [],
    ...(await storeFullSegments(services, entries)),
  };
  const reference = getHeadReference(services.firestore);
  const { writeTime } = await (previousHead
    ? reference.update({ ...head }, { lastUpdateTime: previousHead.updateTime })
    : reference.create(head));
  return { ...head, updateTime: writeTime };
}
