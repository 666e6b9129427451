import { isCampaignOpen } from '@elsesaid/domain';
import { useQuery } from '@tanstack/react-query';
import { CampaignButtons, CampaignClosedButton } from '../components/campaigns/CampaignButtons';
import { CampaignDetails } from '../components/campaigns/CampaignDetails';
import { MissingCampaignScreen } from '../components/campaigns/MissingCampaignScreen';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { RefreshControl } from '../components/ui/RefreshControl';
import { Screen, ScreenScrollView } from '../components/ui/Screen';
import { StaleDataBanner } from '../components/ui/StaleDataBanner';
import { getCampaignQuery } from '../hooks/campaignQueries';
import { shareCampaign } from '../hooks/share';
import { useActivityEntry } from '../hooks/useActivityEntries';
import { useNow } from '../hooks/useNow';
import type { ScreenProps } from '../navigation/routes';

export function CampaignScreen({ route }: ScreenProps<'Campaign'>) {
  const { campaignId } = route.params;
  const query = useQuery({ ...getCampaignQuery(campaignId), refetchOnMount: 'always' });
  const entry = useActivityEntry(campaignId);
  const now = useNow();
  const campaign = query.data;
  if (!campaign) return <MissingCampaignScreen query={query} />;

  return (
    <Screen
      footer={
        isCampaignOpen(campaign, now) ? <CampaignButtons campaign={campaign} entry={entry} /> : <CampaignClosedButton />
      }
    >
      <Header
        actions={<IconButton icon="share-outline" label="Share campaign" onPress={() => shareCampaign(campaign)} />}
      />
      <ScreenScrollView refreshControl={<RefreshControl onRefresh={query.refetch} />}>
        <StaleDataBanner error={query.error} updatedAt={query.dataUpdatedAt} />
        <CampaignDetails campaign={campaign} entry={entry} now={now} />
      </ScreenScrollView>
    </Screen>
  );
}
