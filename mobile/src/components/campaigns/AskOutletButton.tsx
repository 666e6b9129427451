import { type Campaign, isCampaignOpen } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { getStoryCampaignsQuery } from '../../hooks/campaignQueries';
import { useNow } from '../../hooks/useNow';
import { Button } from '../ui/Button';

interface AskOutletButtonProps {
  storyId: string;
  factId: string;
  /** The outlets that omit the fact. */
  outletIds: string[];
  /** Called before the campaign opens, so that the evidence sheet can close. */
  onNavigate: () => void;
}

/** One button per open campaign that asks one of `outletIds` for this fact, or for no fact in particular. */
export function AskOutletButton({ storyId, factId, outletIds, onNavigate }: AskOutletButtonProps) {
  const navigation = useNavigation();
  const { data: campaigns = [] } = useQuery(getStoryCampaignsQuery(storyId));
  const now = useNow();
  const isRelevant = (campaign: Campaign) =>
    isCampaignOpen(campaign, now) &&
    outletIds.some((outletId) => outletId === campaign.outletId) &&
    (campaign.factId === null || campaign.factId === factId);

  return campaigns.filter(isRelevant).map(({ id, target }) => (
    <Button
      key={id}
      label={`Ask ${target} to add it`}
      icon="megaphone-outline"
      variant="secondary"
      onPress={() => {
        onNavigate();
        navigation.navigate('Campaign', { campaignId: id });
      }}
    />
  ));
}
