import { HOUR_MS, STORY_SPAN_MS } from '@elsesaid/domain';
import { type Cluster, type ClusterArticle, createCluster, mergeClusters } from './cluster';
import { findBestMatch } from './findBestMatch';
import { InvertedIndex } from './invertedIndex';
import type { Merge } from './merge';

/** A cluster outlasts the story span, because an article can arrive hours after its publication. */
export const CLUSTER_RETENTION_MS = STORY_SPAN_MS + 12 * HOUR_MS;
/** A story is compared with the others again each time that it has grown by this factor. */
const RECHECK_GROWTH_FACTOR = 1.1;
/** Two stories this similar nearly always cover one event, most often on consecutive days. */
const MIN_DUPLICATE_SIMILARITY = 0.56;
const DUPLICATE_CANDIDATE_COUNT = 3;

interface Placement {
  /** In the order in which they apply; empty when the article starts a story. */
  merges: Merge[];
  /** The cluster that holds the article afterwards. */
  cluster: Cluster;
}

const computeGrowthStep = ({ articleCount }: Cluster) =>
  Math.floor(Math.log(articleCount) / Math.log(RECHECK_GROWTH_FACTOR));

/** An edited story keeps its id, and otherwise the larger one does, because more readers have seen it. */
function keepsId(cluster: Cluster, other: Cluster): boolean {
  return cluster.isEdited === other.isEdited ? cluster.articleCount >= other.articleCount : cluster.isEdited;
}

/**
 * Online agglomerative clustering: each article starts as a cluster of one and merges with its best match. The clusters
 * are its whole state, so an instance built from stored clusters continues exactly as the previous one would have.
 */
export class Clusterer {
  private readonly index = new InvertedIndex();
  /** Clusters that start before this time have expired. It follows the articles' times and advances by the hour. */
  private expiryTime = -Infinity;

  constructor(clusters: Cluster[] = []) {
    this.advanceTime(clusters.reduce((time, { lastPublishedAt }) => Math.max(time, lastPublishedAt), -Infinity));
    for (const cluster of clusters) {
      if (!this.isExpired(cluster)) this.index.addEntry(this.index.createEntry(cluster));
    }
  }

  addArticle(article: ClusterArticle): Placement {
    this.advanceTime(article.publishedAt);
    const merges: Merge[] = [];
    let entry = this.index.createEntry(createCluster(article));
    let match = findBestMatch(this.index, entry);
    while (match) {
      const [target, source] = keepsId(match.cluster, entry.cluster)
        ? [match.cluster, entry.cluster]
        : [entry.cluster, match.cluster];
      merges.push({ sourceId: source.id, targetId: target.id });
      this.index.removeEntry(match);
      entry = this.index.createEntry(mergeClusters(target, source));
      const isRecheckDue = merges.length > 1 || computeGrowthStep(entry.cluster) > computeGrowthStep(target);
      match = isRecheckDue ? findBestMatch(this.index, entry) : undefined;
    }
    if (!this.isExpired(entry.cluster)) this.index.addEntry(entry);
    return { merges, cluster: entry.cluster };
  }

  /** Returns the other stories of several articles that cover the event of `cluster`, whatever their times. */
  findDuplicateIds(cluster: Cluster): string[] {
    const query = this.index.createEntry(cluster);
    const computeSimilarity = this.index.createSimilarityFunction(query);
    return this.index
      .findCandidates(query, DUPLICATE_CANDIDATE_COUNT, ({ id, articleCount }) => id !== cluster.id && articleCount > 1)
      .filter((candidate) => computeSimilarity(candidate) >= MIN_DUPLICATE_SIMILARITY)
      .map((candidate) => candidate.cluster.id);
  }

  private isExpired(cluster: Cluster): boolean {
    return cluster.firstPublishedAt < this.expiryTime;
  }

  private advanceTime(time: number): void {
    const expiryTime = Math.floor(time / HOUR_MS) * HOUR_MS - CLUSTER_RETENTION_MS;
    if (expiryTime <= this.expiryTime) return;
    this.expiryTime = expiryTime;
    for (const entry of this.index.entriesBySlot.values()) {
      if (this.isExpired(entry.cluster)) this.index.removeEntry(entry);
    }
  }
}
