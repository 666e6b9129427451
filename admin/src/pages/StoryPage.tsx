import { useParams } from 'react-router';
import { Page } from '../components/layout/Page';
import { StoryWorkspace } from '../components/stories/StoryWorkspace';

export function StoryPage() {
  const { storyId = '' } = useParams();
  return (
    <Page
      title="Story"
      description="Later clustering and analysis keep what you change here."
      backLink={{ to: '/stories', label: 'All stories' }}
    >
      <StoryWorkspace storyId={storyId} />
    </Page>
  );
}
