import type { Analysis } from '@elsesaid/domain';
import type { AnalysisDraft, DraftClaim } from '../analysisDraft';
import type { SourceArticle } from '../analyzer';

export type AnalysisContent = Pick<Analysis, 'summary' | 'fullStory' | 'frames' | 'missingFacts' | 'figures'>;

export function verifyDraft(draft: AnalysisDraft, articles: SourceArticle[]): AnalysisContent {
  const verifyClaim = (claim: DraftClaim) => {
    const passages = claim.passages.flatMap(({ articleId, text }) =>
      articles
        .filter(
          ({ id, title, description, body }) => id === articleId && `${title} ${description} ${body}`.includes(text),
        )
        .map(({ outletId, url }) => ({ outletId, articleUrl: url, text, highlights: [] })),
    );
    return passages.length > 0 ? [{ text: claim.text, passages, reportingOutletCount: passages.length }] : [];
  };
  const frames = articles
    .toSorted((first, second) => first.publishedAt - second.publishedAt)
    .filter((article, index, sorted) => sorted.findIndex(({ outletId }) => outletId === article.outletId) === index)
    .map(({ outletId, outlet, title, url, publishedAt, readDepth }) => ({
      outletId,
      outlet,
      headline: title,
      articleUrl: url,
      publishedAt,
      readDepth,
      quote: null,
      speaker: null,
      framing: 'neutral' as const,
      framingHighlights: [],
      isOpinion: false,
    }));
  return {
    summary: draft.summary.flatMap(verifyClaim),
    fullStory: draft.fullStory.map((claims) => claims.flatMap(verifyClaim)).filter(({ length }) => length > 0),
    frames,
    missingFacts: [],
    figures: [],
  };
}
