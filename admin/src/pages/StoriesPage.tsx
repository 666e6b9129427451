import { CATEGORY_LABELS, type Story } from '@elsesaid/domain';
import type { ColumnDef } from '@tanstack/react-table';
import { EyeOff, Newspaper, SearchX } from 'lucide-react';
import { Page } from '../components/layout/Page';
import { StoryStatusPill } from '../components/stories/StoryStatusPill';
import { Age } from '../components/ui/Age';
import { Card } from '../components/ui/Card';
import { SortableTable } from '../components/ui/SortableTable';
import { EmptyPanel } from '../components/ui/EmptyPanel';
import { SearchBox, Segments } from '../components/ui/Filters';
import { TextLink } from '../components/ui/Links';
import { QueryView } from '../components/ui/QueryView';
import { useSearchParameter } from '../hooks/useSearchParameter';
import { useStorySearch } from '../hooks/useStories';

const VIEW_OPTIONS = { '': 'Top of the Feed', hidden: 'Hidden' };

const EMPTY_STATES = {
  search: { icon: SearchX, title: 'No story matches', message: 'Try fewer words, or an outlet’s name.' },
  top: { icon: Newspaper, title: 'No stories yet', message: 'A story appears once two outlets report the same event.' },
  hidden: {
    icon: EyeOff,
    title: 'No hidden stories',
    message: 'A story that you hide is listed here, ready to restore.',
  },
};

const COLUMNS: ColumnDef<Story>[] = [
  { header: 'Headline', cell: ({ row }) => <TextLink to={`/stories/${row.id}`}>{row.original.headline}</TextLink> },
  { header: 'Category', accessorFn: ({ category }) => CATEGORY_LABELS[category] },
  { header: 'Sources', accessorKey: 'sourceCount' },
  { header: 'Status', accessorKey: 'status', cell: ({ row }) => <StoryStatusPill story={row.original} /> },
  { header: 'Updated', accessorKey: 'updatedAt', cell: ({ row }) => <Age time={row.original.updatedAt} /> },
];

export function StoriesPage() {
  const [searchText, setSearchText] = useSearchParameter('q');
  const [viewParameter, setView] = useSearchParameter('view');
  const view = viewParameter === 'hidden' ? 'hidden' : 'top';
  const isSearching = searchText.trim() !== '';
  return (
    <Page title="Stories" description="Search finds older and hidden stories too.">
      <div className="flex gap-4">
        <SearchBox label="Search by headline, topic or outlet" value={searchText} onChange={setSearchText} />
        {!isSearching && (
          <Segments label="Stories to list" options={VIEW_OPTIONS} value={viewParameter} onChange={setView} />
        )}
      </div>
      <QueryView query={useStorySearch(searchText, view)}>
        {(stories) => (
          <Card isFlush>
            <SortableTable
              label="Stories"
              columns={COLUMNS}
              rows={stories}
              getRowId={({ id }) => id}
              emptyState={<EmptyPanel {...EMPTY_STATES[isSearching ? 'search' : view]} />}
            />
          </Card>
        )}
      </QueryView>
    </Page>
  );
}
