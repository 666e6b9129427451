import type { Story } from '@elsesaid/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useStory } from '../../hooks/useStory';
import { Header } from '../ui/Header';
import { Screen, ScreenScrollView } from '../ui/Screen';
import { SkeletonCards } from '../ui/Skeleton';
import { StaleDataBanner } from '../ui/StaleDataBanner';
import { ErrorPanel, StatePanel } from '../ui/StatePanel';

const UNAVAILABLE_PANELS = {
  withdrawn: {
    icon: 'eye-off-outline',
    title: 'This story was withdrawn',
    message: 'Our editors have taken it out of Elsesaid.',
  },
  unknown: {
    icon: 'help-circle-outline',
    title: 'We couldn’t find this story',
    message: 'The link may be incomplete or out of date.',
  },
} as const;

interface StoryLoaderProps {
  storyId: string;
  /** Renders the screen. `banner` shows while `story` comes from the cache and cannot be refreshed. */
  children: (story: Story, banner: ReactNode) => ReactNode;
}

/** Shows a whole screen of its own until the story is found. */
export function StoryLoader({ storyId, children }: StoryLoaderProps) {
  const navigation = useNavigation();
  const { data, error, dataUpdatedAt, refetch } = useStory(storyId);
  if (data?.status === 'found') {
    return children(data.story, <StaleDataBanner error={error} updatedAt={dataUpdatedAt} className="mx-5 mb-3" />);
  }

  const openFeed = () => navigation.navigate('Tabs', { screen: 'Feed' }, { pop: true });
  return (
    <Screen>
      <Header />
      <ScreenScrollView>
        {data && (
          <StatePanel
            {...UNAVAILABLE_PANELS[data.status]}
            action={{ label: 'See today’s stories', onPress: openFeed }}
          />
        )}
        {!data && error && <ErrorPanel title="Couldn’t load this story" error={error} onRetry={refetch} />}
        {!data && !error && <SkeletonCards label="Loading the story" />}
      </ScreenScrollView>
    </Screen>
  );
}
