import { HOUR_MS, MINUTE_MS } from '@elsesaid/domain';
import { Transaction, WriteBatch } from 'firebase-admin/firestore';
import { afterEach, describe, expect, it, vi } from 'vitest';
import { TEST_START_TIME } from '../../../test/createTestServices';
import { renderRss, startTestOutlet } from '../../../test/feedFixtures';
import { respondWith, startTestWebServer } from '../../../test/startTestWebServer';
import { saveFeed } from './manageFeeds';
import { scheduleFeedPolls } from './pollFeed';

const DOCKS = { title: 'Docks close', link: '/docks', pubDate: 'Sun, 10 Jan 2027 08:00:00 GMT' };
const FERRIES = { ...DOCKS, title: 'Ferries stop', link: '/ferries' };

afterEach(() => vi.restoreAllMocks());

describe('articles', () => {
  it('stores a new item as a pending article', async () => {
    const { poll, readArticles, origin } = await startTestOutlet();
    await poll(renderRss(DOCKS));
    expect(await readArticles()).toMatchObject([
      {
        title: 'Docks close',
        url: `${origin}/docks`,
        outletId: 'northwire',
        feedCategory: 'world',
        publishedAt: TEST_START_TIME - HOUR_MS,
        storyId: null,
        isPending: true,
      },
    ]);
  });

  it.each([
    { name: 'other tracking parameters', item: { ...DOCKS, link: '/docks?utm_source=b', guid: '1' } },
    { name: 'another GUID', item: { ...DOCKS, guid: '2' } },
    { name: 'no GUID', item: DOCKS },
  ])('keeps one article when it returns with $name', async ({ item }) => {
    const { poll, readArticles } = await startTestOutlet();
    await poll(renderRss({ ...DOCKS, link: '/docks?utm_source=a', guid: '1' }));
    await poll(renderRss(item));
    expect(await readArticles()).toHaveLength(1);
  });

  it('stores items that share a GUID separately', async () => {
    const { poll, readArticles } = await startTestOutlet();
    await poll(renderRss({ ...DOCKS, guid: '1' }, { ...FERRIES, guid: '1' }));
    expect(await readArticles()).toHaveLength(2);
  });

  it('keeps the earlier title and the story of a retitled article', async () => {
    const { poll, readArticles, services } = await startTestOutlet();
    await poll(renderRss(DOCKS));
    const [{ id }] = await readArticles();
    await services.firestore.doc(`articles/${id}`).update({ storyId: 'story1', isPending: false });
    services.advanceTime(HOUR_MS);
    await poll(renderRss({ ...DOCKS, title: 'Docks reopen' }));
    expect(await readArticles()).toMatchObject([
      {
        title: 'Docks reopen',
        earlierTitles: [{ title: 'Docks close', replacedAt: TEST_START_TIME + HOUR_MS }],
        storyId: 'story1',
        isPending: true,
      },
    ]);
  });

  it("does not take another feed's wording for an edit", async () => {
    const { poll, readArticles } = await startTestOutlet();
    await poll(renderRss(DOCKS));
    await poll(renderRss({ ...DOCKS, title: 'Port shut' }), '/all');
    expect(await readArticles()).toMatchObject([{ title: 'Docks close', earlierTitles: [] }]);
  });

  it('stores an article once when its task is delivered twice at the same time', async () => {
    const { poll, readArticles } = await startTestOutlet();
    await Promise.all([poll(renderRss(DOCKS)), poll(renderRss(DOCKS))]);
    expect(await readArticles()).toMatchObject([{ earlierTitles: [] }]);
  });

  it('records an edit once when a poll is repeated after a failure', async () => {
    const { poll, readArticles, services } = await startTestOutlet();
    const editedFeed = renderRss({ ...DOCKS, title: 'Docks reopen' });
    await poll(renderRss(DOCKS));
    vi.spyOn(services.taskQueue, 'enqueue').mockRejectedValueOnce(new Error('unavailable'));
    await expect(poll(editedFeed)).rejects.toThrow('unavailable');
    await poll(editedFeed);
    expect(await readArticles()).toMatchObject([{ earlierTitles: [{ title: 'Docks close' }] }]);
  });

  it.each([
    { name: 'missing', pubDate: '' },
    { name: 'unreadable', pubDate: 'just now' },
    { name: 'in the future', pubDate: 'Mon, 11 Jan 2027 09:00:00 GMT' },
  ])('uses the time first seen when the date is $name', async ({ pubDate }) => {
    const { poll, readArticles, services } = await startTestOutlet();
    await poll(renderRss({ ...DOCKS, pubDate }));
    services.advanceTime(HOUR_MS);
    await poll(renderRss({ ...DOCKS, pubDate }));
    expect(await readArticles()).toMatchObject([{ publishedAt: TEST_START_TIME }]);
  });

  it("skips a link outside the outlet's domains", async () => {
    const { poll, readArticles } = await startTestOutlet();
    await poll(renderRss(DOCKS, { ...FERRIES, link: 'https://other.example/ferries' }));
    expect(await readArticles()).toMatchObject([{ title: 'Docks close' }]);
  });

  it("stores no link or image with a private address, even on the outlet's domain", async () => {
    const { poll, readArticles } = await startTestOutlet();
    const { origin } = await startTestWebServer();
    const image = `<enclosure url="${origin}/docks.jpg" type="image/jpeg"/></item>`;
    await poll(renderRss(DOCKS, { ...FERRIES, link: `${origin}/ferries` }).replace('</item>', image));
    expect(await readArticles()).toMatchObject([{ title: 'Docks close', imageUrl: null }]);
  });

  it('requests clustering only when an article changed', async () => {
    const { poll, services } = await startTestOutlet();
    await poll(renderRss(DOCKS));
    await poll(renderRss(DOCKS));
    expect(services.enqueuedTasks).toMatchObject([{ name: 'clusterArticles' }]);
  });
});

describe('health', () => {
  function streamEndlessly(_, response) {
    const writeChunk = () => response.write(' '.repeat(1_000_000));
    response.on('drain', writeChunk);
    writeChunk();
  }

  it('stores nothing from a stale feed and marks it', async () => {
    const { poll, readArticles, readFeed } = await startTestOutlet();
    await poll(renderRss({ ...DOCKS, pubDate: '2026-03-01T00:00:00Z' }));
    expect(await readArticles()).toEqual([]);
    expect((await readFeed()).health).toMatchObject({ isStale: true, newestItemAt: Date.parse('2026-03-01') });
  });

  it.each([
    { name: 'an HTML error page', route: '<!DOCTYPE html><html><body>Error</body></html>', expected: 'notAFeed' },
    { name: 'truncated XML', route: renderRss(FERRIES).slice(0, -20), expected: 'malformedFeed' },
    { name: 'a body over 10 MB', route: renderRss(FERRIES).padEnd(11_000_000), expected: 'tooLarge' },
    { name: 'an endless response', route: streamEndlessly, expected: 'tooLarge' },
    { name: 'status 500', route: respondWith(500), expected: 'httpStatus' },
    {
      name: 'only foreign links',
      route: renderRss({ ...FERRIES, link: 'https://other.example/' }),
      expected: 'foreignLinks',
    },
  ])('names $name as $expected and loses nothing', async ({ route, expected }) => {
    const { poll, readArticles, readFeed } = await startTestOutlet();
    await poll(renderRss(DOCKS));
    await poll(route);
    expect((await readFeed()).health).toMatchObject({
      lastError: { code: expected },
      consecutiveErrorCount: 1,
      lastSuccessAt: TEST_START_TIME,
    });
    expect(await readArticles()).toMatchObject([{ title: 'Docks close' }]);
  });

  it('names a silent response as a timeout', async () => {
    const { poll, readFeed, services, webClient } = await startTestOutlet();
    services.webClient = { fetchText: (url, options) => webClient.fetchText(url, { ...options, timeoutMs: 50 }) };
    await poll(() => {});
    expect((await readFeed()).health.lastError.code).toBe('timeout');
  });

  it('sends no request until Retry-After has passed', async () => {
    const { poll, requests, services } = await startTestOutlet();
    await poll(respondWith(429, { 'retry-after': '3600' }));
    services.advanceTime(HOUR_MS - 1);
    await poll(renderRss(DOCKS));
    expect(requests).toHaveLength(1);
  });

  it('resets the error count on a success', async () => {
    const { poll, readFeed, services } = await startTestOutlet();
    await poll(respondWith(500));
    services.advanceTime(10 * MINUTE_MS);
    await poll(renderRss(DOCKS));
    expect((await readFeed()).health).toMatchObject({ consecutiveErrorCount: 0, retryAt: null });
  });

  it('sends the validators of the last response', async () => {
    const { poll, requests } = await startTestOutlet();
    await poll(respondWith(200, { etag: '"v1"', 'last-modified': DOCKS.pubDate }, renderRss(DOCKS)));
    await poll(respondWith(304));
    expect(requests[1].headers).toMatchObject({ 'if-none-match': '"v1"', 'if-modified-since': DOCKS.pubDate });
  });

  it("keeps an editor's change that is saved during a poll", async () => {
    const { poll, readFeed, services, origin } = await startTestOutlet();
    const { health, ...feed } = await readFeed();
    await poll(async (_, response) => {
      await saveFeed(services, { ...feed, url: `${origin}/moved` });
      response.writeHead(500).end();
    });
    expect((await readFeed('/moved')).health).toEqual(health);
  });
});

describe('Firestore cost of one poll', () => {
  it.each([
    { name: 'status 304', route: respondWith(304), expected: { readCount: 1, writeCount: 1 } },
    { name: 'the same items', route: renderRss(DOCKS), expected: { readCount: 1, writeCount: 1 } },
    { name: 'one new item', route: renderRss(FERRIES, DOCKS), expected: { readCount: 3, writeCount: 2 } },
  ])('is $expected for $name', async ({ route, expected }) => {
    const { poll, services } = await startTestOutlet();
    await poll(renderRss(DOCKS));
    const readSpies = [services.firestore, Transaction.prototype].map((reader) => vi.spyOn(reader, 'getAll'));
    const writeSpies = ['create', 'set', 'update'].map((method) => vi.spyOn(WriteBatch.prototype, method));
    await poll(route);
    expect({
      readCount: readSpies.flatMap((spy) => spy.mock.calls.flat()).length,
      writeCount: writeSpies.flatMap((spy) => spy.mock.calls).length,
    }).toEqual(expected);
  });
});

describe('scheduleFeedPolls', () => {
  it('enqueues a task for each feed that is not backing off', async () => {
    const { poll, readFeed, services } = await startTestOutlet();
    await poll(respondWith(500), '/all');
    await scheduleFeedPolls(services);
    expect(services.enqueuedTasks).toMatchObject([{ name: 'pollFeed', payload: { feedId: (await readFeed()).id } }]);
  });

  it('skips a paused feed', async () => {
    const { readFeed, services } = await startTestOutlet();
    await saveFeed(services, { ...(await readFeed('/all')), isPaused: true });
    await scheduleFeedPolls(services);
    expect(services.enqueuedTasks).toHaveLength(1);
  });

  it('skips the feeds of a paused outlet', async () => {
    const { services } = await startTestOutlet();
    await services.firestore.doc('outlets/northwire').update({ isPaused: true });
    await scheduleFeedPolls(services);
    expect(services.enqueuedTasks).toEqual([]);
  });
});
