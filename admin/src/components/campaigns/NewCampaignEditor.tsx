import { useNavigate } from 'react-router';
import type { CampaignValues } from '../../forms/campaignValues';
import { useCampaignForm } from '../../hooks/useCampaignForm';
import { useAddCampaign } from '../../hooks/useCampaignQueries';
import { Page } from '../layout/Page';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { CAMPAIGN_FORM_ID, CampaignFormView } from './CampaignFormView';
import { CAMPAIGNS_LINK } from './campaignsLink';
import { showSaveError } from './showSaveError';

export function NewCampaignEditor({ initialValues, notice }: { initialValues: CampaignValues; notice: string | null }) {
  const { form, releaseGuard } = useCampaignForm(initialValues);
  const createCampaign = useAddCampaign();
  const navigate = useNavigate();
  const saveDraft = form.handleSubmit((input) =>
    createCampaign.mutate(input, {
      onSuccess: ({ id }) => {
        releaseGuard();
        void navigate(`/campaigns/${id}`, { replace: true });
      },
      onError: (error) => showSaveError(form, error),
    }),
  );
  return (
    <Page
      title="New campaign"
      description="Readers see nothing until you publish the draft."
      backLink={CAMPAIGNS_LINK}
      actions={
        <Button type="submit" form={CAMPAIGN_FORM_ID} variant="primary" isBusy={createCampaign.isPending}>
          Save draft
        </Button>
      }
    >
      {notice && <Notice tone="info">{notice}</Notice>}
      <CampaignFormView form={form} isDisabled={createCampaign.isPending} onSubmit={saveDraft} />
    </Page>
  );
}
