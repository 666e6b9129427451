import { type Feed, getFeedStatus, type Outlet } from '@elsesaid/domain';
import { Plus, Rss } from 'lucide-react';
import { Page } from '../components/layout/Page';
import { OutletCard } from '../components/outlets/OutletCard';
import { OutletDialog } from '../components/outlets/OutletDialog';
import { Card } from '../components/ui/Card';
import { DialogButton } from '../components/ui/DialogButtons';
import { EmptyPanel } from '../components/ui/EmptyPanel';
import { SearchBox, Segments } from '../components/ui/Filters';
import { QueryView } from '../components/ui/QueryView';
import { matchesSearch } from '../forms/matchesSearch';
import { useOutlets } from '../hooks/useCatalogue';
import { useSearchParameter } from '../hooks/useSearchParameter';

type OutletEntry = { outlet: Outlet; feeds: Feed[] };

const needsAttention = ({ outlet, feeds }: OutletEntry) =>
  !outlet.isPaused && (feeds.length === 0 || feeds.some((feed) => ['failing', 'stale'].includes(getFeedStatus(feed))));
const hasPause = ({ outlet, feeds }: OutletEntry) => outlet.isPaused || feeds.some(({ isPaused }) => isPaused);

function isInView(entry: OutletEntry, view: string): boolean {
  if (view === 'attention') return needsAttention(entry);
  return view !== 'paused' || hasPause(entry);
}

export function OutletsPage() {
  const [searchText, setSearchText] = useSearchParameter('q');
  const [view, setView] = useSearchParameter('view');
  const query = useOutlets();
  const entries = query.data ?? [];
  const viewOptions = {
    '': `All (${entries.length})`,
    attention: `Need attention (${entries.filter(needsAttention).length})`,
    paused: `Paused (${entries.filter(hasPause).length})`,
  };
  const visibleEntries = entries
    .filter((entry) => isInView(entry, view))
    .filter(({ outlet }) => matchesSearch(searchText, [outlet.name, ...outlet.domains]))
    .sort((a, b) => Number(needsAttention(b)) - Number(needsAttention(a)));

  const addButton = (
    <DialogButton
      variant="primary"
      icon={Plus}
      renderDialog={(close) => <OutletDialog outlet={null} onClose={close} />}
    >
      Add outlet
    </DialogButton>
  );
  return (
    <Page
      title="Outlets and feeds"
      description="Outlets with a failing, stale or missing feed come first."
      actions={addButton}
    >
      <QueryView query={query}>
        {() => (
          <>
            <div className="flex gap-4">
              <SearchBox label="Search outlets" value={searchText} onChange={setSearchText} />
              <Segments label="Outlets to list" options={viewOptions} value={view} onChange={setView} />
            </div>
            <div className="space-y-4">
              {visibleEntries.map((entry) => (
                <OutletCard key={entry.outlet.id} {...entry} />
              ))}
              {visibleEntries.length === 0 && (
                <Card isFlush>
                  <EmptyPanel
                    icon={Rss}
                    title="No outlets here"
                    message="Change the search or the filter, or add an outlet."
                  />
                </Card>
              )}
            </div>
          </>
        )}
      </QueryView>
    </Page>
  );
}
