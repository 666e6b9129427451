import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { getStories } from '../collections';
import {
  type AnalysisCorrections,
  EMPTY_ANALYSIS_RECORD,
  type FramingCorrection,
  getAnalysisRecords,
} from './analysisRecord';

type ReviewServices = Pick<ServerServices, 'firestore' | 'getCurrentTime'>;

/** Queues a fresh run, which supersedes one in progress. */
export async function retryAnalysis(
  { firestore, taskQueue }: Pick<ServerServices, 'firestore' | 'taskQueue'>,
  storyId: string,
) {
  const reference = getAnalysisRecords(firestore).doc(storyId);
  await firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data() ?? EMPTY_ANALYSIS_RECORD;
    transaction.set(reference, { ...record, isDue: true, runNumber: record.runNumber + 1, leaseExpiresAt: 0 });
  });
  await taskQueue.enqueue('analyzeStory', { storyId });
}

async function storeCorrection(
  { firestore, getCurrentTime }: ReviewServices,
  storyId: string,
  getChanges: (corrections: AnalysisCorrections) => Partial<AnalysisCorrections>,
): Promise<void> {
  const reference = getAnalysisRecords(firestore).doc(storyId);
  await firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    if (!record?.analysisJson) throw new RefusalError('not-found', `No analysis to correct: storyId=${storyId}`);
    transaction.update(reference, { corrections: { ...record.corrections, ...getChanges(record.corrections) } });
    transaction.update(getStories(firestore).doc(storyId), { correctedAt: getCurrentTime() });
  });
}

export function withdrawFact(services: ReviewServices, storyId: string, factId: string) {
  return storeCorrection(services, storyId, ({ withdrawnFactIds }) => ({
    withdrawnFactIds: [...withdrawnFactIds, factId],
  }));
}

export function withdrawQuote(services: ReviewServices, storyId: string, quote: string) {
  return storeCorrection(services, storyId, ({ withdrawnQuotes }) => ({
    withdrawnQuotes: [...withdrawnQuotes, quote],
  }));
}

export function correctFraming(
  services: ReviewServices,
  storyId: string,
  outletId: string,
  correction: FramingCorrection,
) {
  return storeCorrection(services, storyId, ({ framingByOutletId }) => ({
    framingByOutletId: { ...framingByOutletId, [outletId]: correction },
  }));
}
