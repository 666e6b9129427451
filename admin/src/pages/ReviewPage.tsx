import { CircleCheck } from 'lucide-react';
import { Navigate, useParams } from 'react-router';
import { Page } from '../components/layout/Page';
import { ReviewList } from '../components/stories/ReviewList';
import { StoryWorkspace } from '../components/stories/StoryWorkspace';
import { ButtonLink } from '../components/ui/Button';
import { Card } from '../components/ui/Card';
import { EmptyState } from '../components/ui/EmptyState';
import { QueryView } from '../components/ui/QueryView';
import { useReviewQueue } from '../hooks/useStories';

export function ReviewPage() {
  const { storyId } = useParams();
  return (
    <Page title="Review queue" description="Flagged stories and readers’ reports, the widest-covered first.">
      <QueryView query={useReviewQueue()}>
        {(queue) => {
          // When the open story leaves the queue, the first of the rest takes its place.
          const selectedItem = queue.items.find(({ story }) => story.id === storyId) ?? queue.items[0];
          if (!selectedItem) {
            return (
              <Card isFlush>
                <EmptyState
                  icon={CircleCheck}
                  title="All clear"
                  message="No story is flagged, and every report is resolved."
                  action={<ButtonLink to="/stories">Browse stories</ButtonLink>}
                />
              </Card>
            );
          }
          const selectedId = selectedItem.story.id;
          return (
            <div className="flex items-start gap-4">
              {/* The URL pins the story, so that a new arrival cannot replace it while the editor works on it. */}
              {selectedId !== storyId && <Navigate to={`/review/${selectedId}`} replace />}
              <ReviewList queue={queue} selectedId={selectedId} />
              <StoryWorkspace storyId={storyId ?? selectedId} />
            </div>
          );
        }}
      </QueryView>
    </Page>
  );
}
