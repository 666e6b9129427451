import { HOUR_MS } from '@elsesaid/domain';
import { describe, expect, it } from 'vitest';
import { TEST_START_TIME } from '../../../test/createTestServices';
import { renderRss, startTestOutlet } from '../../../test/feedFixtures';
import { respondWith } from '../../../test/startTestWebServer';
import { countPerHour } from '../overview/countPerHour';
import { runFeedTrial, saveFeed } from './manageFeeds';

const NEW_FEED = { id: null, outletId: 'northwire', url: 'https://news.example/new', category: null, isPaused: false };

describe('saveFeed', () => {
  it('adds a feed', async () => {
    const { services, readFeed } = await startTestOutlet();
    const feed = await saveFeed(services, NEW_FEED);
    expect(await readFeed('/new')).toEqual(feed);
  });

  it.each([
    {
      name: 'a URL that is already listed',
      getChange: (origin) => ({ url: `${origin}/feed` }),
      expected: 'already-exists',
    },
    { name: 'an unknown outlet', getChange: () => ({ outletId: 'unknown' }), expected: 'not-found' },
    { name: 'an unknown id', getChange: () => ({ id: 'unknown' }), expected: 'not-found' },
  ])('refuses $name', async ({ getChange, expected }) => {
    const { services, origin } = await startTestOutlet();
    await expect(saveFeed(services, { ...NEW_FEED, ...getChange(origin) })).rejects.toMatchObject({ code: expected });
  });

  it('ends the backoff of a failing feed and keeps its errors', async () => {
    const { services, poll, readFeed } = await startTestOutlet();
    await poll(respondWith(500));
    const { health, ...input } = await readFeed();
    expect((await saveFeed(services, input)).health).toEqual({ ...health, retryAt: null });
  });
});

describe('runFeedTrial', () => {
  it('lists the first items and stores none', async () => {
    const { services, origin, routes, readArticles } = await startTestOutlet();
    routes['/new'] = renderRss({ title: 'Docks close', link: '/docks' });
    expect(await runFeedTrial(services, { outletId: 'northwire', url: `${origin}/new` })).toEqual({
      status: 'ok',
      itemCount: 1,
      isStale: false,
      firstItems: [{ title: 'Docks close', url: `${origin}/docks`, publishedAt: null }],
    });
    expect(await readArticles()).toEqual([]);
  });

  it('names the error of a failed fetch', async () => {
    const { services, origin } = await startTestOutlet();
    const trial = await runFeedTrial(services, { outletId: 'northwire', url: `${origin}/missing` });
    expect(trial).toMatchObject({ status: 'failed', code: 'httpStatus' });
  });
});

it('counts articles in the hour in which they were first seen', async () => {
  const { services, poll } = await startTestOutlet();
  await poll(renderRss({ title: 'Docks close', link: '/docks' }));
  services.advanceTime(HOUR_MS);
  expect(await countPerHour(services.firestore.collection('articles'), services.getCurrentTime(), 2)).toEqual([
    { startsAt: TEST_START_TIME, count: 1 },
    { startsAt: TEST_START_TIME + HOUR_MS, count: 0 },
  ]);
});
