import { STORY_SPAN_MS } from '@elsesaid/domain';
import { type Cluster, computeJointSpanMs, MAX_STORY_ARTICLE_COUNT } from './cluster';
import { computeRequiredSimilarity } from './computeRequiredSimilarity';
import type { IndexedCluster, InvertedIndex } from './invertedIndex';

const CANDIDATE_COUNT = 6;

/** An edited story absorbs no larger one, which would then be hidden or retitled without an editor's decision. */
const canAbsorb = (cluster: Cluster, other: Cluster) =>
  !cluster.isEdited || (!other.isEdited && other.articleCount <= cluster.articleCount);

function canMerge(left: Cluster, right: Cluster): boolean {
  return (
    computeJointSpanMs(left, right) <= STORY_SPAN_MS &&
    left.articleCount + right.articleCount <= MAX_STORY_ARTICLE_COUNT &&
    canAbsorb(left, right) &&
    canAbsorb(right, left)
  );
}

/** Returns the cluster whose similarity to `query` exceeds the required similarity by the largest factor, if any does. */
export function findBestMatch(index: InvertedIndex, query: IndexedCluster): IndexedCluster | undefined {
  const candidates = index.findCandidates(query, CANDIDATE_COUNT, (cluster) => canMerge(query.cluster, cluster));
  const computeSimilarity = index.createSimilarityFunction(query);
  let bestMatch: IndexedCluster | undefined;
  let bestFactor = 1;
  for (const candidate of candidates) {
    const factor =
      computeSimilarity(candidate) /
      computeRequiredSimilarity(query.cluster, candidate.cluster, index.entriesBySlot.size);
    if (factor > bestFactor) [bestMatch, bestFactor] = [candidate, factor];
  }
  return bestMatch;
}
