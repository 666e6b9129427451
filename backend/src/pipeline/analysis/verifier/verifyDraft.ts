import type { Analysis } from '@elsesaid/domain';
import type { AnalysisDraft } from '../analysisDraft';
import type { SourceArticle } from '../analyzer';
import { parseStory } from '../text/parseStory';
import { verifyFigures } from './verifyFigures';
import { verifyFrames } from './verifyFrames';
import { verifyMissingFacts } from './verifyMissingFacts';
import { verifyNarrative } from './verifyNarrative';

export type AnalysisContent = Pick<Analysis, 'summary' | 'fullStory' | 'frames' | 'missingFacts' | 'figures'>;

/** Drops whatever in `draft` the text of `articles` does not bear out, and attaches the evidence for the rest. */
export function verifyDraft(draft: AnalysisDraft, articles: SourceArticle[]): AnalysisContent {
  const story = parseStory(articles);
  return {
    ...verifyNarrative(draft, story),
    frames: verifyFrames(draft.frames, story),
    missingFacts: verifyMissingFacts(draft, story),
    figures: verifyFigures(draft.figures, story),
  };
}
