import { type Article, MIN_ANALYSIS_SOURCE_COUNT } from '@elsesaid/domain';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { fetchArticleTexts } from '../articleText/fetchArticleTexts';
import { moveArticleOut } from '../stories/editStories';
import { readStoryArticles } from '../stories/readStoryArticles';

export const countSources = (articles: Article[]) => new Set(articles.map(({ outletId }) => outletId)).size;

/**
 * Returns the story's articles, having read their pages if it has enough sources for an analysis. An article whose link
 * leads to a private address is moved out of the story.
 */
export async function fetchStoryTexts(services: ServerServices, storyId: string): Promise<Article[]> {
  const articles = await readStoryArticles(services, storyId);
  if (countSources(articles) < MIN_ANALYSIS_SOURCE_COUNT) return articles;

  const { privateArticleIds } = await fetchArticleTexts(services, articles);
  for (const articleId of privateArticleIds) {
    await moveArticleOut(services, storyId, articleId).catch((error: unknown) => {
      // The story was merged, another task moved the article, or it is the last one and the story is unlisted.
      if (!(error instanceof RefusalError)) throw error;
    });
  }
  return articles.filter(({ id }) => !privateArticleIds.includes(id));
}
