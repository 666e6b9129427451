import type { Campaign } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import type { UseQueryResult } from '@tanstack/react-query';
import { Header } from '../ui/Header';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { SkeletonCards } from '../ui/Skeleton';
import { ErrorPanel, StatePanel } from '../ui/StatePanel';

/** Shown while `query` has no campaign: it is loading, it failed, or the campaign does not exist. */
export function MissingCampaignScreen({ query }: { query: UseQueryResult<Campaign | null> }) {
  const navigation = useNavigation();

  function renderContent() {
    if (query.isFetching || query.isPending) return <SkeletonCards label="Loading campaign" />;
    if (query.error)
      return <ErrorPanel title="Couldn’t load this campaign" error={query.error} onRetry={query.refetch} />;
    return (
      <StatePanel
        icon="megaphone-outline"
        title="Campaign not found"
        message="The link may be incomplete, or the campaign isn’t published."
        action={{
          label: 'See campaigns',
          onPress: () => navigation.navigate('Tabs', { screen: 'Action' }, { pop: true }),
        }}
      />
    );
  }

  return (
    <Screen>
      <Header />
      <ScreenScrollView>{renderContent()}</ScreenScrollView>
    </Screen>
  );
}
