import { MINUTE_MS } from '@elsesaid/domain';
import { expect, it } from 'vitest';
import { clusterInMemory } from '../../backend/scripts/clustering/clusterInMemory';
import { SAMPLE_EVENTS } from './index';

const articles = SAMPLE_EVENTS.flatMap((event) =>
  event.articles.map(({ outletId, slug, title, description, ageMinutes }) => ({
    event,
    id: `${outletId}-${slug}`,
    outletId,
    title,
    description,
    url: `https://${outletId}.example/${slug}`,
    publishedAt: -ageMinutes * MINUTE_MS,
  })),
).sort((a, b) => a.publishedAt - b.publishedAt);
const placements = clusterInMemory(articles);

it('clusters the sample articles into their events from a cold start', () => {
  const listFirstIndexes = (values) => values.map((value) => values.indexOf(value));
  expect(listFirstIndexes(placements.map(({ storyId }) => storyId))).toEqual(
    listFirstIndexes(articles.map(({ event }) => event)),
  );
});

it('gives each sample event its category from the text alone', () => {
  expect(placements.map(({ category }) => category)).toEqual(articles.map(({ event }) => event.category));
});
