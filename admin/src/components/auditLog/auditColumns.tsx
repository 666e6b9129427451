import type { AuditAction, AuditEntry } from '@elsesaid/domain';
import type { ColumnDef } from '@tanstack/react-table';
import { formatDateTime } from '../../format/formatTime';
import { TextLink } from '../ui/Links';
import { Pill } from '../ui/Pill';

const ACTION_LABELS: Record<AuditAction, string> = {
  'editor.grant': 'Granted editor access to',
  'editor.revoke': 'Revoked editor access of',
  'story.correct': 'Edited the story',
  'story.hide': 'Hid the story',
  'story.restore': 'Restored the story',
  'story.merge': 'Merged the story',
  'story.moveArticleOut': 'Moved an article out of',
  'story.retryAnalysis': 'Retried the analysis of',
  'story.withdrawFact': 'Withdrew a fact from',
  'story.withdrawQuote': 'Withdrew a quote from',
  'story.correctFraming': 'Corrected a framing label in',
  'story.resolveReports': 'Resolved reports on',
  'campaign.create': 'Drafted the campaign',
  'campaign.update': 'Edited the campaign',
  'campaign.publish': 'Published the campaign',
  'campaign.close': 'Closed the campaign',
  'campaign.delete': 'Deleted the draft',
  'campaign.publishResponse': 'Published a response to',
  'campaign.withdrawResponse': 'Withdrew a response to',
  'outlet.create': 'Added the outlet',
  'outlet.update': 'Edited the outlet',
  'feed.create': 'Added the feed',
  'feed.update': 'Edited the feed',
  'topic.create': 'Added the topic',
  'topic.update': 'Edited the topic',
};

function getSubjectPath({ action, subject }: AuditEntry): string | null {
  if (action.startsWith('story.')) return `/stories/${subject.id}`;
  return action.startsWith('campaign.') && action !== 'campaign.delete' ? `/campaigns/${subject.id}` : null;
}

function Subject({ entry }: { entry: AuditEntry }) {
  const path = getSubjectPath(entry);
  if (!path) return <span className="font-semibold text-heading">{entry.subject.label}</span>;
  return (
    <TextLink to={path} isInline>
      {entry.subject.label}
    </TextLink>
  );
}

export const AUDIT_COLUMNS: ColumnDef<AuditEntry>[] = [
  {
    header: 'Change',
    cell: ({ row: { original: entry } }) => (
      <>
        <div>
          {ACTION_LABELS[entry.action]} <Subject entry={entry} />{' '}
          {!entry.isConfirmed && <Pill tone="warning">May not have finished</Pill>}
        </div>
        {entry.details.map((detail) => (
          <p key={detail} className="mt-0.5 text-[13px] text-secondary">
            {detail}
          </p>
        ))}
      </>
    ),
  },
  {
    header: 'By',
    cell: ({ row }) => <span className="block max-w-56 truncate">{row.original.editor?.email ?? 'Operator'}</span>,
  },
  { header: 'When', cell: ({ row }) => formatDateTime(row.original.createdAt) },
];
