import { DAY_MS, HOUR_MS, MINUTE_MS } from '@elsesaid/domain';
import { expect, it } from 'vitest';
import { PAGE_PARAGRAPHS, PAGE_TITLE, renderPage } from '../../../test/articlePageFixtures';
import { renderRss, startTestOutlet } from '../../../test/feedFixtures';
import { respondWith, startTestWebServer } from '../../../test/startTestWebServer';
import { fetchArticleTexts } from './fetchArticleTexts';
import { readSourceArticles } from './readSourceArticles';

async function publishArticles(routes, { links = ['/docks'], ...clientOptions } = {}) {
  const outlet = await startTestOutlet(clientOptions);
  Object.assign(outlet.routes, { '/docks': renderPage() }, routes);
  await outlet.poll(renderRss(...links.map((link) => ({ title: PAGE_TITLE, link }))));
  const articles = await outlet.readArticles();
  return {
    ...outlet,
    articles,
    fetchTexts: (batch = articles) => fetchArticleTexts(outlet.services, batch),
    readSource: async (article = articles[0]) => (await readSourceArticles(outlet.services, [article]))[0],
    countRequests: (prefix) => outlet.requests.filter(({ path }) => path.startsWith(prefix)).length,
  };
}

it('stores the full text of a page', async () => {
  const { fetchTexts, readSource } = await publishArticles();
  await fetchTexts();
  expect(await readSource()).toMatchObject({ readDepth: 'full', body: PAGE_PARAGRAPHS.join('\n\n') });
});

it('requests a page once', async () => {
  const { fetchTexts, countRequests } = await publishArticles();
  await fetchTexts();
  await fetchTexts();
  expect(countRequests('/docks')).toBe(1);
});

it('counts a retitled article as full only after reading it again', async () => {
  const { fetchTexts, readSource, articles } = await publishArticles();
  const retitledArticle = { ...articles[0], title: 'Port Aldern docks reopen' };
  await fetchTexts();
  expect((await readSource(retitledArticle)).readDepth).toBe('excerpt');
  await fetchTexts([retitledArticle]);
  expect((await readSource(retitledArticle)).readDepth).toBe('full');
});

it('returns no text after 7 days', async () => {
  const { fetchTexts, readSource, services } = await publishArticles();
  await fetchTexts();
  services.advanceTime(7 * DAY_MS);
  expect(await readSource()).toMatchObject({ readDepth: 'headline', body: null });
});

it("counts the feed's description as an excerpt", async () => {
  const { readSource, articles } = await publishArticles();
  expect((await readSource({ ...articles[0], description: 'A tank leaked.' })).readDepth).toBe('excerpt');
});

it.each([
  { name: 'a short text', route: renderPage({ paragraphs: PAGE_PARAGRAPHS.slice(0, 2) }), expected: 'excerpt' },
  { name: 'a paywall', route: renderPage({ footer: '<p>Subscribe to continue reading</p>' }), expected: 'headline' },
  { name: 'status 403', route: respondWith(403, { 'content-type': 'text/html' }, renderPage()), expected: 'headline' },
  {
    name: 'a body that is not HTML',
    route: respondWith(200, { 'content-type': 'text/plain' }, renderPage()),
    expected: 'headline',
  },
])('records $name as $expected, without a second request', async ({ route, expected }) => {
  const { fetchTexts, readSource, countRequests } = await publishArticles({ '/docks': route });
  await fetchTexts();
  await fetchTexts();
  expect((await readSource()).readDepth).toBe(expected);
  expect(countRequests('/docks')).toBe(1);
});

it("requests no page when the outlet's setting forbids it", async () => {
  const { fetchTexts, countRequests, services } = await publishArticles();
  await services.firestore.doc('outlets/northwire').update({ isFullTextAllowed: false });
  await fetchTexts();
  expect(countRequests('/docks')).toBe(0);
});

it("withholds stored text once the outlet's setting forbids it", async () => {
  const { fetchTexts, readSource, services } = await publishArticles();
  await fetchTexts();
  await services.firestore.doc('outlets/northwire').update({ isFullTextAllowed: false });
  expect((await readSource()).body).toBeNull();
});

it.each([
  { name: 'forbids it to every agent', route: 'User-agent: *\nDisallow: /docks' },
  { name: 'forbids it to this agent', route: 'User-agent: ElsesaidBot\nDisallow: /' },
  { name: 'answers 503', route: respondWith(503) },
])('requests no page when robots.txt $name', async ({ route }) => {
  const { fetchTexts, countRequests } = await publishArticles({ '/robots.txt': route });
  await fetchTexts();
  expect(countRequests('/docks')).toBe(0);
});

it('follows no redirect to a path that robots.txt forbids', async () => {
  const { fetchTexts, countRequests } = await publishArticles({
    '/robots.txt': 'User-agent: *\nDisallow: /members',
    '/docks': respondWith(302, { location: '/members' }),
  });
  await fetchTexts();
  expect(countRequests('/members')).toBe(0);
});

it('follows no redirect to a private address', async () => {
  const privateServer = await startTestWebServer({ '/docks': renderPage() });
  const { fetchTexts } = await publishArticles({
    '/docks': respondWith(302, { location: `${privateServer.origin}/docks` }),
  });
  await fetchTexts();
  expect(privateServer.requests).toEqual([]);
});

it('reports no link as private when only robots.txt redirects to a private address', async () => {
  const privateServer = await startTestWebServer();
  const { fetchTexts } = await publishArticles({ '/robots.txt': respondWith(302, { location: privateServer.origin }) });
  expect(await fetchTexts()).toEqual({ privateArticleIds: [] });
});

it('reads the other pages when one fails, and that one on the next call', async () => {
  const { fetchTexts, routes, articles, services } = await publishArticles(
    { '/docks2': respondWith(500) },
    { links: ['/docks', '/docks2'] },
  );
  const countFullTexts = async () => (await readSourceArticles(services, articles)).filter(({ body }) => body).length;
  await fetchTexts();
  expect(await countFullTexts()).toBe(1);
  routes['/docks2'] = renderPage();
  await fetchTexts();
  expect(await countFullTexts()).toBe(2);
});

it.each([
  { name: 'the host interval', routes: {}, hostIntervalMs: 2 * MINUTE_MS },
  { name: 'Crawl-delay', routes: { '/robots.txt': 'User-agent: *\nCrawl-delay: 120' }, hostIntervalMs: 1 },
])('holds $name across concurrent calls', async ({ routes, hostIntervalMs }) => {
  const { fetchTexts, articles, countRequests } = await publishArticles(routes, {
    links: ['/docks', '/docks2'],
    hostIntervalMs,
  });
  await Promise.all(articles.map((article) => fetchTexts([article])));
  expect(countRequests('/docks')).toBe(1);
});

it('leaves a host alone until its Retry-After has passed', async () => {
  const route = respondWith(429, { 'retry-after': '3600' });
  const { fetchTexts, countRequests, services } = await publishArticles({ '/docks': route }, { hostIntervalMs: 1 });
  await fetchTexts();
  await fetchTexts();
  expect(countRequests('/docks')).toBe(1);
  services.advanceTime(HOUR_MS);
  await fetchTexts();
  expect(countRequests('/docks')).toBe(2);
});
