import type { Campaign } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import { openOfficialForm } from '../../hooks/handOffMessage';
import { shareCampaign } from '../../hooks/share';
import { type ActivityEntry, hasSentMessage } from '../../store/mergeActivity';
import { Button } from '../ui/Button';

export function CampaignClosedButton() {
  return <Button label="Campaign closed" icon="lock-closed-outline" disabled />;
}

/** The next step for the user in an open campaign. */
export function CampaignButtons({ campaign, entry }: { campaign: Campaign; entry: ActivityEntry | null }) {
  const navigation = useNavigation();
  const openCompose = () => navigation.navigate('Compose', { campaignId: campaign.id });
  const hasDraft = Boolean(entry?.message);

  if (hasSentMessage(entry)) {
    return <Button label="Ask others to take part" icon="share-outline" onPress={() => shareCampaign(campaign)} />;
  }
  if (campaign.method === 'email' || hasDraft) {
    const label = hasDraft ? 'Continue your message' : 'Write your message';
    return <Button label={label} icon="create-outline" onPress={openCompose} />;
  }
  return (
    <>
      <Button label="Prepare your text" icon="create-outline" onPress={openCompose} />
      <Button
        label="Open official form"
        icon="open-outline"
        variant="secondary"
        onPress={() => openOfficialForm(campaign, null)}
      />
    </>
  );
}
