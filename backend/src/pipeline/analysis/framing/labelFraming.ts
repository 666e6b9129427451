import type { Framing, TextRange } from '@elsesaid/domain';
import { computeProbabilities, LOADED_FRAMINGS, sumValues } from './computeProbabilities';
import { findCandidates } from './findCandidates';
import weights from './framing.weights.json';

/** Later characters are ignored, which bounds the cost of the attribution patterns. */
const MAX_HEADLINE_LENGTH = 500;

// The least probability of a label with and without a phrase from the list named after it, which plain reporting
// rarely uses. Both exceed 0.5, so at most one label qualifies.
const MIN_STRONG_LABEL_PROBABILITY = 0.6;
const MIN_WEAK_LABEL_PROBABILITY = 0.7;

/** The least probability of a highlighted phrase, as a fraction of that of the most probable phrase. */
const MIN_HIGHLIGHT_RATIO = 0.1;

/** Labels the outlet's own wording; `highlights` are the words of `headline` that earn a label other than neutral. */
export function labelFraming(headline: string): { framing: Framing; highlights: TextRange[] } {
  const candidates = findCandidates(headline.slice(0, MAX_HEADLINE_LENGTH));
  const probabilities = computeProbabilities(candidates, weights);
  for (const [framingIndex, framing] of LOADED_FRAMINGS.entries()) {
    const phraseProbabilities = probabilities.map((values) => values[framingIndex]!);
    const hasStrongPhrase = candidates.some(({ features }) => features.includes(`list:${framing}`));
    const minLabelProbability = hasStrongPhrase ? MIN_STRONG_LABEL_PROBABILITY : MIN_WEAK_LABEL_PROBABILITY;
    if (sumValues(phraseProbabilities) < minLabelProbability) continue;
    const minPhraseProbability = MIN_HIGHLIGHT_RATIO * Math.max(...phraseProbabilities);
    const phrases = candidates.filter((_, index) => phraseProbabilities[index]! >= minPhraseProbability);
    return { framing, highlights: phrases.map(({ start, end }) => ({ start, end })) };
  }
  return { framing: 'neutral', highlights: [] };
}
