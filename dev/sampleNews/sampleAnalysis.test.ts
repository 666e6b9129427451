import { MIN_ANALYSIS_SOURCE_COUNT, MINUTE_MS } from '@elsesaid/domain';
import { expect, it } from 'vitest';
import { analyzeArticles } from '../../backend/src/pipeline/analysis/analyzeArticles';
import { builtInAnalyzer } from '../../backend/src/pipeline/analysis/builtInAnalyzer';
import { createSourceArticle } from '../../backend/test/sourceArticles';
import { SAMPLE_CAMPAIGNS } from '../server/campaigns/sampleCampaigns';
import { SAMPLE_EVENTS } from './index';

async function analyzeEvent({ articles }) {
  const sources = articles.map(({ outletId, slug, title, description, paragraphs, isOpinion, ageMinutes }) =>
    createSourceArticle(outletId, paragraphs ?? [], {
      title,
      description,
      url: `https://${outletId}.example/${isOpinion ? 'opinion' : 'news'}/${slug}`,
      publishedAt: -ageMinutes * MINUTE_MS,
      readDepth: paragraphs ? 'full' : 'excerpt',
    }),
  );
  return (await analyzeArticles(builtInAnalyzer, sources)).content;
}

const events = SAMPLE_EVENTS.filter(({ articles }) => articles.length >= MIN_ANALYSIS_SOURCE_COUNT);
const analyses = await Promise.all(events.map(analyzeEvent));

it('has a missing fact in at least eight stories', () => {
  expect(analyses.filter(({ missingFacts }) => missingFacts.length > 0).length).toBeGreaterThanOrEqual(8);
});

it('has differing figures in at least three stories', () => {
  expect(analyses.filter(({ figures }) => figures.length > 0).length).toBeGreaterThanOrEqual(3);
});

it.each(SAMPLE_CAMPAIGNS.filter(({ factPattern }) => factPattern))(
  'finds that the target of campaign $id left out its fact',
  ({ factPattern, fields }) => {
    const missingFact = analyses.flatMap(({ missingFacts }) => missingFacts).find(({ fact }) => factPattern.test(fact));
    expect(missingFact?.omittedBy).toContain(fields.outletId);
  },
);
