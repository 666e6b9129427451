import type { AnalysisDraft } from './analysisDraft';
import type { Analyzer, SourceArticle } from './analyzer';
import { draftFigures } from './builtIn/draftFigures';
import { draftFrames } from './builtIn/draftFrames';
import { draftMissingFacts } from './builtIn/draftMissingFacts';
import { draftNarrative } from './builtIn/draftNarrative';
import { listCandidates } from './builtIn/listCandidates';
import { selectCoreArticles } from './builtIn/selectCoreArticles';
import { selectSummary } from './builtIn/selectSummary';
import { parseStory } from './text/parseStory';

function draftAnalysis(articles: SourceArticle[]): AnalysisDraft {
  const story = parseStory(articles);
  const coreArticles = selectCoreArticles(story);
  const { figures, disputedSentences } = draftFigures(story);
  const candidates = listCandidates(coreArticles).filter(({ sentence }) => !disputedSentences.has(sentence));
  const summary = selectSummary(candidates, coreArticles);
  return {
    ...draftNarrative(summary, candidates, coreArticles),
    frames: draftFrames(story),
    missingFacts: draftMissingFacts(summary, candidates, coreArticles, story),
    figures,
  };
}

/** Selects the outlets' own sentences, and needs no network. */
export const builtInAnalyzer: Analyzer = {
  model: 'built-in',
  analyze: async (articles) => draftAnalysis(articles),
};
