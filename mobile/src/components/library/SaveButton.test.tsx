import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { FeedScreen } from '../../screens/FeedScreen';
import { updateLibrary } from '../../store/library/libraryStore';
import { createSavedStory } from '../../store/library/savedStories';
import { queryClient } from '../../store/queryClient';
import { useSessionStore } from '../../store/sessionStore';
import { useToastStore } from '../../store/toastStore';
import { setActiveUserId } from '../../store/userStorage';

const mockRecordRender = jest.fn();

jest.useFakeTimers();
jest.mock('../../api/library', () => ({ sendLibraryChange: async () => 'applied' }));
// Every card is built on this frame, so its profiler sees a render of the card or of anything in it.
jest.mock('../feed/StoryCardParts', () => {
  const { Profiler } = jest.requireActual('react');
  const parts = jest.requireActual('../feed/StoryCardParts');
  const StoryCardFrame = (props) => (
    <Profiler id={props.story.id} onRender={(storyId) => mockRecordRender(storyId)}>
      <parts.StoryCardFrame {...props} />
    </Profiler>
  );
  return { ...parts, StoryCardFrame };
});

const Stack = createNativeStackNavigator();
const STORIES = Array.from({ length: 501 }, (_, index) => ({
  id: `story${index}`,
  headline: `Headline ${index}`,
  category: 'world',
  sourceCount: 3,
  updatedAt: 1,
  imageUrl: null,
  cardOutlets: [],
  coverageCounts: [],
}));

const settleUpdates = () => act(() => jest.advanceTimersByTimeAsync(1000));

/** Saves the first `savedCount` stories, and shows the last eight on the Feed. */
async function renderFeed(savedCount) {
  setActiveUserId('ada');
  useSessionStore.setState({ userId: 'ada' });
  const entries = STORIES.slice(0, savedCount).map((story) => [story.id, createSavedStory('ada', story, 1)]);
  updateLibrary(() => ({ confirmed: { follows: {}, savedStories: Object.fromEntries(entries) } }));
  queryClient.setQueryData(['feed', { kind: 'all' }], { stories: STORIES.slice(-8), nextCursor: null });
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Feed" component={FeedScreen} />
        </Stack.Navigator>
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await settleUpdates();
  mockRecordRender.mockClear();
}

async function saveLastStory() {
  fireEvent.press(screen.getByLabelText('Save story: Headline 500'));
  await settleUpdates();
}

describe('saving from the Feed', () => {
  it('re-renders that card alone, once, for the 500th save', async () => {
    await renderFeed(499);
    await saveLastStory();
    expect(mockRecordRender.mock.calls).toEqual([['story500']]);
  });

  it('refuses the 501st save with "Limit reached"', async () => {
    await renderFeed(500);
    await saveLastStory();
    expect(useToastStore.getState().toast.message).toContain('Limit reached');
    expect(screen.getByLabelText('Save story: Headline 500')).toBeOnTheScreen();
  });
});
