import { afterAll, expect, it } from 'vitest';
import { fetchLibrary, sendLibraryChange } from '../../mobile/src/api/library';
import { fetchComparison, fetchStory, reportProblem } from '../../mobile/src/api/stories';
import { signInAppClient } from '../support/appClient';
import { launchBrowser } from '../support/browser';
import {
  clickButton,
  confirmDialog,
  CONSOLE_URL,
  createAnalysedStory,
  createFlaggedStory,
  createStory,
  openConsole,
} from '../support/console';
import { listAxeViolations } from '../support/listAxeViolations';

const browser = await launchBrowser();
afterAll(() => browser.close());

const findQueueLink = (page, story) =>
  page.getByRole('link').filter({ hasText: story.headline }).and(page.locator('nav a'));

it('clears a flagged story by retrying its analysis', async () => {
  const story = await createFlaggedStory();
  const { page } = await openConsole(browser, `/review/${story.id}`);
  expect(await page.getByRole('region', { name: 'Rejected output' }).textContent()).toBe('{"summary":42}');
  expect(await listAxeViolations(page)).toEqual([]);
  await clickButton(page, 'Retry analysis');
  await findQueueLink(page, story).waitFor({ state: 'detached' });

  await signInAppClient('subscriber');
  expect((await fetchComparison(story.id)).analysis.frames).toHaveLength(3);
});

it('shows a reader’s report as text until it is resolved', async () => {
  const story = await createStory();
  await signInAppClient();
  await reportProblem({ storyId: story.id, kind: 'other', note: '<b>Wrong</b> date' });
  const { page } = await openConsole(browser, `/review/${story.id}`);
  await page.getByText('<b>Wrong</b> date').waitFor();
  await clickButton(page, 'Resolve');
  await page.getByText('Marked as resolved').waitFor();
  expect(await findQueueLink(page, story).count()).toBe(0);
});

it('asks before an emptied queue discards unsaved edits', async () => {
  const story = await createStory();
  const { page } = await openConsole(browser, '/audit-log');
  // A due analysis makes the page poll the queue.
  const queue = { items: [{ story, reports: [], isAnalysisDue: true }], isTruncated: false };
  await page.route('**/api/review', (route) => route.fulfill({ json: queue }));
  await page.goto(`${CONSOLE_URL}/review`);
  await clickButton(page, 'Edit');
  await page.getByLabel('Headline').fill('Half a headline');
  queue.items = [];
  await clickButton(page, 'Keep editing');
  expect(await page.getByLabel('Headline').inputValue()).toBe('Half a headline');
});

it('merges a story so that a save of it leads to the other', async () => {
  const [source, target] = [await createStory(), await createStory()];
  const userId = await signInAppClient();
  const { id: storyId, headline, sourceCount } = source;
  const document = { userId, storyId, headline, sourceCount, savedAt: Date.now(), snapshotAt: Date.now() };
  await sendLibraryChange(userId, { collection: 'savedStories', id: storyId, document });

  const { page } = await openConsole(browser, `/stories/${source.id}`);
  await clickButton(page, 'Merge');
  await page.getByLabel('Search for the other story').fill(target.headline);
  await page.getByRole('radio', { name: target.headline }).check();
  expect(await listAxeViolations(page)).toEqual([]);
  await confirmDialog(page, 'Merge stories');
  await page.getByRole('heading', { name: '6 articles' }).waitFor();

  const [savedStoryId] = Object.keys((await fetchLibrary(userId)).savedStories);
  expect(await fetchStory(savedStoryId)).toMatchObject({ status: 'found', story: { id: target.id } });
});

it('corrects a framing label only with words of the headline', async () => {
  const story = await createAnalysedStory();
  const { page } = await openConsole(browser, `/stories/${story.id}`);
  await clickButton(page.getByRole('group', { name: 'Outlet 0' }), 'Change label');
  await page.getByLabel('Label', { exact: true }).selectOption('Alarmist');
  await page.getByLabel('Words that earn the label').fill('flees');
  await clickButton(page, 'Save');
  await page.getByText('Copy the words exactly from the headline').waitFor();
  await page.getByLabel('Words that earn the label').fill('leaves');
  await confirmDialog(page, 'Save');

  await signInAppClient('subscriber');
  const { frames } = (await fetchComparison(story.id)).analysis;
  expect(frames.find(({ outletId }) => outletId === 'outlet0').framing).toBe('alarmist');
});

it('shows readers a changed headline with the time of the correction', async () => {
  const story = await createStory();
  const { page } = await openConsole(browser, `/stories/${story.id}`);
  await clickButton(page, 'Edit');
  await page.getByLabel('Headline').fill('A plainer\nheadline ');
  await confirmDialog(page, 'Save');

  await signInAppClient();
  expect((await fetchStory(story.id)).story).toMatchObject({
    headline: 'A plainer headline',
    correctedAt: expect.any(Number),
  });
});
