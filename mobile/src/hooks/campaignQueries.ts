import type { Campaign } from '@elsesaid/domain';
import { infiniteQueryOptions, queryOptions } from '@tanstack/react-query';
import { fetchActivities } from '../api/activities';
import {
  CAMPAIGN_PAGE_SIZE,
  type CampaignCursor,
  type CampaignFilter,
  fetchCampaign,
  fetchCampaignPage,
  fetchResponsePage,
  fetchStoryCampaigns,
  RESPONSE_PAGE_SIZE,
  type ResponseCursor,
} from '../api/campaigns';
import { queryClient } from '../store/queryClient';

/** The prefix of every query that holds a `participantCount`. */
export const CAMPAIGNS_QUERY_KEY = ['campaigns'];

export function getCampaignQuery(campaignId: string) {
  return queryOptions({
    queryKey: [...CAMPAIGNS_QUERY_KEY, 'id', campaignId],
    queryFn: () => fetchCampaign(campaignId),
  });
}

/** Lets a listed campaign open at once, and offline. */
function seedCampaignQueries(campaigns: Campaign[]): Campaign[] {
  for (const campaign of campaigns) queryClient.setQueryData(getCampaignQuery(campaign.id).queryKey, campaign);
  return campaigns;
}

export function getCampaignListQuery(filter: CampaignFilter) {
  return infiniteQueryOptions({
    queryKey: [...CAMPAIGNS_QUERY_KEY, 'list', filter],
    queryFn: async ({ pageParam }) => seedCampaignQueries(await fetchCampaignPage(filter, pageParam)),
    initialPageParam: null as CampaignCursor | null,
    getNextPageParam(page) {
      const lastCampaign = page[CAMPAIGN_PAGE_SIZE - 1];
      return lastCampaign && { closesAt: lastCampaign.closesAt, id: lastCampaign.id };
    },
    select: ({ pages }) => pages.flat(),
    meta: { isPinned: filter === 'active' },
  });
}

export function getStoryCampaignsQuery(storyId: string) {
  return queryOptions({
    queryKey: [...CAMPAIGNS_QUERY_KEY, 'story', storyId],
    queryFn: async () => seedCampaignQueries(await fetchStoryCampaigns(storyId)),
  });
}

/** A null `campaignId` lists the responses to every campaign. */
export function getResponsesQuery(campaignId: string | null) {
  return infiniteQueryOptions({
    queryKey: ['responses', campaignId],
    queryFn: ({ pageParam }) => fetchResponsePage(campaignId, pageParam),
    initialPageParam: null as ResponseCursor | null,
    getNextPageParam(page) {
      const lastResponse = page[RESPONSE_PAGE_SIZE - 1];
      return lastResponse && { publishedAt: lastResponse.publishedAt, createdAt: lastResponse.createdAt };
    },
    select: ({ pages }) => pages.flat(),
    refetchOnMount: 'always',
  });
}

export function getActivitiesQuery(userId: string) {
  return queryOptions({
    queryKey: ['activities', userId],
    queryFn: () => fetchActivities(userId),
    meta: { isPinned: true },
  });
}
