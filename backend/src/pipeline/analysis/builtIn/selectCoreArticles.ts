import { computeSimilarity } from '../coverage/computeSimilarity';
import type { ParsedArticle } from '../text/parseArticle';
import type { ParsedStory } from '../text/parseStory';

/** Bounds the work for a widely covered story. Coverage is still judged against every article. */
const MAX_CORE_ARTICLE_COUNT = 16;
const MIN_COPY_SIMILARITY = 0.93;
/** An article must resemble the others this much, relative to the most typical article. */
const MIN_RELATIVE_TYPICALITY = 0.55;

/** Takes `count` items at even intervals, including the first and the last. */
function sampleEvenly<Item>(items: Item[], count: number): Item[] {
  if (items.length <= count) return items;
  const indexes = new Set(
    Array.from({ length: count }, (_, index) => Math.round((index * (items.length - 1)) / (count - 1 || 1))),
  );
  return items.filter((_, index) => indexes.has(index));
}

/** Returns the independent news reports that the story is told from: no opinion, wire copy or stray article. */
export function selectCoreArticles({ articles }: ParsedStory): ParsedArticle[] {
  const news = articles.filter(({ isOpinion }) => !isOpinion);
  const reports = news.length > 0 ? news : articles;
  const fullReports = sampleEvenly(
    reports.filter(({ isFullyRead }) => isFullyRead),
    MAX_CORE_ARTICLE_COUNT,
  );
  const partialReports = sampleEvenly(
    reports.filter(({ isFullyRead }) => !isFullyRead),
    MAX_CORE_ARTICLE_COUNT - fullReports.length,
  );
  const sample = [...fullReports, ...partialReports];
  const originals = sample.filter((article, index) =>
    sample.slice(0, index).every((other) => computeSimilarity(article, other) < MIN_COPY_SIMILARITY),
  );

  const typicalities = originals.map((article) =>
    originals.reduce((sum, other) => sum + (other === article ? 0 : computeSimilarity(article, other)), 0),
  );
  const minTypicality = MIN_RELATIVE_TYPICALITY * Math.max(...typicalities);
  return originals.filter((_, index) => (typicalities[index] ?? 0) >= minTypicality);
}
