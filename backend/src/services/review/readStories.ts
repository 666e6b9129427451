import type { Story, StoryDetail } from '@elsesaid/domain';
import { RefusalError } from '../../errors';
import type { ServerServices } from '../../serverServices';
import { getAnalysisRecords, getCorrectedAnalysis, getStoryStatus } from '../analysis/analysisRecord';
import { getStories } from '../collections';
import { readStoryArticles } from '../stories/readStoryArticles';
import { resolveStory } from '../stories/resolveStory';

const MAX_LISTED_STORY_COUNT = 50;

type ReadServices = Pick<ServerServices, 'firestore'>;

/** The top of the Feed, or the newest hidden stories; search finds the others. */
export async function listStories({ firestore }: ReadServices, view: 'top' | 'hidden'): Promise<Story[]> {
  const stories = getStories(firestore);
  const query =
    view === 'top'
      ? stories.where('isListed', '==', true).orderBy('rankScore', 'desc')
      : stories.where('status', '==', 'hidden').orderBy('updatedAt', 'desc');
  return (await query.limit(MAX_LISTED_STORY_COUNT).get()).docs.map((snapshot) => snapshot.data());
}

/** Follows merges, so the id of the returned story may differ from `storyId`. */
export async function readStoryDetail(services: ReadServices, storyId: string): Promise<StoryDetail> {
  const story = await resolveStory(services, storyId);
  if (!story) throw new RefusalError('not-found', 'This story does not exist.');
  const [articles, recordSnapshot] = await Promise.all([
    readStoryArticles(services, story.id),
    getAnalysisRecords(services.firestore).doc(story.id).get(),
  ]);
  const record = recordSnapshot.data();
  return {
    // A run may have finished between the two reads.
    story: story.status === 'hidden' ? story : { ...story, status: getStoryStatus(record) },
    articles: articles.map(({ id, outlet, title, url, publishedAt }) => ({ id, outlet, title, url, publishedAt })),
    analysis: getCorrectedAnalysis(record),
    flag: record?.flag ?? null,
    isAnalysisDue: record?.isDue ?? false,
  };
}
