import { MAX_OPEN_REPORT_COUNT, type ReviewItem, type ReviewQueue } from '@elsesaid/domain';
import type { Firestore } from 'firebase-admin/firestore';
import type { ServerServices } from '../../serverServices';
import { getAnalysisRecords } from '../analysis/analysisRecord';
import { getStories } from '../collections';
import { getReports } from '../reports/reportProblem';
import { readDocuments } from '../stories/readDocuments';
import { resolveStory } from '../stories/resolveStory';

const MAX_FLAGGED_STORY_COUNT = 100;

type ReadServices = Pick<ServerServices, 'firestore'>;

export const queryFlaggedStories = (firestore: Firestore) =>
  getStories(firestore).where('status', '==', 'flagged').where('isListed', '==', true).orderBy('sourceCount', 'desc');

export const queryOpenReports = (firestore: Firestore) =>
  getReports(firestore).where('isResolved', '==', false).orderBy('sourceCount', 'desc');

/** Returns the story that each id stands for after merges. */
async function resolveStories(services: ReadServices, storyIds: string[]) {
  const stories = await readDocuments(getStories(services.firestore), [...new Set(storyIds)]);
  const entries = stories.map(
    async (story) => [story.id, story.mergedIntoId ? await resolveStory(services, story.mergedIntoId) : story] as const,
  );
  return new Map(await Promise.all(entries));
}

/** Reads from one snapshot, so that a run that finishes meanwhile cannot appear as flagged and no longer due. */
function readFlaggedItems(firestore: Firestore): Promise<ReviewItem[]> {
  return firestore.runTransaction(
    async (transaction) => {
      const { docs } = await transaction.get(queryFlaggedStories(firestore).limit(MAX_FLAGGED_STORY_COUNT));
      if (docs.length === 0) return [];
      const references = docs.map(({ id }) => getAnalysisRecords(firestore).doc(id));
      const records = await transaction.getAll(...references, { fieldMask: ['isDue'] });
      return docs.map((snapshot, index) => ({
        story: snapshot.data(),
        isAnalysisDue: records[index]?.get('isDue') === true,
        reports: [],
      }));
    },
    { readOnly: true },
  );
}

export async function readReviewQueue(services: ReadServices): Promise<ReviewQueue> {
  const [flaggedItems, { docs }] = await Promise.all([
    readFlaggedItems(services.firestore),
    queryOpenReports(services.firestore).limit(MAX_OPEN_REPORT_COUNT).get(),
  ]);
  const reports = docs.map((snapshot) => snapshot.data()).sort((a, b) => b.createdAt - a.createdAt);
  const reportedIds = reports.map(({ storyId }) => storyId);
  const reportedStories = await resolveStories(services, reportedIds);

  const itemsByStoryId = new Map(flaggedItems.map((item) => [item.story.id, item]));
  for (const report of reports) {
    const story = reportedStories.get(report.storyId);
    if (!story) continue;
    const item = itemsByStoryId.get(story.id) ?? { story, isAnalysisDue: false, reports: [] };
    itemsByStoryId.set(story.id, { ...item, reports: [...item.reports, report] });
  }
  return {
    items: [...itemsByStoryId.values()].sort((a, b) => b.story.sourceCount - a.story.sourceCount),
    isTruncated: flaggedItems.length === MAX_FLAGGED_STORY_COUNT || reports.length === MAX_OPEN_REPORT_COUNT,
  };
}

/** Resolves only the named reports, so that one that arrived meanwhile stays open. */
export async function resolveReports({ firestore }: ReadServices, reportIds: string[]): Promise<void> {
  const reports = getReports(firestore);
  const batch = firestore.batch();
  for (const { id } of await readDocuments(reports, reportIds)) batch.update(reports.doc(id), { isResolved: true });
  await batch.commit();
}
