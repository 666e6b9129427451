import type { Analysis, MissingFact } from '@elsesaid/domain';
import { Megaphone, Undo2 } from 'lucide-react';
import { useWithdrawFact } from '../../hooks/useStories';
import { ButtonLink } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmButton } from '../ui/DialogButtons';
import { ExternalLink } from '../ui/Links';

function FactRow({ analysis: { storyId, frames }, fact }: { analysis: Analysis; fact: MissingFact }) {
  const withdrawFact = useWithdrawFact(storyId);
  const selectFrames = (outletIds: string[]) => frames.filter(({ outletId }) => outletIds.includes(outletId));
  return (
    <div className="space-y-3 px-6 py-4">
      <div className="flex items-start gap-4">
        <p className="min-w-0 flex-1 font-medium text-heading">{fact.fact}</p>
        <ConfirmButton
          isSmall
          icon={Undo2}
          confirmation={{
            title: 'Withdraw this fact?',
            excerpt: fact.fact,
            message: 'It leaves Missing context for good, and readers see “Corrected” with the time.',
            confirmLabel: 'Withdraw fact',
            onConfirm: () => withdrawFact.mutateAsync(fact.id),
          }}
        >
          Withdraw
        </ConfirmButton>
      </div>
      <dl className="grid grid-cols-[auto_1fr] items-baseline gap-x-4 gap-y-2 text-[13px]">
        <dt className="whitespace-nowrap text-secondary">Reported by</dt>
        <dd className="flex flex-wrap gap-x-3 gap-y-1">
          {selectFrames(fact.reportedBy).map(({ outletId, outlet, articleUrl }) => (
            <ExternalLink key={outletId} url={articleUrl}>
              {outlet}
            </ExternalLink>
          ))}
        </dd>
        <dt className="whitespace-nowrap text-secondary">Omitted by</dt>
        <dd className="flex flex-wrap gap-x-4">
          {selectFrames(fact.omittedBy).map(({ outletId, outlet, articleUrl }) => (
            <span key={outletId} className="flex items-center gap-1">
              <ExternalLink url={articleUrl}>{outlet}</ExternalLink>
              <ButtonLink
                variant="quiet"
                isSmall
                icon={Megaphone}
                aria-label={`Start campaign to ${outlet}`}
                to={`/campaigns/new?${new URLSearchParams({ storyId, factId: fact.id, outletId })}`}
              >
                Start campaign
              </ButtonLink>
            </span>
          ))}
        </dd>
      </dl>
    </div>
  );
}

export function MissingFactsCard({ analysis }: { analysis: Analysis }) {
  return (
    <Card isFlush title="Missing context">
      {analysis.missingFacts.map((fact) => (
        <FactRow key={fact.id} analysis={analysis} fact={fact} />
      ))}
      {analysis.missingFacts.length === 0 && <p className="px-6 py-4 text-secondary">No fact is listed as missing.</p>}
    </Card>
  );
}
