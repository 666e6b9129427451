import { splitSearchWords } from '@elsesaid/domain';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { searchStories } from '../api/search';
import { filterStories } from '../search/localSearch';
import { useUserId } from '../store/sessionStore';
import { listCachedStories } from './listCachedStories';
import { useIsOffline } from './useIsOffline';
import { useTopics } from './useTopics';

const DEBOUNCE_DELAY_MS = 300;

function useDebouncedText(text: string): string {
  const [debouncedText, setDebouncedText] = useState(text);
  useEffect(() => {
    const timer = setTimeout(() => setDebouncedText(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return debouncedText;
}

/** Searches the server, or the stories on the device when offline. `stories` is undefined until there is a result. */
export function useStorySearch(query: string) {
  const userId = useUserId();
  const words = splitSearchWords(useDebouncedText(query));
  const hasWords = words.length > 0;
  const serverSearch = useQuery({
    queryKey: ['search', words],
    queryFn: () => searchStories(words),
    enabled: hasWords,
    placeholderData: keepPreviousData,
    gcTime: 0,
    meta: { isPersisted: false },
  });
  const isOffline = useIsOffline(serverSearch.error);
  const { data: topics = [] } = useTopics();
  const { data: cachedStories } = useQuery({
    queryKey: ['cachedStories'],
    queryFn: () => listCachedStories(userId),
    enabled: isOffline,
    gcTime: 0,
    meta: { isPersisted: false },
  });

  const { data, error, dataUpdatedAt, isPlaceholderData, refetch } = serverSearch;
  const stories = isOffline ? cachedStories && filterStories(cachedStories, topics, words) : data;
  return {
    stories: hasWords ? stories : undefined,
    /** True while `stories` is still the result of the previous query. */
    isOutdated: isPlaceholderData && !isOffline,
    fetchedAt: isOffline ? 0 : dataUpdatedAt,
    isOffline,
    error,
    refetch,
  };
}
