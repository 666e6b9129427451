import type { ServerServices } from '../../serverServices';
import { getAnalysisRecords } from './analysisRecord';

const MAX_RESUMED_STORY_COUNT = 500;

/** Queues the runs that a crash or a long outage left unfinished. */
export async function resumeDueAnalyses({ firestore, taskQueue }: Pick<ServerServices, 'firestore' | 'taskQueue'>) {
  const dueRecords = await getAnalysisRecords(firestore)
    .where('isDue', '==', true)
    .select()
    .limit(MAX_RESUMED_STORY_COUNT)
    .get();
  await Promise.all(dueRecords.docs.map(({ id }) => taskQueue.enqueue('analyzeStory', { storyId: id })));
}
