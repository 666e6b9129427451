import { MAX_SENTENCES_PER_ARTICLE } from '@elsesaid/domain';
import { computeTermShare } from '../text/parseSentences';
import { type Candidate, isRepetition } from './listCandidates';
import { countUnknownReferences } from './references';

const MAX_TOLD_TERM_SHARE = 0.55;
const UNKNOWN_REFERENCE_FACTOR = 0.7;

export function findBest<Item>(items: Item[], getScore: (item: Item) => number): Item | undefined {
  const scores = items.map(getScore);
  return items[scores.indexOf(Math.max(...scores))];
}

export function collectTerms(selection: Candidate[]): Set<string> {
  return new Set(selection.flatMap(({ sentence }) => [...sentence.terms]));
}

/** Returns the best-scoring of `candidates` that adds to `selection` and can be understood after it. */
export function selectNext(
  candidates: Candidate[],
  selection: Candidate[],
  getScore: (candidate: Candidate) => number,
  minScore: number,
): Candidate | undefined {
  const toldTerms = collectTerms(selection);
  const addsToSelection = (candidate: Candidate) =>
    computeTermShare(candidate.sentence, toldTerms) <= MAX_TOLD_TERM_SHARE &&
    selection.filter(({ sentence }) => sentence.article === candidate.sentence.article).length <
      MAX_SENTENCES_PER_ARTICLE &&
    !selection.some((selected) => isRepetition(selected, candidate));

  let best: Candidate | undefined;
  let bestScore = minScore;
  for (const candidate of candidates) {
    const { sentence } = candidate;
    const baseScore = getScore(candidate);
    if (baseScore <= bestScore || !addsToSelection(candidate)) continue;
    // An article's first sentence was written to be read first.
    const knownTerms = selection.length === 0 && sentence.proseIndex === 0 ? sentence.terms : toldTerms;
    const score = baseScore * UNKNOWN_REFERENCE_FACTOR ** countUnknownReferences(sentence, knownTerms);
    if (score > bestScore) [best, bestScore] = [candidate, score];
  }
  return best;
}
