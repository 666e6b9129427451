import { CATEGORY_LABELS, type Topic } from '@elsesaid/domain';
import type { ColumnDef } from '@tanstack/react-table';
import { Pencil, Plus, Tags } from 'lucide-react';
import { Page } from '../components/layout/Page';
import { TopicDialog } from '../components/topics/TopicDialog';
import { Card } from '../components/ui/Card';
import { SortableTable } from '../components/ui/SortableTable';
import { DialogButton } from '../components/ui/DialogButtons';
import { EmptyPanel } from '../components/ui/EmptyPanel';
import { SearchBox } from '../components/ui/Filters';
import { QueryView } from '../components/ui/QueryView';
import { matchesSearch } from '../forms/matchesSearch';
import { useTopics } from '../hooks/useCatalogue';
import { useSearchParameter } from '../hooks/useSearchParameter';

const COLUMNS: ColumnDef<Topic>[] = [
  {
    header: 'Topic',
    accessorKey: 'name',
    cell: ({ row: { original: topic } }) => (
      <>
        <p className="font-medium text-heading">{topic.name}</p>
        <p className="line-clamp-1 text-[13px] text-secondary">{topic.aliases.join(', ')}</p>
      </>
    ),
  },
  { header: 'Category', accessorFn: ({ category }) => CATEGORY_LABELS[category] },
  { header: 'Stories in 24 h', accessorKey: 'recentStoryCount' },
  {
    id: 'actions',
    header: () => <span className="sr-only">Actions</span>,
    cell: ({ row: { original: topic } }) => (
      <DialogButton
        variant="quiet"
        isSmall
        icon={Pencil}
        aria-label={`Edit ${topic.name}`}
        renderDialog={(close) => <TopicDialog topic={topic} onClose={close} />}
      >
        Edit
      </DialogButton>
    ),
  },
];

export function TopicsPage() {
  const [searchText, setSearchText] = useSearchParameter('q');
  const addButton = (
    <DialogButton variant="primary" icon={Plus} renderDialog={(close) => <TopicDialog topic={null} onClose={close} />}>
      Add topic
    </DialogButton>
  );
  return (
    <Page
      title="Topics"
      description="A story joins a topic when its articles use the topic’s aliases."
      actions={addButton}
    >
      <SearchBox label="Search names and aliases" value={searchText} onChange={setSearchText} />
      <QueryView query={useTopics()}>
        {(topics) => (
          <Card isFlush>
            <SortableTable
              label="Topics"
              columns={COLUMNS}
              rows={topics.filter(({ name, aliases }) => matchesSearch(searchText, [name, ...aliases]))}
              getRowId={({ id }) => id}
              emptyState={
                <EmptyPanel icon={Tags} title="No topics here" message="Change the search, or add a topic." />
              }
            />
          </Card>
        )}
      </QueryView>
    </Page>
  );
}
