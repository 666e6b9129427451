import type { Overview } from '@elsesaid/domain';
import { CircleCheck } from 'lucide-react';
import { describeFeedHealth } from '../outlets/describeFeedHealth';
import { Card } from '../ui/Card';
import { EmptyPanel } from '../ui/EmptyPanel';
import { TextLink } from '../ui/Links';

export function FailingFeedsCard({ overview: { failingFeeds, failingFeedCount } }: { overview: Overview }) {
  return (
    <Card isFlush title="Failing feeds">
      {failingFeeds.map((feed) => (
        <div key={feed.id} className="space-y-0.5 px-6 py-3">
          <TextLink to={`/outlets?${new URLSearchParams({ q: feed.outletName })}`}>{feed.outletName}</TextLink>
          <p className="truncate text-[13px] text-secondary">{feed.url}</p>
          <p className="text-[13px] text-danger">{describeFeedHealth(feed)}</p>
        </div>
      ))}
      {failingFeedCount > failingFeeds.length && (
        <p className="px-6 py-3">
          <TextLink to="/outlets?view=attention">See all {failingFeedCount}</TextLink>
        </p>
      )}
      {failingFeedCount === 0 && (
        <EmptyPanel
          icon={CircleCheck}
          title="No feed is failing"
          message="A feed is listed here when its last poll failed."
        />
      )}
    </Card>
  );
}
