import type { Outlet } from '@elsesaid/domain';
import { OutletRow } from '../components/account/OutletRow';
import { Header } from '../components/ui/Header';
import { RefreshControl } from '../components/ui/RefreshControl';
import { RowGroup } from '../components/ui/RowGroup';
import { Screen, ScreenScrollView } from '../components/ui/Screen';
import { SkeletonCards } from '../components/ui/Skeleton';
import { StaleDataBanner } from '../components/ui/StaleDataBanner';
import { ErrorPanel, StatePanel } from '../components/ui/StatePanel';
import { Text } from '../components/ui/Text';
import { useOutlets } from '../hooks/useOutlets';

function OutletGroup({ title, outlets }: { title: string; outlets: Outlet[] }) {
  if (outlets.length === 0) return null;
  return (
    <RowGroup title={`${title} · ${outlets.length}`}>
      {outlets.map((outlet) => (
        <OutletRow key={outlet.id} outlet={outlet} />
      ))}
    </RowGroup>
  );
}

export function OutletsScreen() {
  const { data: outlets, error, dataUpdatedAt, refetch } = useOutlets();

  function renderBody() {
    if (!outlets && error) return <ErrorPanel title="Couldn’t load outlets" error={error} onRetry={refetch} />;
    if (!outlets) return <SkeletonCards label="Loading outlets" />;
    if (outlets.length === 0)
      return <StatePanel icon="newspaper-outline" title="No outlets yet" message="Pull to refresh." />;
    return (
      <>
        <StaleDataBanner error={error} updatedAt={dataUpdatedAt} />
        <Text variant="detail">
          Stories come from these outlets’ own feeds. We say that a report leaves a fact out only when we have read all
          of it.
        </Text>
        <OutletGroup
          title="Full articles where available"
          outlets={outlets.filter((outlet) => outlet.isFullTextAllowed)}
        />
        <OutletGroup title="Headlines and excerpts" outlets={outlets.filter((outlet) => !outlet.isFullTextAllowed)} />
      </>
    );
  }

  return (
    <Screen>
      <Header title="Outlets we read" />
      <ScreenScrollView refreshControl={<RefreshControl onRefresh={refetch} />}>{renderBody()}</ScreenScrollView>
    </Screen>
  );
}
