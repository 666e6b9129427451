import { DAY_MS, MINUTE_MS, type Topic } from '@elsesaid/domain';
import { useQuery } from '@tanstack/react-query';
import { fetchTopics } from '../api/topics';

const TOPICS_STALE_TIME_MS = 15 * MINUTE_MS;

export function useTopics() {
  return useQuery({
    queryKey: ['topics'],
    queryFn: fetchTopics,
    staleTime: TOPICS_STALE_TIME_MS,
    meta: { isPinned: true },
  });
}

/** Null when the topic was counted too long ago for its count to describe today. */
export function getTodayStoryCount(topic: Topic, now: number): number | null {
  return now - topic.countedAt < DAY_MS ? topic.recentStoryCount : null;
}
