import { type Campaign, isCampaignOpen } from '@elsesaid/domain';
import { useQuery } from '@tanstack/react-query';
import { getStoryCampaignsQuery } from './campaignQueries';
import { useNow } from './useNow';

/** The story's open campaigns that ask one of `outletIds` for this fact, or for no fact in particular. */
export function useFactCampaigns(storyId: string, factId: string, outletIds: string[]): Campaign[] {
  const { data: campaigns = [] } = useQuery(getStoryCampaignsQuery(storyId));
  const now = useNow();
  return campaigns.filter(
    (campaign) =>
      isCampaignOpen(campaign, now) &&
      outletIds.some((outletId) => outletId === campaign.outletId) &&
      (campaign.factId === null || campaign.factId === factId),
  );
}
