import type { Story } from '@elsesaid/domain';
import { CompareList } from '../components/compare/CompareList';
import { ComparisonFallback } from '../components/story/ComparisonFallback';
import { StoryLoader } from '../components/story/StoryLoader';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { Screen, ScreenScrollView } from '../components/ui/Screen';
import { shareStory } from '../hooks/share';
import { useComparison } from '../hooks/useComparison';
import type { CompareSection, ScreenProps } from '../navigation/routes';

function CompareBody({ story, section }: { story: Story; section: CompareSection }) {
  const state = useComparison(story);
  if (state.status === 'ready') return <CompareList comparison={state.comparison} initialSection={section} />;
  return (
    <ScreenScrollView>
      <ComparisonFallback story={story} state={state} />
    </ScreenScrollView>
  );
}

export function CompareScreen({ route }: ScreenProps<'Compare'>) {
  const { storyId, section = 'outlets' } = route.params;
  return (
    <StoryLoader storyId={storyId}>
      {(story, banner) => (
        <Screen>
          <Header
            title="Compare"
            actions={<IconButton icon="share-outline" label="Share" onPress={() => shareStory(story)} />}
          />
          {banner}
          <CompareBody story={story} section={section} />
        </Screen>
      )}
    </StoryLoader>
  );
}
