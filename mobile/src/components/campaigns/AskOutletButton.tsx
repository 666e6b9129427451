import { useNavigation } from '@react-navigation/native';
import { useFactCampaigns } from '../../hooks/useFactCampaigns';
import { Button } from '../ui/Button';

interface AskOutletButtonProps {
  storyId: string;
  factId: string;
  /** The outlets that omit the fact. */
  outletIds: string[];
  /** Called before the campaign opens, so that the evidence sheet can close. */
  onNavigate: () => void;
}

export function AskOutletButton({ storyId, factId, outletIds, onNavigate }: AskOutletButtonProps) {
  const navigation = useNavigation();
  return useFactCampaigns(storyId, factId, outletIds).map(({ id, target }) => (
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
