import { parseLink } from './parseLink';

const STORY_TARGET = { tab: 'Feed', screen: { name: 'Story', params: { storyId: 'a1-B' } } };

it.each([
  { input: 'elsesaid://story/a1-B', expected: STORY_TARGET },
  { input: 'elsesaid:///story/a1-B/?source=widget', expected: STORY_TARGET },
  {
    input: 'elsesaid://campaign/c1',
    expected: { tab: 'Feed', screen: { name: 'Campaign', params: { campaignId: 'c1' } } },
  },
  { input: 'elsesaid://saved', expected: { tab: 'Saved' } },
])('resolves $input', ({ input, expected }) => {
  expect(parseLink(input)).toEqual(expected);
});

it.each([
  'elsesaid://',
  'elsesaid://story',
  'elsesaid://story/..',
  'elsesaid://story/a%2Fb',
  'elsesaid://story/a/b',
  'elsesaid://account/a',
  'https://example.com/story/a',
])('ignores %s', (input) => {
  expect(parseLink(input)).toBeNull();
});
