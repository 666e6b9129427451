import { MIN_ANALYSIS_SOURCE_COUNT, type Story } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { StoryCampaigns } from '../components/campaigns/StoryCampaigns';
import { SaveButton } from '../components/library/SaveButton';
import { StoryBody } from '../components/story/StoryBody';
import { StoryHeader } from '../components/story/StoryHeader';
import { StoryLoader } from '../components/story/StoryLoader';
import { StoryTopics } from '../components/topics/StoryTopics';
import { Button } from '../components/ui/Button';
import { Header } from '../components/ui/Header';
import { IconButton } from '../components/ui/IconButton';
import { RefreshControl } from '../components/ui/RefreshControl';
import { Screen, ScreenScrollView } from '../components/ui/Screen';
import { shareStory } from '../hooks/share';
import { useComparison } from '../hooks/useComparison';
import { useRecordStoryOpened } from '../hooks/useRecordStoryOpened';
import { useSavedStoryContent } from '../hooks/useSavedStoryContent';
import { refreshOpenStory } from '../hooks/useStory';
import type { ScreenProps } from '../navigation/routes';

function FoundStory({ story, banner }: { story: Story; banner: ReactNode }) {
  const navigation = useNavigation();
  const state = useComparison(story);
  useRecordStoryOpened(story);
  const canCompare = state.status === 'ready' && state.comparison.headlines.length >= MIN_ANALYSIS_SOURCE_COUNT;
  const openCompare = () => navigation.navigate('Compare', { storyId: story.id });

  return (
    <Screen footer={canCompare && <Button label="Compare" icon="git-compare-outline" onPress={openCompare} />}>
      <Header
        actions={
          <>
            <IconButton icon="share-outline" label="Share" onPress={() => shareStory(story)} />
            <SaveButton story={story} variant="header" />
          </>
        }
      />
      {banner}
      <ScreenScrollView refreshControl={<RefreshControl onRefresh={refreshOpenStory} />}>
        <StoryHeader story={story} />
        <StoryBody story={story} state={state} />
        <StoryCampaigns storyId={story.id} />
        <StoryTopics story={story} />
      </ScreenScrollView>
    </Screen>
  );
}

export function StoryScreen({ route }: ScreenProps<'Story'>) {
  useSavedStoryContent(route.params.storyId);
  return (
    <StoryLoader storyId={route.params.storyId}>
      {(story, banner) => <FoundStory story={story} banner={banner} />}
    </StoryLoader>
  );
}
