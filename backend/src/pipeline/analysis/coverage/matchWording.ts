import type { PartOfSpeech } from 'wink-nlp';
import { memoize, memoizePair } from '../text/memoize';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import type { Sentence } from '../text/parseSentences';
import { lacksKeyAmount } from './compareAmounts';

const WEIGHT_BY_PART_OF_SPEECH: Partial<Record<PartOfSpeech, number>> = { VERB: 1.5, ADJ: 0.5, ADV: 0.5 };
/** News sentences put their claim first and its background last. */
const LAST_TERM_DISCOUNT = 0.5;
/** Added to a claim's total weight, because a few terms can match by chance. */
const SMOOTHING_WEIGHT = 1;
const ADJACENT_TERM_CREDIT = 0.7;
const DISTANT_TERM_CREDIT = 0.2;

const MIN_CLEAR_SHARE = 0.38;
const MIN_CLEAR_COMMON_TERM_COUNT = 3;
const PREDICATE_WORD_COUNT = 3;

export interface WordingMatch {
  /** The sentence of the article that comes closest to the claim. */
  sentence: ArticleSentence;
  /** The weighted share of the claim's terms that the article has, from 0 to 1; terms outside `sentence` count less. */
  share: number;
}

const weighTerms = memoize(({ tokens }: Sentence) => {
  const weightedTerms: { term: string; weight: number }[] = [];
  tokens.forEach(({ term, partOfSpeech }, index) => {
    if (term === null || weightedTerms.some((other) => other.term === term)) return;
    const positionWeight = 1 - (LAST_TERM_DISCOUNT * index) / tokens.length;
    weightedTerms.push({ term, weight: (WEIGHT_BY_PART_OF_SPEECH[partOfSpeech] ?? 1) * positionWeight });
  });
  return weightedTerms;
});

function computeMatch(claim: Sentence, { sentences, sentenceIndexesByTerm }: ParsedArticle): WordingMatch | null {
  // What each sentence gains over `distantWeight`, which all of them have.
  const gains = new Array<number>(sentences.length).fill(0);
  const addGain = (index: number, gain: number) => (gains[index] = (gains[index] ?? 0) + gain);
  let distantWeight = 0;
  let totalWeight = SMOOTHING_WEIGHT;
  for (const { term, weight: baseWeight } of weighTerms(claim)) {
    const indexes = sentenceIndexesByTerm.get(term);
    // A term that recurs throughout an article names its subject, not one claim.
    const weight = baseWeight / Math.sqrt(Math.sqrt(indexes?.length ?? 1));
    totalWeight += weight;
    if (!indexes) continue;
    distantWeight += weight * DISTANT_TERM_CREDIT;
    const adjacentGain = weight * (ADJACENT_TERM_CREDIT - DISTANT_TERM_CREDIT);
    indexes.forEach((index, rank) => {
      addGain(index, weight * (1 - DISTANT_TERM_CREDIT));
      // A neighbour is credited once, and only when it lacks the term itself.
      if (index > 0 && (rank === 0 || (indexes[rank - 1] ?? 0) < index - 2)) addGain(index - 1, adjacentGain);
      if (index + 1 < sentences.length && indexes[rank + 1] !== index + 1) addGain(index + 1, adjacentGain);
    });
  }
  const bestGain = Math.max(...gains);
  const sentence = sentences[gains.indexOf(bestGain)];
  return sentence && bestGain > 0 ? { sentence, share: (distantWeight + bestGain) / totalWeight } : null;
}

/** Finds where an article comes closest to the wording of a claim; null when they share no term. */
export const matchWording = memoizePair(computeMatch);

/** Counts the words of `claim`, other than names, that `sentence` has too. */
export function countSharedCommonTerms(claim: Sentence, sentence: Sentence): number {
  return claim.tokens.filter(({ term, partOfSpeech }) => term && partOfSpeech !== 'PROPN' && sentence.terms.has(term))
    .length;
}

/** True when `sentence` has the main verb of `claim`, or one of the words that complete it. */
function sharesPredicate({ tokens }: Sentence, sentence: Sentence): boolean {
  const words = tokens.filter(({ term, partOfSpeech }) => term !== null && partOfSpeech !== 'NUM');
  const verbIndex = words.findIndex(({ text, partOfSpeech }) => partOfSpeech === 'VERB' && !text.endsWith('ing'));
  return (
    verbIndex === -1 ||
    words.slice(verbIndex, verbIndex + PREDICATE_WORD_COUNT).some(({ term }) => sentence.terms.has(term ?? ''))
  );
}

/** True when a reader can see `claim` in the matched sentence, which a shared subject alone does not achieve. */
export function isClearMatch(claim: Sentence, { sentence, share }: WordingMatch): boolean {
  return (
    share >= MIN_CLEAR_SHARE &&
    countSharedCommonTerms(claim, sentence) >=
      Math.min(MIN_CLEAR_COMMON_TERM_COUNT, countSharedCommonTerms(claim, claim) / 2) &&
    sharesPredicate(claim, sentence) &&
    !lacksKeyAmount(claim, sentence.article.sentences)
  );
}
