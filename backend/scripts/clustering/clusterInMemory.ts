import type { Category } from '@elsesaid/domain';
import { selectCategory } from '../../src/pipeline/clustering/category/selectCategory';
import { Clusterer } from '../../src/pipeline/clustering/clusterer';
import { createMergeResolver } from '../../src/pipeline/clustering/merge';
import { type OutletReport, selectEarliestReports } from '../../src/pipeline/clustering/outletReport';

/** Returns the final story and category of each article, as the server would store them. */
export function clusterInMemory(articles: OutletReport[]): { id: string; storyId: string; category: Category }[] {
  const clusterer = new Clusterer();
  const resolveStoryId = createMergeResolver(articles.flatMap((article) => clusterer.addArticle(article).merges));

  const stories = new Map<string, OutletReport[]>(articles.map(({ id }) => [resolveStoryId(id), []]));
  for (const article of articles) stories.get(resolveStoryId(article.id))!.push(article);
  const categories = new Map(
    [...stories].map(([storyId, members]) => [storyId, selectCategory(selectEarliestReports(members))]),
  );
  return articles.map(({ id }) => ({ id, storyId: resolveStoryId(id), category: categories.get(resolveStoryId(id))! }));
}
