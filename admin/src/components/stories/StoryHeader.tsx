import { CATEGORY_LABELS, type Story } from '@elsesaid/domain';
import { Eye, EyeOff, Merge, Pencil } from 'lucide-react';
import { formatCount } from '../../format/formatCount';
import { formatDateTime } from '../../format/formatTime';
import { TOAST_ON_ERROR } from '../../hooks/useChange';
import { useHideStory, useRestoreStory } from '../../hooks/useStories';
import { Age } from '../ui/Age';
import { Button } from '../ui/Button';
import { Card } from '../ui/Card';
import { ConfirmButton, DialogButton } from '../ui/DialogButtons';
import { Pill } from '../ui/Pill';
import { EditStoryDialog } from './EditStoryDialog';
import { MergeDialog } from './MergeDialog';
import { StoryStatusPill } from './StoryStatusPill';

export function StoryHeader({ story }: { story: Story }) {
  const hideStory = useHideStory(story.id);
  const restoreStory = useRestoreStory(story.id);
  const isHidden = story.status === 'hidden';
  return (
    <Card>
      <div>
        <div className="flex flex-wrap gap-2">
          <StoryStatusPill story={story} />
          {story.correctedAt !== null && <Pill tone="info">Corrected {formatDateTime(story.correctedAt)}</Pill>}
        </div>
        <h2 className="mt-3 text-xl font-semibold leading-snug text-heading">{story.headline}</h2>
        <p className="mt-1 text-secondary">
          {CATEGORY_LABELS[story.category]} · {formatCount(story.sourceCount, 'source')} · updated{' '}
          <Age time={story.updatedAt} />
        </p>
      </div>
      <div className="flex flex-wrap gap-2">
        <DialogButton isSmall icon={Pencil} renderDialog={(close) => <EditStoryDialog story={story} onClose={close} />}>
          Edit
        </DialogButton>
        <DialogButton
          isSmall
          icon={Merge}
          disabled={isHidden}
          renderDialog={(close) => <MergeDialog story={story} onClose={close} />}
        >
          Merge
        </DialogButton>
        {isHidden ? (
          <Button
            isSmall
            icon={Eye}
            isBusy={restoreStory.isPending}
            onClick={() => restoreStory.mutate(undefined, TOAST_ON_ERROR)}
          >
            Restore
          </Button>
        ) : (
          <ConfirmButton
            isSmall
            icon={EyeOff}
            confirmation={{
              title: 'Hide this story?',
              excerpt: story.headline,
              message:
                'It leaves the Feed and the widgets, and readers who saved it see that it was withdrawn. You can restore it from Stories.',
              confirmLabel: 'Hide story',
              onConfirm: () => hideStory.mutateAsync(),
            }}
          >
            Hide
          </ConfirmButton>
        )}
      </div>
    </Card>
  );
}
