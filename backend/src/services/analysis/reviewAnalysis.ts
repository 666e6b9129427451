import type { Analysis, FramingCorrection } from '@elsesaid/domain';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { getStories } from '../collections';
import {
  type AnalysisCorrections,
  EMPTY_ANALYSIS_RECORD,
  getAnalysisRecords,
  getCorrectedAnalysis,
  listFactTexts,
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

/** `getChanges` receives the analysis as readers see it, and may throw a refusal. */
async function storeCorrection(
  { firestore, getCurrentTime }: ReviewServices,
  storyId: string,
  getChanges: (analysis: Analysis, corrections: AnalysisCorrections) => Partial<AnalysisCorrections>,
): Promise<void> {
  const reference = getAnalysisRecords(firestore).doc(storyId);
  await firestore.runTransaction(async (transaction) => {
    const record = (await transaction.get(reference)).data();
    const analysis = getCorrectedAnalysis(record);
    if (!record || !analysis) throw new RefusalError('not-found', 'This story has no analysis to correct.');
    const corrections = { ...record.corrections, ...getChanges(analysis, record.corrections) };
    transaction.set(reference, { ...record, corrections });
    transaction.update(getStories(firestore).doc(storyId), { correctedAt: getCurrentTime() });
  });
}

const createAbsenceRefusal = (name: string) => new RefusalError('not-found', `This ${name} is not in the analysis.`);

export function withdrawFact(services: ReviewServices, storyId: string, factId: string) {
  return storeCorrection(services, storyId, ({ missingFacts }, { withdrawnFactTexts }) => {
    const fact = missingFacts.find(({ id }) => id === factId);
    if (!fact) throw createAbsenceRefusal('fact');
    return { withdrawnFactTexts: [...withdrawnFactTexts, ...listFactTexts(fact)] };
  });
}

export function withdrawQuote(services: ReviewServices, storyId: string, quote: string) {
  return storeCorrection(services, storyId, ({ frames }, { withdrawnQuotes }) => {
    if (!frames.some((frame) => frame.quote === quote)) throw createAbsenceRefusal('quote');
    return { withdrawnQuotes: [...withdrawnQuotes, quote] };
  });
}

/** A label other than neutral needs a phrase of the outlet's headline, which readers see as its grounds. */
export function correctFraming(
  services: ReviewServices,
  storyId: string,
  outletId: string,
  { framing, phrase }: FramingCorrection,
) {
  return storeCorrection(services, storyId, ({ frames }, { framingByOutletId }) => {
    const frame = frames.find((candidate) => candidate.outletId === outletId);
    if (!frame) throw createAbsenceRefusal('outlet');
    if (framing !== 'neutral' && (phrase === '' || !frame.headline.includes(phrase))) {
      throw new RefusalError('invalid-argument', 'Copy the words exactly from the headline', { field: 'phrase' });
    }
    const correction = { framing, phrase: framing === 'neutral' ? '' : phrase };
    return { framingByOutletId: { ...framingByOutletId, [outletId]: correction } };
  });
}
