import { MINUTE_MS } from '@elsesaid/domain';
import { useMutation, useQuery } from '@tanstack/react-query';
import { fetchOutlets, fetchTopics, runFeedTrial, saveFeed, saveOutlet, saveTopic } from '../api/catalogue';
import { useChange } from './useChange';

export const useOutlets = () =>
  useQuery({
    queryKey: ['outlets'],
    queryFn: fetchOutlets,
    refetchInterval: 5 * MINUTE_MS,
    select: ({ outlets, feeds }) =>
      outlets.map((outlet) => ({ outlet, feeds: feeds.filter(({ outletId }) => outletId === outlet.id) })),
  });
export const useSaveOutlet = () => useChange(saveOutlet, 'Outlet saved');
export const useSaveFeed = () => useChange(saveFeed, 'Feed saved');
export const useFeedTrial = () => useMutation({ mutationFn: runFeedTrial });

export const useTopics = () => useQuery({ queryKey: ['topics'], queryFn: fetchTopics });
export const useSaveTopic = () => useChange(saveTopic, 'Topic saved');
