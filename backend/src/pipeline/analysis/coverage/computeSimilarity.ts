import type { ParsedArticle } from '../text/parseArticle';

const similarityCache = new WeakMap<ParsedArticle, Map<ParsedArticle, number>>();

function computeDotProduct(first: ParsedArticle, second: ParsedArticle): number {
  const productByArticle = similarityCache.get(first) ?? new Map<ParsedArticle, number>();
  similarityCache.set(first, productByArticle);
  let product = productByArticle.get(second);
  if (product !== undefined) return product;
  product = 0;
  for (const [term, { length }] of first.sentenceIndexesByTerm) {
    product += length * (second.sentenceIndexesByTerm.get(term)?.length ?? 0);
  }
  productByArticle.set(second, product);
  return product;
}

/** The cosine similarity of the articles' term counts, from 0 to 1. */
export function computeSimilarity(first: ParsedArticle, second: ParsedArticle): number {
  const normProduct = Math.sqrt(computeDotProduct(first, first) * computeDotProduct(second, second));
  return normProduct === 0 ? 0 : computeDotProduct(first, second) / normProduct;
}
