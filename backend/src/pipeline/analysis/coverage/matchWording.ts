import type { PartOfSpeech } from 'wink-nlp';
import type { ArticleSentence, ParsedArticle } from '../text/parseArticle';
import type { Sentence } from '../text/parseSentences';

const WEIGHT_BY_PART_OF_SPEECH: Partial<Record<PartOfSpeech, number>> = { VERB: 1.5, ADJ: 0.5, ADV: 0.5 };
/** News sentences put their claim first and its background last. */
const LAST_TERM_DISCOUNT = 0.5;
/** A term that recurs throughout an article names its subject, not one claim. */
const RECURRENCE_EXPONENT = 0.25;
/** Added to a claim's total weight, because a few terms can match by chance. */
const SMOOTHING_WEIGHT = 1;
const ADJACENT_TERM_CREDIT = 0.7;
const DISTANT_TERM_CREDIT = 0.2;

export interface WordingMatch {
  /** The sentence of the article that comes closest to the claim. */
  sentence: ArticleSentence;
  /** The weighted share of the claim's terms that the article has, from 0 to 1; terms outside `sentence` count less. */
  share: number;
}

function weighTerms({ tokens }: Sentence, { sentenceIndexesByTerm }: ParsedArticle): Map<string, number> {
  const weightByTerm = new Map<string, number>();
  tokens.forEach(({ term, partOfSpeech }, index) => {
    if (term === null || weightByTerm.has(term)) return;
    const positionWeight = 1 - (LAST_TERM_DISCOUNT * index) / tokens.length;
    const recurrence = (sentenceIndexesByTerm.get(term)?.length ?? 1) ** RECURRENCE_EXPONENT;
    weightByTerm.set(term, ((WEIGHT_BY_PART_OF_SPEECH[partOfSpeech] ?? 1) * positionWeight) / recurrence);
  });
  return weightByTerm;
}

/** Finds where `article` comes closest to the wording of `claim`; null when they share no term. */
export function matchWording(claim: Sentence, article: ParsedArticle): WordingMatch | null {
  const { sentences, sentenceIndexesByTerm } = article;
  // What each sentence gains over `distantWeight`, which all of them have.
  const gains = new Float64Array(sentences.length);
  const addGain = (index: number, gain: number) => (gains[index] = (gains[index] ?? 0) + gain);
  let distantWeight = 0;
  let totalWeight = SMOOTHING_WEIGHT;
  for (const [term, weight] of weighTerms(claim, article)) {
    totalWeight += weight;
    const indexes = sentenceIndexesByTerm.get(term);
    if (!indexes) continue;
    distantWeight += weight * DISTANT_TERM_CREDIT;
    let previousIndex = -Infinity;
    for (const index of indexes) {
      addGain(index, weight * (1 - DISTANT_TERM_CREDIT));
      const adjacentGain = weight * (ADJACENT_TERM_CREDIT - DISTANT_TERM_CREDIT);
      if (index > 0 && index - previousIndex > 2) addGain(index - 1, adjacentGain);
      if (sentences[index + 1]?.terms.has(term) === false) addGain(index + 1, adjacentGain);
      previousIndex = index;
    }
  }
  const bestGain = Math.max(...gains);
  const sentence = sentences[gains.indexOf(bestGain)];
  return sentence && bestGain > 0 ? { sentence, share: (distantWeight + bestGain) / totalWeight } : null;
}
