import { isCampaignOpen } from '@elsesaid/domain';
import { useQuery } from '@tanstack/react-query';
import { View } from 'react-native';
import { getStoryCampaignsQuery } from '../../hooks/campaignQueries';
import { useNow } from '../../hooks/useNow';
import { Text } from '../ui/Text';
import { CampaignCard } from './CampaignCard';

/** The campaigns about a story and their outcomes; most stories have none, and then nothing renders. */
export function StoryCampaigns({ storyId }: { storyId: string }) {
  const { data: campaigns = [] } = useQuery(getStoryCampaignsQuery(storyId));
  const now = useNow();
  if (campaigns.length === 0) return null;
  return (
    <View className="mt-2 gap-3">
      <Text variant="heading" role="heading">
        {campaigns.some((campaign) => isCampaignOpen(campaign, now)) ? 'Take action' : 'What readers asked for'}
      </Text>
      {campaigns.map((campaign) => (
        <CampaignCard key={campaign.id} campaign={campaign} now={now} showsOutcome />
      ))}
    </View>
  );
}
