import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { searchStories } from '../api/search';
import { queryClient } from '../store/queryClient';
import { useSessionStore } from '../store/sessionStore';
import { SearchScreen } from './SearchScreen';

jest.mock('../api/search', () => ({ searchStories: jest.fn() }));
jest.mock('../api/topics', () => ({ fetchTopics: async () => [] }));
jest.useFakeTimers();

const STORY = { id: 'docks', headline: 'Docks close', category: 'world', updatedAt: 1, imageUrl: null };

async function typeQuery(query) {
  fireEvent.changeText(screen.getByLabelText('Headline, topic or outlet'), query);
  // The first interval passes the debounce, and the second delivers the response.
  await act(() => jest.advanceTimersByTimeAsync(500));
  await act(() => jest.advanceTimersByTimeAsync(500));
}

it.each([
  { name: 'a count', stories: [{ ...STORY, sourceCount: 3, cardOutlets: [] }], outdatedText: '1 story' },
  { name: 'an empty result', stories: [], outdatedText: 'No stories found' },
])('does not state $name of the previous query while a search is in flight', async ({ stories, outdatedText }) => {
  useSessionStore.setState({ userId: 'ada' });
  queryClient.clear();
  searchStories.mockResolvedValueOnce(stories).mockReturnValueOnce(new Promise(() => {}));
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <SearchScreen route={{}} />
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await typeQuery('docks');
  screen.getByText(outdatedText);

  await typeQuery('rates');
  expect(screen.queryByText(outdatedText)).toBeNull();
});
