import { type Cluster, TITLE_STEM_WEIGHT } from './cluster';
import stemFrequencies from './stemFrequencies.weights.json';

/** The shipped frequencies count as this many clusters, so they decide while the index is small. */
const PRIOR_CLUSTER_COUNT = 1500;
/** The shipped frequencies leave out the stems of this many stories or fewer. */
const UNSEEN_STEM_STORY_COUNT = 3;
/** Below 1, so that the words of a story's side angles count too. */
const STRENGTH_EXPONENT = 0.65;
/** A cluster is found through its heaviest stems only. */
const POSTED_STEM_COUNT = 24;
/** Bounds the work of one search, whatever the size of the index. */
const MAX_VISITED_POSTING_COUNT = 250;
/** A candidate shares at least this much of what the query shares with itself. */
const MIN_OVERLAP_SHARE = 0.1;

const STORY_COUNT_BY_STEM = new Map<string, number>(Object.entries(stemFrequencies.storyCountByStem));

interface Term {
  clusterCount: number;
  priorClusterCount: number;
  /** The slots of the entries that the stem finds. Plain numbers keep a search within the processor's cache. */
  postedSlots: number[];
  /** Parallel to `postedSlots`. */
  postedStrengths: number[];
}

export interface IndexedCluster {
  slot: number;
  cluster: Cluster;
  /** Parallel to the cluster's stems. */
  terms: Term[];
  /** Parallel to `terms`: about 1 for a stem in every title, and less for a stem in few. */
  strengths: number[];
}

function removeUnordered(values: number[], index: number): void {
  values[index] = values.at(-1)!;
  values.pop();
}

/** Finds clusters by their stems, and knows how rare each stem is among them. */
export class InvertedIndex {
  readonly entriesBySlot = new Map<number, IndexedCluster>();
  private readonly termsByStem = new Map<string, Term>();
  /** The accumulators of `findCandidates`; all are 0 between calls. */
  private readonly overlapsBySlot: number[] = [];

  /** Prepares `cluster` for searching, comparing and adding. */
  createEntry(cluster: Cluster): IndexedCluster {
    const fullWeight = cluster.articleCount * TITLE_STEM_WEIGHT;
    return {
      slot: this.overlapsBySlot.push(0) - 1,
      cluster,
      terms: cluster.stems.map((stem) => this.getTerm(stem)),
      strengths: cluster.weights.map((weight) => (weight / fullWeight) ** STRENGTH_EXPONENT),
    };
  }

  addEntry(entry: IndexedCluster): void {
    this.entriesBySlot.set(entry.slot, entry);
    entry.terms.forEach((term, index) => {
      term.clusterCount++;
      if (index >= POSTED_STEM_COUNT) return;
      term.postedSlots.push(entry.slot);
      term.postedStrengths.push(entry.strengths[index]!);
    });
  }

  removeEntry(entry: IndexedCluster): void {
    this.entriesBySlot.delete(entry.slot);
    entry.terms.forEach((term, index) => {
      term.clusterCount--;
      if (index >= POSTED_STEM_COUNT) return;
      const postingIndex = term.postedSlots.indexOf(entry.slot);
      removeUnordered(term.postedSlots, postingIndex);
      removeUnordered(term.postedStrengths, postingIndex);
    });
  }

  /** Returns the `limit` eligible entries that share the most rare stems with `query`. */
  findCandidates(query: IndexedCluster, limit: number, isEligible: (cluster: Cluster) => boolean): IndexedCluster[] {
    const minimumOverlap = this.computeSelfOverlap(query) * MIN_OVERLAP_SHARE;
    const candidates: { entry: IndexedCluster; overlap: number }[] = [];
    for (const slot of this.accumulateOverlaps(query)) {
      const overlap = this.overlapsBySlot[slot]!;
      this.overlapsBySlot[slot] = 0;
      if (overlap < (candidates.length === limit ? candidates[limit - 1]!.overlap : minimumOverlap)) continue;
      const entry = this.entriesBySlot.get(slot)!;
      if (!isEligible(entry.cluster)) continue;
      // The id breaks ties, so that the result does not depend on the order in which the index was filled.
      const predecessorIndex = candidates.findLastIndex(
        (other) => other.overlap > overlap || (other.overlap === overlap && other.entry.cluster.id < entry.cluster.id),
      );
      candidates.splice(predecessorIndex + 1, 0, { entry, overlap });
      if (candidates.length > limit) candidates.pop();
    }
    return candidates.map(({ entry }) => entry);
  }

  /** The returned function gives the cosine similarity to `query`, with each stem weighted by strength and rarity. */
  createSimilarityFunction(query: IndexedCluster): (entry: IndexedCluster) => number {
    const queryWeights = new Map<Term, number>();
    query.terms.forEach((term, index) => queryWeights.set(term, query.strengths[index]! * this.computeRarity(term)));
    const queryNorm = Math.hypot(...queryWeights.values());
    return ({ terms, strengths }) => {
      let dotProduct = 0;
      let squaredNorm = 0;
      for (let index = 0; index < terms.length; index++) {
        const weight = strengths[index]! * this.computeRarity(terms[index]!);
        dotProduct += weight * (queryWeights.get(terms[index]!) ?? 0);
        squaredNorm += weight * weight;
      }
      return dotProduct / Math.sqrt(squaredNorm) / queryNorm;
    };
  }

  /** Adds up the postings of the query's stems, the rarest first, and returns the slots that they name. */
  private accumulateOverlaps(query: IndexedCluster): number[] {
    const rarestTerms = query.terms
      .slice(0, POSTED_STEM_COUNT)
      .map((term, index) => ({ term, strength: query.strengths[index]!, postingCount: term.postedSlots.length }))
      .filter(({ postingCount }) => postingCount > 0)
      .sort((a, b) => a.postingCount - b.postingCount);
    const slots: number[] = [];
    let visitedCount = 0;
    for (const { term, strength, postingCount } of rarestTerms) {
      visitedCount += postingCount;
      if (visitedCount > MAX_VISITED_POSTING_COUNT) break;
      const queryWeight = strength * this.computeRarity(term) ** 2;
      for (let index = 0; index < postingCount; index++) {
        const slot = term.postedSlots[index]!;
        if (this.overlapsBySlot[slot] === 0) slots.push(slot);
        this.overlapsBySlot[slot]! += queryWeight * term.postedStrengths[index]!;
      }
    }
    return slots;
  }

  private computeSelfOverlap({ terms, strengths }: IndexedCluster): number {
    return terms.reduce((sum, term, index) => sum + (strengths[index]! * this.computeRarity(term)) ** 2, 0);
  }

  /** An inverse document frequency in which each cluster is one document. */
  private computeRarity(term: Term): number {
    return Math.log((this.entriesBySlot.size + PRIOR_CLUSTER_COUNT) / (term.clusterCount + term.priorClusterCount));
  }

  private getTerm(stem: string): Term {
    let term = this.termsByStem.get(stem);
    if (!term) {
      const storyShare = (STORY_COUNT_BY_STEM.get(stem) ?? UNSEEN_STEM_STORY_COUNT) / stemFrequencies.storyCount;
      term = {
        clusterCount: 0,
        priorClusterCount: storyShare * PRIOR_CLUSTER_COUNT,
        postedSlots: [],
        postedStrengths: [],
      };
      this.termsByStem.set(stem, term);
    }
    return term;
  }
}
