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

async function readDueStoryIds(firestore: Firestore, storyIds: string[]): Promise<Set<string>> {
  if (storyIds.length === 0) return new Set();
  const references = storyIds.map((id) => getAnalysisRecords(firestore).doc(id));
  const records = await firestore.getAll(...references, { fieldMask: ['isDue'] });
  return new Set(records.filter((record) => record.get('isDue')).map(({ id }) => id));
}

export async function readReviewQueue(services: ReadServices): Promise<ReviewQueue> {
  const { firestore } = services;
  const [flagged, open] = await Promise.all([
    queryFlaggedStories(firestore).limit(MAX_FLAGGED_STORY_COUNT).get(),
    queryOpenReports(firestore).limit(MAX_OPEN_REPORT_COUNT).get(),
  ]);
  const flaggedStories = flagged.docs.map((snapshot) => snapshot.data());
  const reports = open.docs.map((snapshot) => snapshot.data()).sort((a, b) => b.createdAt - a.createdAt);
  const [reportedStories, dueStoryIds] = await Promise.all([
    resolveStories(
      services,
      reports.map(({ storyId }) => storyId),
    ),
    readDueStoryIds(
      firestore,
      flaggedStories.map(({ id }) => id),
    ),
  ]);

  const itemsByStoryId = new Map<string, ReviewItem>();
  for (const story of [...flaggedStories, ...reportedStories.values()]) {
    if (story) itemsByStoryId.set(story.id, { story, isAnalysisDue: dueStoryIds.has(story.id), reports: [] });
  }
  for (const report of reports) {
    const story = reportedStories.get(report.storyId);
    if (story) itemsByStoryId.get(story.id)?.reports.push(report);
  }
  return {
    items: [...itemsByStoryId.values()].sort((a, b) => b.story.sourceCount - a.story.sourceCount),
    isTruncated: flagged.size === MAX_FLAGGED_STORY_COUNT || open.size === MAX_OPEN_REPORT_COUNT,
  };
}

/** Resolves only the named reports, so that one that arrived meanwhile stays open. */
export async function resolveReports({ firestore }: ReadServices, reportIds: string[]): Promise<void> {
  const reports = getReports(firestore);
  const batch = firestore.batch();
  for (const { id } of await readDocuments(reports, reportIds)) batch.update(reports.doc(id), { isResolved: true });
  await batch.commit();
}
