import type { Campaign } from '@elsesaid/domain';
import type { ColumnDef } from '@tanstack/react-table';
import { Megaphone, Plus } from 'lucide-react';
import { CampaignStatePill, OutcomePill } from '../components/campaigns/CampaignPills';
import { Page } from '../components/layout/Page';
import { ButtonLink } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { SortableTable } from '../components/ui/SortableTable';
import { EmptyPanel } from '../components/ui/EmptyPanel';
import { Segments } from '../components/ui/Filters';
import { TextLink } from '../components/ui/Links';
import { LoadMore } from '../components/ui/LoadMore';
import { QueryView } from '../components/ui/QueryView';
import { formatNumber } from '../format/formatCount';
import { formatCalendarDate } from '../format/formatTime';
import { useCampaignList } from '../hooks/useCampaignQueries';
import { useSearchParameter } from '../hooks/useSearchParameter';

const STATE_OPTIONS = { '': 'All', draft: 'Drafts', active: 'Active', closed: 'Closed' };

const COLUMNS: ColumnDef<Campaign>[] = [
  {
    header: 'Campaign',
    cell: ({ row: { original: campaign } }) => (
      <>
        <TextLink to={`/campaigns/${campaign.id}`}>{campaign.title}</TextLink>
        <p className="text-[13px] text-secondary">{campaign.target}</p>
      </>
    ),
  },
  { header: 'State', cell: ({ row }) => <CampaignStatePill campaign={row.original} /> },
  { header: 'Deadline', cell: ({ row }) => formatCalendarDate(row.original.deadline) },
  { header: 'Participants', cell: ({ row }) => formatNumber(row.original.participantCount) },
  {
    header: 'Response',
    cell: ({ row: { original } }) =>
      original.outcome ? <OutcomePill outcome={original.outcome} /> : <span className="text-secondary">None</span>,
  },
];

export function CampaignListPage() {
  const [state, setState] = useSearchParameter('state');
  const query = useCampaignList(state || null);
  const newCampaignLink = (
    <ButtonLink to="/campaigns/new" variant="primary" icon={Plus}>
      New campaign
    </ButtonLink>
  );
  const emptyState = (
    <EmptyPanel
      icon={Megaphone}
      title="No campaigns here"
      message="Write a new one, or open a story and start one from a missing fact."
    />
  );
  return (
    <Page title="Campaigns" description="What readers can ask an organisation to answer for." actions={newCampaignLink}>
      <Segments label="State" options={STATE_OPTIONS} value={state} onChange={setState} />
      <QueryView query={query}>
        {(campaigns) => (
          <Card isFlush>
            <SortableTable
              label="Campaigns"
              columns={COLUMNS}
              rows={campaigns}
              getRowId={({ id }) => id}
              emptyState={emptyState}
            />
            <LoadMore query={query} />
          </Card>
        )}
      </QueryView>
    </Page>
  );
}
