import { MINUTE_MS } from '@elsesaid/domain';
import { SAMPLE_EVENTS, SAMPLE_OUTLETS } from '../../sampleNews';
import type { NewsSite } from './newsSite';

export function createSampleSites(now: number): NewsSite[] {
  const articles = SAMPLE_EVENTS.flatMap(({ category, articles }) =>
    articles.map((article) => ({ ...article, category })),
  );
  return SAMPLE_OUTLETS.map(({ id, name }) => ({
    id,
    name,
    pages: articles
      .filter(({ outletId }) => outletId === id)
      .map(({ outletId, slug, ageMinutes, ...page }) => ({
        ...page,
        path: `${page.isOpinion ? 'opinion' : page.category}/${slug}`,
        publishedAt: now - ageMinutes * MINUTE_MS,
      })),
  }));
}
