import { memoize, memoizePair } from '../text/memoize';
import type { ParsedArticle } from '../text/parseArticle';

const getUnitVector = memoize(({ sentenceIndexesByTerm }: ParsedArticle) => {
  const norm = Math.hypot(...[...sentenceIndexesByTerm.values()].map(({ length }) => length));
  return new Map([...sentenceIndexesByTerm].map(([term, { length }]) => [term, length / norm]));
});

/** The cosine similarity of the articles' term counts, from 0 to 1. */
export const computeSimilarity = memoizePair((first: ParsedArticle, second: ParsedArticle): number => {
  const secondVector = getUnitVector(second);
  let similarity = 0;
  getUnitVector(first).forEach((weight, term) => (similarity += weight * (secondVector.get(term) ?? 0)));
  return similarity;
});
