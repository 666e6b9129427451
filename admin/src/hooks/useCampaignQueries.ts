import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import * as campaignsApi from '../api/campaigns';
import { useChange } from './useChange';

export const useCampaignList = (state: string | null) =>
  useInfiniteQuery({
    queryKey: ['campaigns', state],
    queryFn: ({ pageParam }) => campaignsApi.fetchCampaignPage(state, pageParam),
    initialPageParam: null as string | null,
    getNextPageParam: ({ nextCursor }) => nextCursor,
    select: ({ pages }) => pages.flatMap(({ campaigns }) => campaigns),
  });

export const useCampaign = (campaignId: string) =>
  useQuery({ queryKey: ['campaign', campaignId], queryFn: () => campaignsApi.fetchCampaign(campaignId) });

export const useAddCampaign = () => useChange(campaignsApi.createCampaign, 'Draft saved');
export const useUpdateCampaign = () => useChange(campaignsApi.updateCampaign, 'Campaign saved');
export const usePublishCampaign = () => useChange(campaignsApi.publishCampaign, 'Campaign published');
export const useCloseCampaign = () => useChange(campaignsApi.closeCampaign, 'Campaign closed');
export const useDeleteCampaign = () => useChange(campaignsApi.deleteCampaign, 'Draft deleted');
export const usePublishResponse = () => useChange(campaignsApi.publishResponse, 'Response published');
export const useWithdrawResponse = () => useChange(campaignsApi.withdrawResponse, 'Response withdrawn');
