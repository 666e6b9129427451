import { useInfiniteQuery } from '@tanstack/react-query';
import { QueryList } from '../components/campaigns/QueryList';
import { ResponseCard } from '../components/campaigns/ResponseCard';
import { Header } from '../components/ui/Header';
import { Screen } from '../components/ui/Screen';
import { StatePanel } from '../components/ui/StatePanel';
import { getResponsesQuery } from '../hooks/campaignQueries';
import type { ScreenProps } from '../navigation/routes';

export function ResponsesScreen({ navigation, route }: ScreenProps<'Responses'>) {
  const query = useInfiniteQuery(getResponsesQuery(route.params?.campaignId ?? null));
  return (
    <Screen>
      <Header title="Responses" />
      <QueryList
        query={query}
        items={query.data ?? []}
        contentName="responses"
        emptyPanel={
          <StatePanel
            icon="mail-open-outline"
            title="No responses yet"
            message="When an organisation answers a campaign, we publish its reply here with the source document."
          />
        }
        getKey={({ id }) => id}
        renderCard={(response) => (
          <ResponseCard
            response={response}
            onOpenCampaign={() => navigation.navigate('Campaign', { campaignId: response.campaignId })}
          />
        )}
      />
    </Screen>
  );
}
