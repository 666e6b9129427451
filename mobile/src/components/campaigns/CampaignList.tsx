import { isCampaignOpen } from '@elsesaid/domain';
import { useInfiniteQuery } from '@tanstack/react-query';
import { getCampaignListQuery } from '../../hooks/campaignQueries';
import { useNow } from '../../hooks/useNow';
import { StatePanel } from '../ui/StatePanel';
import { CampaignCard } from './CampaignCard';
import { QueryList } from './QueryList';

const EMPTY_PANELS = {
  active: {
    icon: 'megaphone-outline',
    title: 'No campaigns right now',
    message: 'When a report leaves out something that matters, we start one here. Pull to refresh.',
  },
  closed: {
    icon: 'archive-outline',
    title: 'No closed campaigns yet',
    message: 'A campaign moves here after its deadline, with what came of it.',
  },
} as const;

export function CampaignList({ filter }: { filter: keyof typeof EMPTY_PANELS }) {
  const query = useInfiniteQuery(getCampaignListQuery(filter));
  const now = useNow();
  // A cached page may hold a campaign whose deadline has passed since.
  const campaigns = (query.data ?? []).filter((campaign) => filter === 'closed' || isCampaignOpen(campaign, now));
  return (
    <QueryList
      query={query}
      items={campaigns}
      contentName="campaigns"
      emptyPanel={<StatePanel {...EMPTY_PANELS[filter]} />}
      getKey={({ id }) => id}
      renderCard={(campaign) => <CampaignCard campaign={campaign} now={now} showsOutcome={filter === 'closed'} />}
    />
  );
}
