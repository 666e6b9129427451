import { STORY_SPAN_MS } from '@elsesaid/domain';
import { type Cluster, computeJointSpanMs } from './cluster';
import { computeRequiredSimilarity } from './computeRequiredSimilarity';
import type { IndexedCluster, InvertedIndex } from './invertedIndex';

const CANDIDATE_COUNT = 6;

function canMerge(left: Cluster, right: Cluster): boolean {
  return computeJointSpanMs(left, right) <= STORY_SPAN_MS && !(left.isEdited && right.isEdited);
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
