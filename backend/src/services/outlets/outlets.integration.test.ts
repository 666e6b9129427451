import { outletInputSchema } from '@elsesaid/domain';
import { describe, expect, it } from 'vitest';
import { createTestServices } from '../../../test/createTestServices';
import { renderRss, startTestOutlet } from '../../../test/feedFixtures';
import { listFeeds, saveFeed } from '../feeds/manageFeeds';
import { listOutlets, saveOutlet } from './manageOutlets';
import { seedOutlets } from './seedOutlets';
import { STARTING_OUTLETS } from './startingOutlets';

const NEW_OUTLET = {
  id: null,
  name: 'Harbour Post',
  domains: ['post.harbour.example'],
  isFullTextAllowed: true,
  isPaused: false,
};

describe('seedOutlets', () => {
  it('stores every starting outlet and feed', async () => {
    const services = createTestServices();
    await seedOutlets(services, STARTING_OUTLETS);
    expect(await listOutlets(services)).toHaveLength(STARTING_OUTLETS.length);
    expect(await listFeeds(services)).toHaveLength(STARTING_OUTLETS.flatMap(({ feeds }) => feeds).length);
  });

  it("keeps an editor's changes when it runs again", async () => {
    const { services, definition, readFeed } = await startTestOutlet();
    await saveOutlet(services, { ...(await listOutlets(services))[0], isPaused: true });
    await saveFeed(services, { ...(await readFeed()), url: 'https://news.example/moved' });
    const readAll = () => Promise.all([listOutlets(services), listFeeds(services)]);
    const expected = await readAll();
    await seedOutlets(services, [definition]);
    expect(await readAll()).toEqual(expected);
  });
});

describe('saveOutlet', () => {
  it('stores the domain of a pasted address', async () => {
    const services = createTestServices();
    await saveOutlet(
      services,
      outletInputSchema.parse({ ...NEW_OUTLET, domains: [' https://www.Harbour.example/news '] }),
    );
    expect(await listOutlets(services)).toMatchObject([{ name: 'Harbour Post', domains: ['harbour.example'] }]);
  });

  it.each([
    { name: "another outlet's domain", domain: 'post.harbour.example', expected: 'already-exists' },
    { name: 'a subdomain of one', domain: 'live.post.harbour.example', expected: 'already-exists' },
    { name: 'a parent of one', domain: 'harbour.example', expected: 'already-exists' },
    { name: 'a public suffix', domain: 'co.uk', expected: 'invalid-argument' },
  ])('refuses $name', async ({ domain, expected }) => {
    const services = createTestServices();
    await saveOutlet(services, NEW_OUTLET);
    await expect(saveOutlet(services, { ...NEW_OUTLET, domains: [domain] })).rejects.toMatchObject({ code: expected });
  });

  it('lets the next poll store the items of an added domain', async () => {
    const { services, poll, readArticles, webClient } = await startTestOutlet();
    services.webClient = { ...webClient, resolvesToPrivateAddress: async () => false };
    const feed = renderRss(
      { title: 'Docks close', link: '/docks' },
      { title: 'Ferries stop', link: 'https://news.example/a' },
    );
    await poll(feed);
    await saveOutlet(services, { ...(await listOutlets(services))[0], domains: ['127.0.0.1', 'news.example'] });
    await poll(feed);
    expect(await readArticles()).toHaveLength(2);
  });
});
