import { afterAll, expect, it, onTestFinished } from 'vitest';
import { launchBrowser } from '../support/browser';
import { clickButton, confirmDialog, openConsole } from '../support/console';
import { address, createUniqueId, listDocuments, readDocument, writeDocuments } from '../support/testStack';

const browser = await launchBrowser();
afterAll(() => browser.close());

/** Opens a paused outlet on the sample outlets' host, so that nothing polls the feeds that a test adds. */
async function openOutlet() {
  const id = createUniqueId('outlet');
  const outlet = { id, name: id, domains: [address.host], isFullTextAllowed: false, isPaused: true };
  await writeDocuments({ [`outlets/${id}`]: outlet });
  const listFeeds = async () => (await listDocuments('feeds')).filter(({ outletId }) => outletId === id);
  onTestFinished(async () => {
    const paths = [`outlets/${id}`, ...(await listFeeds()).map((feed) => `feeds/${feed.id}`)];
    await writeDocuments(Object.fromEntries(paths.map((path) => [path, null])));
  });
  return { id, listFeeds, ...(await openConsole(browser, `/outlets?q=${id}`)) };
}

it('offers to save a new feed only after its trial fetch works', async () => {
  const [sampleFeed] = await listDocuments('feeds');
  const { page, id, listFeeds } = await openOutlet();
  await clickButton(page, `Add feed to ${id}`);
  await page.getByLabel('Feed address').fill(`${address.devServerUrl}/robots.txt`);
  await clickButton(page, 'Test feed');
  await page.getByText('Not an RSS, Atom or JSON feed').waitFor();

  const url = `${sampleFeed.url}?copy=${id}`;
  await page.getByLabel('Feed address').fill(url);
  await clickButton(page, 'Test feed');
  await confirmDialog(page, 'Save');
  expect(await listFeeds()).toMatchObject([{ url, category: null }]);
});

it('switches on full text for one outlet', async () => {
  const { page, id } = await openOutlet();
  await page.getByRole('switch', { name: 'Read full text' }).click();
  await page.getByRole('switch', { name: 'Read full text', checked: true }).waitFor();
  expect(await readDocument(`outlets/${id}`)).toMatchObject({ isFullTextAllowed: true, isPaused: true });
});

it('keeps another editor’s switch when an outlet is renamed', async () => {
  const { page, id } = await openOutlet();
  await clickButton(page, `Edit ${id}`);
  await page.getByLabel('Name', { exact: true }).fill(`${id} Post`);
  await writeDocuments({ [`outlets/${id}`]: { isFullTextAllowed: true } });
  await confirmDialog(page, 'Save');
  expect(await readDocument(`outlets/${id}`)).toMatchObject({ name: `${id} Post`, isFullTextAllowed: true });
});

it('saves aliases typed with commas, line breaks and repeats as a clean list', async () => {
  const id = createUniqueId('topic');
  const topic = { id, name: id, category: 'world', aliases: [id], recentStoryCount: 0, countedAt: 0 };
  await writeDocuments({ [`topics/${id}`]: topic });
  onTestFinished(() => writeDocuments({ [`topics/${id}`]: null }));
  const { page } = await openConsole(browser, '/topics');
  await page.getByLabel('Search names and aliases').pressSequentially(id);
  await clickButton(page, `Edit ${id}`);
  await page.getByLabel('Aliases', { exact: true }).fill(' dredger ,  silt   barge\n\ndredger,');
  await confirmDialog(page, 'Save');
  expect((await readDocument(`topics/${id}`)).aliases).toEqual(['dredger', 'silt barge']);
});
