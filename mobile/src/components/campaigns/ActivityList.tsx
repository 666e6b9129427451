import { useQueryClient } from '@tanstack/react-query';
import { CAMPAIGNS_QUERY_KEY } from '../../hooks/campaignQueries';
import { syncPendingAnswers } from '../../hooks/syncPendingAnswers';
import { useActivityEntries } from '../../hooks/useActivityEntries';
import { useNow } from '../../hooks/useNow';
import { StatePanel } from '../ui/StatePanel';
import { ActivityCard } from './ActivityCard';
import { QueryList } from './QueryList';

export function ActivityList({ onBrowseCampaigns }: { onBrowseCampaigns: () => void }) {
  const queryClient = useQueryClient();
  const { query, entries } = useActivityEntries();
  const now = useNow();
  // The cards read their response counts from the campaigns.
  const refetch = () =>
    Promise.all([
      syncPendingAnswers(),
      query.refetch(),
      queryClient.invalidateQueries({ queryKey: CAMPAIGNS_QUERY_KEY }),
    ]);

  return (
    <QueryList
      query={{ ...query, refetch }}
      items={entries}
      contentName="your activity"
      emptyPanel={
        <StatePanel
          icon="paper-plane-outline"
          title="No activity yet"
          message="Your drafts and sent messages appear here, with any response. Only you can read them."
          action={{ label: 'See campaigns', onPress: onBrowseCampaigns }}
        />
      }
      getKey={({ campaignId }) => campaignId}
      renderCard={(entry) => <ActivityCard entry={entry} now={now} />}
    />
  );
}
