import { memoize } from '../text/memoize';
import type { ParsedArticle } from '../text/parseArticle';
import type { Sentence } from '../text/parseSentences';

type TermPair = [first: string, second: string];

/** Returns the terms of `sentence` that follow each other, except within a name. */
const listTermPairs = memoize(({ tokens }: Sentence): TermPair[] => {
  const words = tokens.filter(({ term }) => term !== null);
  return words.flatMap((first, index): TermPair[] => {
    const second = words[index + 1];
    const isName = first.partOfSpeech === 'PROPN' && second?.partOfSpeech === 'PROPN';
    return first.term && second?.term && !isName ? [[first.term, second.term]] : [];
  });
});

function hasTermPair(sentence: Sentence | undefined, [first, second]: TermPair): boolean {
  if (!sentence?.terms.has(second)) return false;
  return listTermPairs(sentence).some((pair) => pair[0] === first && pair[1] === second);
}

export function sharesTermPair(first: Sentence, second: Sentence): boolean {
  return listTermPairs(first).some((pair) => hasTermPair(second, pair));
}

export function countSharedTermPairs(claim: Sentence, { sentences, sentenceIndexesByTerm }: ParsedArticle): number {
  return listTermPairs(claim).filter((pair) =>
    sentenceIndexesByTerm.get(pair[0])?.some((index) => hasTermPair(sentences[index], pair)),
  ).length;
}
