import type { SourceArticle } from '../../pipeline/analysis/analyzer';

const MAX_ARTICLE_COUNT = 10;
const MAX_TITLE_LENGTH = 300;
/** With less input than this per article, fewer articles are sent. */
const MIN_ARTICLE_LENGTH = 2000;

/** An article as the model sees it. The outlet and the URL are withheld, so that neither can sway a label. */
export interface ModelArticle {
  id: string;
  title: string;
  text: string;
  isComplete: boolean;
}

/** Returns each outlet's earliest article, which is the one that its frame describes; full texts come first. */
function selectArticles(articles: SourceArticle[], maxCount: number): SourceArticle[] {
  const newestFirst = articles.toSorted((first, second) => second.publishedAt - first.publishedAt);
  const earliestByOutletId = new Map(newestFirst.map((article) => [article.outletId, article]));
  return [...earliestByOutletId.values()]
    .sort(
      (first, second) =>
        Number(second.readDepth === 'full') - Number(first.readDepth === 'full') ||
        first.publishedAt - second.publishedAt,
    )
    .slice(0, maxCount);
}

function toModelArticle(article: SourceArticle, maxLength: number): ModelArticle {
  const title = article.title.slice(0, MAX_TITLE_LENGTH);
  const availableText = article.body ?? article.description ?? '';
  const text = availableText.slice(0, maxLength - title.length);
  return { id: article.id, title, text, isComplete: article.readDepth === 'full' && text === availableText };
}

/** Returns a JSON array of `ModelArticle` whose titles and texts total at most `maxLength` characters. */
export function serializeArticles(articles: SourceArticle[], maxLength: number): string {
  const maxCount = Math.min(MAX_ARTICLE_COUNT, Math.floor(maxLength / MIN_ARTICLE_LENGTH));
  const selectedArticles = selectArticles(articles, maxCount);
  const maxArticleLength = Math.floor(maxLength / selectedArticles.length);
  return JSON.stringify(selectedArticles.map((article) => toModelArticle(article, maxArticleLength)));
}
