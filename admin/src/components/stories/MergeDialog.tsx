import type { Story } from '@elsesaid/domain';
import { SearchX } from 'lucide-react';
import { useState } from 'react';
import { describeError } from '../../errors/describeError';
import { formatCount } from '../../format/formatCount';
import { useMergeStory, useStorySearch } from '../../hooks/useStories';
import { Age } from '../ui/Age';
import { Button } from '../ui/Button';
import { Dialog, DialogActions } from '../ui/Dialog';
import { EmptyPanel } from '../ui/EmptyPanel';
import { SearchBox } from '../ui/Filters';
import { Notice } from '../ui/Notice';
import { QueryView } from '../ui/QueryView';

export function MergeDialog({ story, onClose }: { story: Story; onClose: () => void }) {
  const [searchText, setSearchText] = useState('');
  const [targetId, setTargetId] = useState<string | null>(null);
  const query = useStorySearch(searchText, 'top');
  const mergeStory = useMergeStory(story.id);
  const candidates = query.data?.filter(({ id, isListed }) => isListed && id !== story.id);
  // A story that the search no longer shows must not be merged into.
  const target = candidates?.find(({ id }) => id === targetId);

  const renderCandidate = ({ id, headline, sourceCount, updatedAt }: Story) => (
    <label key={id} className="flex cursor-pointer gap-3 px-4 py-3 hover:bg-page has-[:checked]:bg-primary-tint">
      <input
        type="radio"
        name="target"
        checked={id === targetId}
        onChange={() => setTargetId(id)}
        className="mt-0.5 size-4 shrink-0 accent-primary"
      />
      <span>
        <span className="block font-medium text-heading">{headline}</span>
        <span className="text-[13px] text-secondary">
          {formatCount(sourceCount, 'source')} · <Age time={updatedAt} />
        </span>
      </span>
    </label>
  );

  return (
    <Dialog title="Merge into another story" onDismiss={onClose}>
      <div className="space-y-4">
        <p>
          The articles of “{story.headline}” move to the story you choose, and saves and links follow them. This can’t
          be undone.
        </p>
        <SearchBox label="Search for the other story" value={searchText} onChange={setSearchText} />
        <fieldset className="h-72 min-w-0 divide-y overflow-y-auto rounded-lg border">
          <legend className="sr-only">The story to keep</legend>
          <QueryView query={{ ...query, data: candidates }}>
            {(stories) =>
              stories.length > 0 ? (
                stories.map(renderCandidate)
              ) : (
                <EmptyPanel
                  icon={SearchX}
                  title="No other story matches"
                  message="Try a name or a place from its headline."
                />
              )
            }
          </QueryView>
        </fieldset>
        {mergeStory.error && <Notice tone="danger">{describeError(mergeStory.error)}</Notice>}
        <DialogActions>
          <Button onClick={onClose}>Cancel</Button>
          <Button
            variant="primary"
            disabled={!target}
            isBusy={mergeStory.isPending}
            onClick={() => target && mergeStory.mutate(target.id, { onSuccess: onClose })}
          >
            Merge stories
          </Button>
        </DialogActions>
      </div>
    </Dialog>
  );
}
