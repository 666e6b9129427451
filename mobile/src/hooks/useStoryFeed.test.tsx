import { QueryClientProvider } from '@tanstack/react-query';
import { act, renderHook, screen, waitFor } from '@testing-library/react-native';
import { fetchFeedPage } from '../api/feed';
import { queryClient } from '../store/queryClient';
import { useStoryFeed } from './useStoryFeed';

jest.mock('../api/feed', () => ({ fetchFeedPage: jest.fn() }));

const FILTER = { kind: 'category', category: 'world' };

const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
const countLaterPages = () =>
  queryClient.getQueriesData({ queryKey: ['laterFeedPages'] }).flatMap(([, data]) => data?.pages ?? []).length;
const replyWithPage = (ids, nextCursor = null) =>
  fetchFeedPage.mockResolvedValueOnce({ stories: ids.map((id) => ({ id })), nextCursor });
const listIds = (feed) => feed.current.stories?.map((story) => story.id);
const waitForIds = (feed, ids) => waitFor(() => expect(listIds(feed)).toEqual(ids));

async function renderFeed() {
  replyWithPage(['a', 'b'], { id: 'b', rankScore: 1 });
  const { result } = renderHook(() => useStoryFeed(FILTER), { wrapper });
  await waitForIds(result, ['a', 'b']);
  return result;
}

async function refreshWhileScrolled(feed) {
  act(() => feed.current.setIsScrolled(true));
  replyWithPage(['new', 'b']);
  await act(() => feed.current.refresh());
  await waitFor(() => expect(feed.current.hasNewStories).toBe(true));
}

async function loadSecondPage(feed) {
  replyWithPage(['c']);
  act(() => feed.current.loadMore());
  await waitForIds(feed, ['a', 'b', 'c']);
}

beforeEach(() => queryClient.clear());

it('keeps the order when a refresh arrives while the list is scrolled', async () => {
  const feed = await renderFeed();
  await refreshWhileScrolled(feed);
  expect(listIds(feed)).toEqual(['a', 'b']);
});

it('shows the refreshed stories when the list returns to the top', async () => {
  const feed = await renderFeed();
  await refreshWhileScrolled(feed);
  act(() => feed.current.setIsScrolled(false));
  expect(listIds(feed)).toEqual(['new', 'b']);
});

it('appends the next page without repeating a story', async () => {
  const feed = await renderFeed();
  replyWithPage(['a', 'c']);
  act(() => feed.current.loadMore());
  await waitForIds(feed, ['a', 'b', 'c']);
});

it('keeps the later pages in the cache when the Feed opens again', async () => {
  await loadSecondPage(await renderFeed());
  screen.unmount();
  renderHook(() => useStoryFeed(FILTER), { wrapper });
  expect(countLaterPages()).toBe(1);
});

it('discards the later pages when the first page is refreshed', async () => {
  const feed = await renderFeed();
  await loadSecondPage(feed);
  replyWithPage(['new', 'a']);
  await act(() => feed.current.refresh());
  await waitForIds(feed, ['new', 'a']);
  expect(countLaterPages()).toBe(0);
});

it('returns a new list after a refresh that changes no story', async () => {
  const feed = await renderFeed();
  const { stories } = feed.current;
  replyWithPage(['a', 'b'], { id: 'b', rankScore: 1 });
  await act(() => feed.current.refresh());
  await waitFor(() => expect(feed.current.stories).not.toBe(stories));
});
