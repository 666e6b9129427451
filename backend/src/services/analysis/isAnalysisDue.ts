import { MIN_ANALYSIS_SOURCE_COUNT, REANALYSIS_SOURCE_COUNT } from '@elsesaid/domain';

interface StoryContents {
  articleIds: string[];
  sourceCount: number;
}

/** Due at 3 sources, after each 3 more, and when an editor has moved an analysed article out of the story. */
export function isAnalysisDue(lastRun: StoryContents, story: StoryContents): boolean {
  const currentIds = new Set(story.articleIds);
  if (lastRun.articleIds.some((id) => !currentIds.has(id))) return true;

  const hasRun = lastRun.sourceCount > 0;
  return story.sourceCount >= (hasRun ? lastRun.sourceCount + REANALYSIS_SOURCE_COUNT : MIN_ANALYSIS_SOURCE_COUNT);
}
