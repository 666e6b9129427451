import { splitSearchWords } from '@elsesaid/domain';
import { filterStories, groupMatchingTopics } from './localSearch';

const TOPICS = [
  {
    id: 'ai',
    name: 'Artificial intelligence',
    category: 'technology',
    aliases: ['AI', 'chatbot'],
    recentStoryCount: 1,
  },
  { id: 'turkiye', name: 'Türkiye', category: 'world', aliases: [], recentStoryCount: 0 },
];
const STORIES = [
  {
    id: 'cafe',
    headline: 'Café owners protest',
    topicIds: ['turkiye'],
    cardOutlets: [{ name: 'Northwire' }],
    updatedAt: 1,
  },
  { id: 'chip', headline: 'Chip plant delayed', topicIds: ['ai'], cardOutlets: [{ name: 'Northwire' }], updatedAt: 2 },
];

describe('groupMatchingTopics', () => {
  it.each([
    { input: '', expected: ['turkiye', 'ai'] },
    { input: ' TURK ', expected: ['turkiye'] },
    { input: 'chatbot', expected: ['ai'] },
    { input: 'technology', expected: ['ai'] },
    { input: 'ficial', expected: [] },
  ])('finds $expected for "$input"', ({ input, expected }) => {
    expect(groupMatchingTopics(TOPICS, input).flatMap((group) => group.topics.map(({ id }) => id))).toEqual(expected);
  });
});

describe('filterStories', () => {
  it.each([
    { name: 'a headline word without its accent', input: 'CAFE', expected: ['cafe'] },
    { name: 'a topic', input: 'artificial', expected: ['chip'] },
    { name: 'an outlet, newest first', input: 'northwire', expected: ['chip', 'cafe'] },
    { name: 'every word', input: 'northwire protest', expected: ['cafe'] },
  ])('matches $name', ({ input, expected }) => {
    expect(filterStories(STORIES, TOPICS, splitSearchWords(input)).map(({ id }) => id)).toEqual(expected);
  });
});
