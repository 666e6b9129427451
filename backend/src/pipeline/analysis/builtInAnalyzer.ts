import type { AnalysisDraft } from './analysisDraft';
import type { Analyzer, SourceArticle } from './analyzer';

function draftAnalysis(articles: SourceArticle[]): AnalysisDraft {
  const claims = articles.slice(0, 3).map(({ id, description, title }) => {
    const text = description ?? title;
    return { text, passages: [{ articleId: id, text }] };
  });
  return { summary: claims.slice(0, 1), fullStory: [claims.slice(1)], frames: [], missingFacts: [], figures: [] };
}

export const builtInAnalyzer: Analyzer = {
  model: 'built-in',
  analyze: async (articles) => draftAnalysis(articles),
};
