import { Inbox } from 'lucide-react';
import { Page } from '../components/layout/Page';
import { FailingFeedsCard } from '../components/overview/FailingFeedsCard';
import { HourlyChart } from '../components/overview/HourlyChart';
import { JobsCard } from '../components/overview/JobsCard';
import { StatTiles } from '../components/overview/StatTiles';
import { ButtonLink } from '../components/ui/Button';
import { QueryView } from '../components/ui/QueryView';
import { useOverview } from '../hooks/useMonitoring';

export function OverviewPage() {
  const reviewLink = (
    <ButtonLink to="/review" variant="primary" icon={Inbox}>
      Start reviewing
    </ButtonLink>
  );
  return (
    <Page title="Overview" description="What needs an editor, and whether the news is arriving." actions={reviewLink}>
      <QueryView query={useOverview()}>
        {(overview) => (
          <div className="space-y-4">
            <StatTiles overview={overview} />
            <div className="grid grid-cols-1 items-start gap-4 md:grid-cols-2">
              <HourlyChart title="New articles per hour" hours={overview.articlesPerHour} />
              <HourlyChart title="New stories per hour" hours={overview.storiesPerHour} />
              <FailingFeedsCard overview={overview} />
              <JobsCard jobRuns={overview.jobRuns} />
            </div>
          </div>
        )}
      </QueryView>
    </Page>
  );
}
