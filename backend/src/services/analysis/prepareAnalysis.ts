import { SECOND_MS } from '@elsesaid/domain';
import type { ServerServices } from '../../serverServices';
import { getStoryRecords } from '../stories/storyRecords';
import { EMPTY_ANALYSIS_RECORD, getAnalysisRecords } from './analysisRecord';
import { fetchStoryTexts } from './fetchStoryTexts';
import { isAnalysisDue } from './isAnalysisDue';

// Sources that join during this delay share one run.
const BURST_DELAY_MS = 30 * SECOND_MS;

/** When the story is due for an analysis, fetches its articles' text and queues the run. Safe to call at any time. */
export async function prepareAnalysis(services: ServerServices, storyId: string): Promise<void> {
  const { firestore, taskQueue } = services;
  const story = (await getStoryRecords(firestore).doc(storyId).get()).data();
  if (!story || story.mergedIntoId) return;
  const contents = { articleIds: story.articleIds, sourceCount: story.reports.length };
  const reference = getAnalysisRecords(firestore).doc(storyId);

  const isDue = await firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data() ?? EMPTY_ANALYSIS_RECORD;
    if (record.isDue) return true;
    if (!isAnalysisDue(record, contents)) return false;
    transaction.set(reference, { ...record, isDue: true });
    return true;
  });
  if (!isDue) return;

  await fetchStoryTexts(services, storyId);
  await taskQueue.enqueue('analyzeStory', { storyId }, { delayMs: BURST_DELAY_MS });
}
