import type { Candidate } from './findCandidates';

export const LOADED_FRAMINGS = ['critical', 'dismissive', 'sympathetic', 'alarmist'] as const;

/** The logit of a candidate whose weights are all zero, relative to `neutral`. */
const BASE_LOGIT = -3;

/** Maps a feature to its weights, in the order of `LOADED_FRAMINGS`. */
export type FramingWeights = Record<string, number[]>;

export function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

/**
 * Returns the probability that each candidate earns each label, indexed by candidate and then as `LOADED_FRAMINGS`.
 * One softmax spans all of these outcomes and `neutral`, whose logit is zero.
 */
export function computeProbabilities(candidates: Candidate[], weights: FramingWeights): number[][] {
  const odds = candidates.map(({ features }) => {
    const featureWeights = features.map((feature) => weights[feature]);
    return LOADED_FRAMINGS.map((_, framingIndex) =>
      Math.exp(BASE_LOGIT + sumValues(featureWeights.map((values) => values?.[framingIndex] ?? 0))),
    );
  });
  const totalOdds = 1 + sumValues(odds.flat());
  return odds.map((candidateOdds) => candidateOdds.map((value) => value / totalOdds));
}
