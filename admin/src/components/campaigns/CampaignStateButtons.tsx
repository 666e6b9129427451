import type { Campaign } from '@elsesaid/domain';
import { Lock, Send, Trash2 } from 'lucide-react';
import { useNavigate } from 'react-router';
import { formatCalendarDate } from '../../format/formatTime';
import { useCloseCampaign, useDeleteCampaign, usePublishCampaign } from '../../hooks/useCampaignQueries';
import { ConfirmButton } from '../ui/DialogButtons';

interface CampaignStateButtonsProps {
  campaign: Campaign;
  /** Publishing and closing act on the stored campaign, so they wait for a save. */
  hasUnsavedChanges: boolean;
  onDelete: () => void;
}

export function CampaignStateButtons({ campaign, hasUnsavedChanges, onDelete }: CampaignStateButtonsProps) {
  const publishCampaign = usePublishCampaign();
  const closeCampaign = useCloseCampaign();
  const deleteCampaign = useDeleteCampaign();
  const navigate = useNavigate();

  if (campaign.state !== 'draft') {
    return (
      <ConfirmButton
        key="close"
        icon={Lock}
        disabled={hasUnsavedChanges}
        confirmation={{
          title: 'Close this campaign?',
          excerpt: campaign.title,
          message: 'Readers can no longer take part, and it can’t be reopened. You can still publish responses.',
          confirmLabel: 'Close campaign',
          onConfirm: () => closeCampaign.mutateAsync(campaign),
        }}
      >
        Close
      </ConfirmButton>
    );
  }

  async function deleteDraft() {
    await deleteCampaign.mutateAsync(campaign);
    onDelete();
    await navigate('/campaigns', { replace: true });
  }
  return (
    <>
      <ConfirmButton
        variant="quiet"
        icon={Trash2}
        confirmation={{
          title: 'Delete this draft?',
          excerpt: campaign.title,
          message: 'This can’t be undone.',
          confirmLabel: 'Delete draft',
          onConfirm: deleteDraft,
        }}
      >
        Delete
      </ConfirmButton>
      <ConfirmButton
        variant={hasUnsavedChanges ? 'secondary' : 'primary'}
        icon={Send}
        disabled={hasUnsavedChanges}
        confirmation={{
          title: 'Publish this campaign?',
          excerpt: campaign.title,
          message: `Every reader can write to ${campaign.recipient ?? campaign.formUrl} until the end of ${formatCalendarDate(campaign.deadline)}.`,
          confirmLabel: 'Publish campaign',
          confirmVariant: 'primary',
          onConfirm: () => publishCampaign.mutateAsync(campaign),
        }}
      >
        Publish
      </ConfirmButton>
    </>
  );
}
