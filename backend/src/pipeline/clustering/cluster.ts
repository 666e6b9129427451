import { type Article, splitSearchWords } from '@elsesaid/domain';

export type ClusterArticle = Pick<Article, 'id' | 'outletId' | 'title' | 'description' | 'url' | 'publishedAt'>;

/** What matching needs to know about one story. Its size does not grow with the story. */
export interface Cluster {
  /** The story's id, which is the id of the article that started it. */
  id: string;
  articleCount: number;
  firstPublishedAt: number;
  lastPublishedAt: number;
  /** A story that an editor changed is never merged into another automatically. */
  isEdited: boolean;
  terms: string[];
  /** Parallel to `terms`. */
  termCounts: number[];
}

/** A stored cluster of another version is rebuilt; increase it whenever `Cluster` or its terms change. */
export const CLUSTER_VERSION = 1;
const MAX_TERM_COUNT = 60;

export function createCluster({ id, title, description, publishedAt }: ClusterArticle): Cluster {
  const words = splitSearchWords(`${title} ${description ?? ''}`).filter((word) => word.length > 3);
  const terms = [...new Set(words.map((word) => word.slice(0, 5)))];
  return {
    id,
    articleCount: 1,
    firstPublishedAt: publishedAt,
    lastPublishedAt: publishedAt,
    isEdited: false,
    terms,
    termCounts: terms.map(() => 1),
  };
}

export function mergeClusters(target: Cluster, source: Cluster): Cluster {
  const counts = new Map(target.terms.map((term, index) => [term, target.termCounts[index]!]));
  source.terms.forEach((term, index) => counts.set(term, (counts.get(term) ?? 0) + source.termCounts[index]!));
  const entries = [...counts].sort((a, b) => b[1] - a[1]).slice(0, MAX_TERM_COUNT);
  return {
    id: target.id,
    articleCount: target.articleCount + source.articleCount,
    firstPublishedAt: Math.min(target.firstPublishedAt, source.firstPublishedAt),
    lastPublishedAt: Math.max(target.lastPublishedAt, source.lastPublishedAt),
    isEdited: target.isEdited || source.isEdited,
    terms: entries.map(([term]) => term),
    termCounts: entries.map(([, count]) => count),
  };
}

/** Builds the cluster of a story whose articles are already decided. */
export function buildCluster(id: string, articles: ClusterArticle[], isEdited: boolean): Cluster {
  return { ...articles.map(createCluster).reduce(mergeClusters), id, isEdited };
}

type PublicationPeriod = Pick<Cluster, 'firstPublishedAt' | 'lastPublishedAt'>;

export function computeJointSpanMs(left: PublicationPeriod, right: PublicationPeriod): number {
  return (
    Math.max(left.lastPublishedAt, right.lastPublishedAt) - Math.min(left.firstPublishedAt, right.firstPublishedAt)
  );
}
