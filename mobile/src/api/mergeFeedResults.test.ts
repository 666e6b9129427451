import { mergeFeedResults } from './mergeFeedResults';

const createStory = (id, rankScore) => ({ id, rankScore });

it('orders by rankScore and then by id, both descending', () => {
  const page = mergeFeedResults([[createStory('a', 2), createStory('c', 1)], [createStory('b', 2)]], 5);
  expect(page.stories.map((story) => story.id)).toEqual(['b', 'a', 'c']);
});

it('lists a story that two queries return once', () => {
  expect(mergeFeedResults([[createStory('a', 1)], [createStory('a', 1)]], 5).stories).toHaveLength(1);
});

it('continues from the last story of a full page', () => {
  const page = mergeFeedResults([[createStory('a', 4), createStory('b', 1)], [createStory('c', 3)]], 2);
  expect(page.nextCursor).toEqual({ id: 'c', rankScore: 3 });
});

it('has no cursor after a short page', () => {
  expect(mergeFeedResults([[createStory('a', 1)]], 2).nextCursor).toBeNull();
});
