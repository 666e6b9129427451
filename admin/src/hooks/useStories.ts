import { type FramingCorrection, MINUTE_MS, SECOND_MS, type StoryCorrection } from '@elsesaid/domain';
import { keepPreviousData, skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import * as storiesApi from '../api/stories';
import { useChange } from './useChange';

const ANALYSIS_POLL_INTERVAL_MS = 3 * SECOND_MS;
const SEARCH_DEBOUNCE_MS = 250;

export const useReviewQueue = () =>
  useQuery({
    queryKey: ['review'],
    queryFn: storiesApi.fetchReviewQueue,
    refetchInterval: ({ state }) =>
      state.data?.items.some(({ isAnalysisDue }) => isAnalysisDue) ? ANALYSIS_POLL_INTERVAL_MS : MINUTE_MS,
  });

/** Lists the stories of `view` while `searchText` is blank. */
export function useStorySearch(searchText: string, view: 'top' | 'hidden') {
  const [debouncedText, setDebouncedText] = useState(searchText.trim());
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(searchText.trim()), SEARCH_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [searchText]);
  return useQuery({
    queryKey: ['stories', debouncedText, view],
    queryFn: () => storiesApi.fetchStories(debouncedText, view),
    placeholderData: keepPreviousData,
  });
}

export const useStory = (storyId: string | null) =>
  useQuery({
    queryKey: ['story', storyId],
    queryFn: storyId ? () => storiesApi.fetchStory(storyId) : skipToken,
    refetchInterval: ({ state }) => (state.data?.isAnalysisDue ? ANALYSIS_POLL_INTERVAL_MS : false),
  });

export const useCorrectStory = (storyId: string) =>
  useChange((correction: StoryCorrection) => storiesApi.correctStory(storyId, correction), 'Story corrected');
export const useHideStory = (storyId: string) => useChange(() => storiesApi.hideStory(storyId), 'Story hidden');
export const useRestoreStory = (storyId: string) => useChange(() => storiesApi.restoreStory(storyId), 'Story restored');
export const useRetryAnalysis = (storyId: string) =>
  useChange(() => storiesApi.retryAnalysis(storyId), 'Analysis started');
export const useMergeStory = (storyId: string) =>
  useChange((targetId: string) => storiesApi.mergeStory(storyId, targetId), 'Stories merged');
export const useMoveArticleOut = (storyId: string) =>
  useChange((articleId: string) => storiesApi.moveArticleOut(storyId, articleId), 'Article moved out');
export const useWithdrawFact = (storyId: string) =>
  useChange((factId: string) => storiesApi.withdrawFact(storyId, factId), 'Fact withdrawn');
export const useWithdrawQuote = (storyId: string) =>
  useChange((quote: string) => storiesApi.withdrawQuote(storyId, quote), 'Quote withdrawn');
export const useCorrectFraming = (storyId: string, outletId: string) =>
  useChange(
    (correction: FramingCorrection) => storiesApi.correctFraming(storyId, outletId, correction),
    'Framing corrected',
  );
export const useResolveReports = (storyId: string) =>
  useChange((reportIds: string[]) => storiesApi.resolveReports(storyId, reportIds), 'Marked as resolved');
