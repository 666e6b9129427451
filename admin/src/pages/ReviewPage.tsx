import { CircleCheck } from 'lucide-react';
import { Navigate, useParams } from 'react-router';
import { Page } from '../components/layout/Page';
import { ReviewList } from '../components/stories/ReviewList';
import { StoryWorkspace } from '../components/stories/StoryWorkspace';
import { ButtonLink } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { EmptyPanel } from '../components/ui/EmptyPanel';
import { QueryView } from '../components/ui/QueryView';
import { useReviewQueue } from '../hooks/useStories';

export function ReviewPage() {
  const { storyId } = useParams();
  return (
    <Page title="Review queue" description="Flagged stories and readers’ reports, the widest-covered first.">
      <QueryView query={useReviewQueue()}>
        {(queue) => {
          // When the open story leaves the queue, a navigation replaces it, which unsaved edits can block.
          const selectedId = (queue.items.find(({ story }) => story.id === storyId) ?? queue.items[0])?.story.id;
          const openId = storyId ?? selectedId;
          if (!openId) {
            return (
              <Card isFlush>
                <EmptyPanel
                  icon={CircleCheck}
                  title="All clear"
                  message="No story is flagged, and every report is resolved."
                  action={<ButtonLink to="/stories">Browse stories</ButtonLink>}
                />
              </Card>
            );
          }
          return (
            <div className="flex items-start gap-4">
              {/* The URL pins the story, so that a new arrival cannot replace it while the editor works on it. */}
              {selectedId !== storyId && <Navigate to={`/review/${selectedId ?? ''}`} replace />}
              <ReviewList queue={queue} selectedId={openId} />
              <StoryWorkspace storyId={openId} />
            </div>
          );
        }}
      </QueryView>
    </Page>
  );
}
