import { HOUR_MS, STORY_SPAN_MS } from '@elsesaid/domain';
import { type Cluster, type ClusterArticle, computeJointSpanMs, createCluster, mergeClusters } from './cluster';
import type { Merge } from './merge';

/** A cluster outlasts the story span, because an article can arrive hours after its publication. */
export const CLUSTER_RETENTION_MS = STORY_SPAN_MS + 12 * HOUR_MS;

export interface Placement {
  /** In the order in which they apply; empty when the article starts a story. */
  merges: Merge[];
  /** The cluster that holds the article afterwards. */
  cluster: Cluster;
}

export class Clusterer {
  private readonly clusters = new Map<string, Cluster>();

  constructor(clusters: Iterable<Cluster> = []) {
    for (const cluster of clusters) this.clusters.set(cluster.id, cluster);
  }

  addArticle(article: ClusterArticle): Placement {
    const own = createCluster(article);
    const terms = new Set(own.terms);
    let best: Cluster | undefined;
    let bestScore = 0.2;
    for (const other of this.clusters.values()) {
      if (computeJointSpanMs(own, other) > STORY_SPAN_MS) continue;
      const product = other.terms.reduce(
        (sum, term, index) => sum + (terms.has(term) ? other.termCounts[index]! : 0),
        0,
      );
      const score = product / Math.hypot(...other.termCounts) / Math.sqrt(terms.size);
      if (score > bestScore) [best, bestScore] = [other, score];
    }
    const cluster = best ? mergeClusters(best, own) : own;
    this.clusters.set(cluster.id, cluster);
    return { cluster, merges: best ? [{ sourceId: own.id, targetId: best.id }] : [] };
  }
}
