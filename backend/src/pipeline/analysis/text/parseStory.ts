import type { SourceArticle } from '../analyzer';
import { memoize } from './memoize';
import { parseArticle, type ParsedArticle } from './parseArticle';

export interface ParsedOutlet {
  id: string;
  /** Earliest first. */
  articles: [ParsedArticle, ...ParsedArticle[]];
}

export interface ParsedStory {
  /** Earliest first. */
  articles: ParsedArticle[];
  /** In the order of their first articles. */
  outlets: ParsedOutlet[];
}

// Parsing is most of the cost of an analysis, and the analyser and the verifier receive the same objects.
const getParsedArticle = memoize(parseArticle);

export function parseStory(sources: SourceArticle[]): ParsedStory {
  const articles = sources.toSorted((first, second) => first.publishedAt - second.publishedAt).map(getParsedArticle);

  const outletById = new Map<string, ParsedOutlet>();
  for (const article of articles) {
    const id = article.source.outletId;
    const outlet = outletById.get(id);
    if (outlet) outlet.articles.push(article);
    else outletById.set(id, { id, articles: [article] });
  }
  return { articles, outlets: [...outletById.values()] };
}
