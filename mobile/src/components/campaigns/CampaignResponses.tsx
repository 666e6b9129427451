import { useInfiniteQuery } from '@tanstack/react-query';
import { getResponsesQuery } from '../../hooks/campaignQueries';
import { SkeletonCards } from '../ui/Skeleton';
import { ErrorPanel } from '../ui/StatePanel';
import { ResponseCard } from './ResponseCard';

export function CampaignResponses({ campaignId }: { campaignId: string }) {
  const { data: responses, error, refetch } = useInfiniteQuery(getResponsesQuery(campaignId));
  if (responses) return responses.map((response) => <ResponseCard key={response.id} response={response} />);
  if (error) return <ErrorPanel title="Couldn’t load responses" error={error} onRetry={refetch} />;
  return <SkeletonCards label="Loading responses" count={1} />;
}
