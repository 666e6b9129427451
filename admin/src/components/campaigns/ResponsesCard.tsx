import { type Campaign, type CampaignResponse, MAX_RESPONSES_PER_CAMPAIGN } from '@elsesaid/domain';
import { Plus, Undo2 } from 'lucide-react';
import { formatCalendarDate } from '../../format/formatTime';
import { useWithdrawResponse } from '../../hooks/useCampaignQueries';
import { Card } from '../ui/Card';
import { ConfirmButton, DialogButton } from '../ui/DialogButtons';
import { ExternalLink } from '../ui/Links';
import { OutcomePill } from './CampaignPills';
import { ResponseDialog } from './ResponseDialog';

export function ResponsesCard({ campaign, responses }: { campaign: Campaign; responses: CampaignResponse[] }) {
  const withdrawResponse = useWithdrawResponse();
  const addButton = (
    <DialogButton
      isSmall
      icon={Plus}
      disabled={responses.length >= MAX_RESPONSES_PER_CAMPAIGN}
      renderDialog={(close) => <ResponseDialog campaign={campaign} onClose={close} />}
    >
      Add response
    </DialogButton>
  );
  return (
    <Card isFlush title="Responses" actions={addButton}>
      {responses.map((response) => (
        <div key={response.id} className="flex items-start gap-4 px-6 py-4">
          <div className="min-w-0 flex-1 space-y-1">
            <p className="flex flex-wrap items-center gap-2 text-secondary">
              <ExternalLink url={response.documentUrl}>{response.from}</ExternalLink>
              <OutcomePill outcome={response.outcome} />
              {formatCalendarDate(response.publishedAt)}
            </p>
            <p className="whitespace-pre-line">{response.summary}</p>
          </div>
          <ConfirmButton
            isSmall
            variant="quiet"
            icon={Undo2}
            confirmation={{
              title: 'Withdraw this response?',
              excerpt: response.summary,
              message: 'It leaves the app. Alerts that were already sent can’t be recalled.',
              confirmLabel: 'Withdraw response',
              onConfirm: () => withdrawResponse.mutateAsync(response),
            }}
          >
            Withdraw
          </ConfirmButton>
        </div>
      ))}
      {responses.length === 0 && <p className="px-6 py-4 text-secondary">No response from {campaign.target} yet.</p>}
    </Card>
  );
}
