import type { FramingCorrection, ReviewQueue, Story, StoryCorrection, StoryDetail } from '@elsesaid/domain';
import { getJson, postJson } from './client';

const getStoryPath = (storyId: string) => `api/stories/${encodeURIComponent(storyId)}`;

export const fetchReviewQueue = () => getJson<ReviewQueue>('api/review');
export const fetchStories = (q: string, view: string) => getJson<Story[]>('api/stories', { q, view });
export const fetchStory = (storyId: string) => getJson<StoryDetail>(getStoryPath(storyId));

export const correctStory = (storyId: string, correction: StoryCorrection) =>
  postJson(`${getStoryPath(storyId)}/correct`, correction);
export const hideStory = (storyId: string) => postJson(`${getStoryPath(storyId)}/hide`);
export const restoreStory = (storyId: string) => postJson(`${getStoryPath(storyId)}/restore`);
export const retryAnalysis = (storyId: string) => postJson(`${getStoryPath(storyId)}/retry`);
export const mergeStory = (storyId: string, targetId: string) =>
  postJson(`${getStoryPath(storyId)}/merge`, { targetId });
export const moveArticleOut = (storyId: string, articleId: string) =>
  postJson(`${getStoryPath(storyId)}/articles/${articleId}/move-out`);
export const withdrawFact = (storyId: string, factId: string) =>
  postJson(`${getStoryPath(storyId)}/facts/${factId}/withdraw`);
export const withdrawQuote = (storyId: string, quote: string) =>
  postJson(`${getStoryPath(storyId)}/quotes/withdraw`, { quote });
export const correctFraming = (storyId: string, outletId: string, correction: FramingCorrection) =>
  postJson(`${getStoryPath(storyId)}/frames/${outletId}/correct`, correction);
export const resolveReports = (storyId: string, reportIds: string[]) =>
  postJson(`${getStoryPath(storyId)}/reports/resolve`, { reportIds });
