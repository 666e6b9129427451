import { useParams } from 'react-router';
import { CampaignEditor } from '../components/campaigns/CampaignEditor';
import { CAMPAIGNS_LINK } from '../components/campaigns/campaignsLink';
import { Page } from '../components/layout/Page';
import { QueryView } from '../components/ui/QueryView';
import { useCampaign } from '../hooks/useCampaignQueries';

export function CampaignPage() {
  const { campaignId = '' } = useParams();
  const query = useCampaign(campaignId);
  if (query.data) return <CampaignEditor key={campaignId} {...query.data} />;
  return (
    <Page title="Campaign" backLink={CAMPAIGNS_LINK}>
      <QueryView query={query}>{() => null}</QueryView>
    </Page>
  );
}
