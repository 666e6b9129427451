import type { Comparison } from '@elsesaid/domain';
import type { ServerServices } from '../../serverServices';
import { readStoryHeadlines } from '../stories/readStoryHeadlines';
import { getAnalysisRecords, getCorrectedAnalysis } from './analysisRecord';

/** Returns null for a hidden or unknown story. Costs two reads, made in parallel, unless the story was merged. */
export async function readComparison(
  services: Pick<ServerServices, 'firestore'>,
  storyId: string,
): Promise<Comparison | null> {
  const records = getAnalysisRecords(services.firestore);
  const [story, requestedRecord] = await Promise.all([
    readStoryHeadlines(services, storyId),
    records.doc(storyId).get(),
  ]);
  if (!story) return null;
  const record = story.storyId === storyId ? requestedRecord : await records.doc(story.storyId).get();
  return { ...story, analysis: getCorrectedAnalysis(record.data()) };
}
