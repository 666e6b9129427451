import { expect, it } from 'vitest';
import { createTopicMatcher } from './createTopicMatcher';

const matchTopics = createTopicMatcher([
  { id: 'migration', name: 'Migration', aliases: ['ICE', 'border patrol', '?'] },
  { id: 'climate', name: 'Climate', aliases: ['El Niño'] },
]);

it.each([
  { name: 'a phrase in another case', titles: ['Border Patrol chief resigns'], expected: ['migration'] },
  { name: 'a phrase without its accent', titles: ['El Nino returns'], expected: ['climate'] },
  { name: 'an abbreviation', titles: ['ICE opens an office'], expected: ['migration'] },
  { name: 'a word spelt like an abbreviation', titles: ['Ice closes roads'], expected: [] },
  { name: 'part of a word', titles: ['POLICE close roads'], expected: [] },
  { name: 'one mention among four reports', titles: ['El Niño floods', 'Floods', 'Floods', 'Floods'], expected: [] },
])('finds $expected for $name', ({ titles, expected }) => {
  expect(matchTopics(titles.map((title) => ({ title, description: null }))).map(({ id }) => id)).toEqual(expected);
});
