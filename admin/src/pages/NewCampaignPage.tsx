import { buildCampaignDraft } from '@elsesaid/domain';
import { useSearchParams } from 'react-router';
import { CAMPAIGNS_LINK } from '../components/campaigns/campaignsLink';
import { NewCampaignEditor } from '../components/campaigns/NewCampaignEditor';
import { Page } from '../components/layout/Page';
import { QueryView } from '../components/ui/QueryView';
import { createBlankValues } from '../forms/campaignValues';
import { useStory } from '../hooks/useStories';

const PREFILLED_NOTICE =
  'Filled in from the missing fact. Check the evidence, then add the outlet’s address for corrections.';
const OUTDATED_NOTICE = 'The analysis no longer says that this outlet omits that fact, so nothing is filled in.';

/** The parameters `storyId`, `factId` and `outletId` start the campaign from a missing fact. */
export function NewCampaignPage() {
  const [parameters] = useSearchParams();
  const { storyId = null, factId = '', outletId = '' } = Object.fromEntries(parameters);
  const storyQuery = useStory(storyId);
  const blankValues = createBlankValues();
  if (!storyId) return <NewCampaignEditor key="blank" initialValues={blankValues} notice={null} />;
  if (!storyQuery.data) {
    return (
      <Page title="New campaign" backLink={CAMPAIGNS_LINK}>
        <QueryView query={storyQuery}>{() => null}</QueryView>
      </Page>
    );
  }

  const { analysis } = storyQuery.data;
  const { deadline, timeZone } = blankValues;
  const draft = analysis && buildCampaignDraft(analysis, { factId, outletId, deadline, timeZone });
  return (
    <NewCampaignEditor
      key={String(parameters)}
      initialValues={{ ...blankValues, ...draft }}
      notice={draft ? PREFILLED_NOTICE : OUTDATED_NOTICE}
    />
  );
}
