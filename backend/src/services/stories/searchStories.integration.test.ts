import { expect, it } from 'vitest';
import { createTestServices } from '../../../test/createTestServices';
import { createPendingArticles, RATE_TITLES, storeClusteredStory } from '../../../test/storeClusteredStory';
import { saveTopic } from '../topics/saveTopic';
import { hideStory } from './editStories';
import { searchStories } from './searchStories';

async function createServicesWithStories() {
  const services = createTestServices();
  await saveTopic(services, { id: 'prices', name: 'Cost of living', category: 'business', aliases: ['inflation'] });
  const floodArticles = createPendingArticles('flood', Array(2).fill('U.S. sends aid to flooded São Paulo'), {
    outlet: 'Harbour Gazette',
  });
  await storeClusteredStory(services, [...floodArticles, ...createPendingArticles('rate', RATE_TITLES)]);
  return services;
}

async function searchIds(services, query, includesHidden = false) {
  return (await searchStories(services, query, { includesHidden })).map(({ id }) => id);
}

it.each([
  { name: 'headline words in any case and order', query: 'BANK veland', expected: ['rate0'] },
  { name: 'a word without its accent', query: 'sao paulo', expected: ['flood0'] },
  { name: 'a partial last word', query: 'central inflati', expected: ['rate0'] },
  { name: 'an abbreviation without its dots', query: 'us aid', expected: ['flood0'] },
  { name: 'a topic', query: 'cost of living', expected: ['rate0'] },
  { name: 'an outlet', query: 'harbour gazette', expected: ['flood0'] },
  { name: 'words of different stories', query: 'veland paulo', expected: [] },
  { name: 'a word that only starts alike', query: 'inflatable', expected: [] },
  { name: 'punctuation alone', query: ' ?! ', expected: [] },
])('finds $expected for $name', async ({ query, expected }) => {
  expect(await searchIds(await createServicesWithStories(), query)).toEqual(expected);
});

it('returns a hidden story only on request', async () => {
  const services = await createServicesWithStories();
  await hideStory(services, 'rate0');
  expect([await searchIds(services, 'veland'), await searchIds(services, 'veland', true)]).toEqual([[], ['rate0']]);
});
