import type { Campaign, CampaignResponse } from '@elsesaid/domain';
import { convertToValues } from '../../forms/campaignValues';
import { formatCount } from '../../format/formatCount';
import { useCampaignConflict, useCampaignForm } from '../../hooks/useCampaignForm';
import { useUpdateCampaign } from '../../hooks/useCampaignQueries';
import { Page } from '../layout/Page';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { CAMPAIGN_FORM_ID, CampaignFormView } from './CampaignFormView';
import { CampaignStatePill, isCampaignClosed } from './CampaignPills';
import { CAMPAIGNS_LINK } from './campaignsLink';
import { CampaignStateButtons } from './CampaignStateButtons';
import { ConflictDialog } from './ConflictDialog';
import { ResponsesCard } from './ResponsesCard';
import { showSaveError } from './showSaveError';

export function CampaignEditor({ campaign, responses }: { campaign: Campaign; responses: CampaignResponse[] }) {
  const { form, releaseGuard } = useCampaignForm(convertToValues(campaign));
  const conflict = useCampaignConflict(form, campaign);
  const updateCampaign = useUpdateCampaign();
  const { isDirty, isSubmitting } = form.formState;
  const isDraft = campaign.state === 'draft';
  const isClosed = isCampaignClosed(campaign);

  const saveEdits = form.handleSubmit(async ({ revision, ...input }) => {
    try {
      form.reset(convertToValues(await updateCampaign.mutateAsync({ id: campaign.id, revision, input })));
    } catch (error) {
      showSaveError(form, error);
    }
  });

  const description = (
    <span className="flex flex-wrap items-center gap-2">
      <CampaignStatePill campaign={campaign} />
      {!isDraft && <span>{formatCount(campaign.participantCount, 'participant')}</span>}
      {isDirty && <span className="font-medium text-warning">Unsaved changes</span>}
    </span>
  );
  const actions = !isClosed && (
    <>
      <CampaignStateButtons campaign={campaign} hasUnsavedChanges={isDirty} onDelete={releaseGuard} />
      <Button
        type="submit"
        form={CAMPAIGN_FORM_ID}
        variant={isDirty ? 'primary' : 'secondary'}
        disabled={!isDirty}
        isBusy={isSubmitting}
      >
        Save
      </Button>
    </>
  );
  return (
    <Page title="Campaign" description={description} backLink={CAMPAIGNS_LINK} actions={actions}>
      {isClosed && (
        <Notice tone="info">This campaign is closed and can’t be edited. You can still publish responses.</Notice>
      )}
      {!isDraft && <ResponsesCard campaign={campaign} responses={responses} />}
      <CampaignFormView form={form} isDisabled={isClosed || updateCampaign.isPending} onSubmit={saveEdits} />
      {conflict && !isSubmitting && <ConflictDialog conflict={conflict} />}
    </Page>
  );
}
