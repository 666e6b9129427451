import { MAX_CODE_FAILURE_COUNT } from '@elsesaid/domain';
import { join } from 'node:path';
import { PROJECT_DIRECTORY } from '../../../dev/stack/paths';
import { storeStoryCopy } from '../../support/storyFixtures';
import { address, createUniqueId, findStory, writeDocuments } from '../../support/testStack';
import { createWideComparison } from '../wideComparison';

const FEED_QUERY_URL = /documents:runQuery/;
const ANALYSIS_URL = /\/analysis$/;
const CORS_HEADERS = { 'access-control-allow-origin': '*' };
const THUMBNAIL_PATH = join(PROJECT_DIRECTORY, 'mobile/assets/icon.png');
const STORY_SCROLL_DISTANCE = 640;
const WIDE_OUTLET_COUNT = 200;

const replyWith = (status, json) => (route) => route.fulfill({ status, json, headers: CORS_HEADERS });
const pressButton = (page, name) => page.getByRole('button', { name }).first().click();
const pressTab = (page, name) => page.getByRole('tab', { name, exact: true }).click();
const waitForText = (page, text) => page.getByText(text).filter({ visible: true }).first().waitFor();
const findLeakStory = () => findStory((story) => /Aldern/.test(story.headline) && story.sourceCount >= 5);

/** Gives every story of a Feed page an image address, of which every third fails to load. */
async function addThumbnails(page) {
  await page.route(/thumbnail-\d+$/, (route) => route.fulfill({ path: THUMBNAIL_PATH }));
  await page.route(/thumbnail-[258]$/, (route) => route.abort());
  await page.route(FEED_QUERY_URL, async (route) => {
    const results = await (await route.fetch()).json();
    results.forEach(({ document }, index) => {
      if (document) document.fields.imageUrl = { stringValue: `${address.functionsUrl}/thumbnail-${index}` };
    });
    await replyWith(200, results)(route);
  });
}

async function closeSheet(page) {
  const closeButton = page.getByRole('button', { name: 'Close', exact: true });
  await closeButton.click();
  await closeButton.waitFor({ state: 'detached' });
}

async function openStory(page, story, expectedText) {
  await page.evaluate((url) => globalThis.elsesaidServices.device.emitLink(url), `elsesaid://story/${story.id}`);
  await waitForText(page, expectedText);
}

export const scenes = [
  {
    name: 'sign-in',
    role: null,
    async run({ page, capture }) {
      const emailField = page.getByRole('textbox', { name: 'E-mail address' });
      await emailField.waitFor();
      await capture('sign-in');
      await emailField.fill('ada@example');
      await pressButton(page, 'Send code');
      await capture('sign-in-invalid');
      await emailField.fill(`${createUniqueId('ada')}@example.test`);
      await page.route(/requestCode$/, (route) => route.abort(), { times: 1 });
      await pressButton(page, 'Send code');
      await waitForText(page, 'Couldn’t reach Elsesaid');
      await capture('sign-in-offline');
      await pressButton(page, 'Send code');
      const codeField = page.getByRole('textbox', { name: 'Six-digit code' });
      await codeField.fill('482');
      await capture('sign-in-code');
      for (let failureCount = 1; failureCount <= MAX_CODE_FAILURE_COUNT; failureCount++) {
        await codeField.fill(`48291${failureCount}`);
        await waitForText(page, 'Code invalid');
        if (failureCount === 2) await capture('sign-in-code-invalid');
      }
      await capture('sign-in-code-wait');
    },
  },
  {
    name: 'feed',
    role: 'reader',
    async run({ page, capture, setOffline }) {
      await waitForText(page, 'Top story');
      await capture('feed');
      await pressTab(page, 'Following');
      await capture('feed-following-empty');
      await page.route(FEED_QUERY_URL, () => {});
      await pressTab(page, 'World');
      await capture('feed-loading');
      await page.route(FEED_QUERY_URL, replyWith(200, []));
      await pressTab(page, 'Politics');
      await waitForText(page, 'No stories yet');
      await capture('feed-empty');
      await page.route(FEED_QUERY_URL, replyWith(503, {}));
      await pressTab(page, 'Science');
      await waitForText(page, 'Couldn’t load stories');
      await capture('feed-error');
      await setOffline(true);
      await pressTab(page, 'All');
      await capture('feed-offline');
    },
  },
  {
    name: 'feed-thumbnails',
    role: 'reader',
    prepare: ({ page }) => addThumbnails(page),
    async run({ page, capture }) {
      await waitForText(page, 'Top story');
      await capture('feed-thumbnails');
    },
  },
  {
    name: 'story-free',
    role: 'reader',
    async run({ page, capture }) {
      await openStory(page, await findLeakStory(), 'See plans');
      await capture('story-free');
      await openStory(page, await findStory((story) => story.sourceCount === 2), 'Analysis starts at 3 sources');
      await capture('story-free-two-sources');
      await openStory(page, await storeStoryCopy({ status: 'flagged', correctedAt: Date.now() }), 'pending review');
      await capture('story-flagged');
      await openStory(page, await storeStoryCopy({ status: 'hidden' }), 'This story was withdrawn');
      await capture('story-withdrawn');
      await openStory(page, { id: 'unknown' }, 'We couldn’t find this story');
      await capture('story-unknown');
    },
  },
  {
    name: 'story',
    role: 'subscriber',
    async run({ page, capture }) {
      await openStory(page, await findLeakStory(), 'Summary');
      await capture('story');
      await pressButton(page, /Reported by/);
      await capture('story-citation');
      await closeSheet(page);
      await page.getByText('Summary', { exact: true }).hover();
      await page.mouse.wheel(0, STORY_SCROLL_DISTANCE);
      await capture('story-full');
      await pressButton(page, 'Report a problem');
      await page.getByRole('radio').nth(2).click();
      await capture('story-report');
      await closeSheet(page);
      await openStory(page, await findStory((story) => story.sourceCount === 2), 'Read article');
      await capture('story-two-sources');

      const pendingStory = await storeStoryCopy({ status: 'clustering' });
      await page.route(ANALYSIS_URL, replyWith(200, { ...createWideComparison(pendingStory.id, 6), analysis: null }));
      await openStory(page, pendingStory, 'Analysis is on its way');
      await capture('story-pending');
      await page.route(ANALYSIS_URL, () => {});
      await openStory(page, await storeStoryCopy({ independentReportCount: 2 }), 'independent report');
      await capture('story-loading');
      await page.route(ANALYSIS_URL, (route) => route.abort());
      await openStory(page, await storeStoryCopy(), 'Couldn’t load the analysis');
      await capture('story-error');
    },
  },
  {
    name: 'compare',
    role: 'subscriber',
    async run({ page, capture, setOffline }) {
      await openStory(page, await findLeakStory(), 'Summary');
      await pressButton(page, 'Compare');
      await waitForText(page, 'Read article');
      await capture('compare');
      await pressTab(page, 'Missing context');
      await capture('compare-missing-context');
      await pressButton(page, /^Evidence/);
      await capture('compare-evidence');
      await closeSheet(page);
      await pressButton(page, /^I read/);
      await capture('compare-i-read');
      await page.getByRole('radio').nth(1).click();
      await capture('compare-i-read-outlet');
      await pressTab(page, 'Figures');
      await capture('compare-figures');
      await pressButton(page, /hospital:/i);
      await capture('compare-figure-evidence');
      await closeSheet(page);
      await setOffline(true);
      await pressTab(page, 'Outlets');
      await capture('compare-offline');
    },
  },
  {
    name: 'compare-wide',
    role: 'subscriber',
    async run({ page, capture }) {
      const story = await storeStoryCopy({ sourceCount: WIDE_OUTLET_COUNT, independentReportCount: 143 });
      const comparison = createWideComparison(story.id, WIDE_OUTLET_COUNT);
      const outlets = comparison.headlines.map(({ outletId, outlet, articleUrl, publishedAt }) => ({
        id: outletId,
        name: outlet,
        articleUrl,
        publishedAt,
      }));
      await writeDocuments({ [`storyOutlets/${story.id}`]: { outlets } });
      await page.route(ANALYSIS_URL, replyWith(200, comparison));
      await openStory(page, story, 'Summary');
      await capture('story-wide');
      await pressButton(page, `All ${WIDE_OUTLET_COUNT} outlets`);
      await capture('story-wide-sources');
      await closeSheet(page);
      await pressButton(page, 'Compare');
      await pressButton(page, 'Headline changed once');
      await capture('compare-wide');
      await pressTab(page, 'Missing context');
      await waitForText(page, 'Left out by');
      await capture('compare-wide-missing-context');
      await pressButton(page, /^I read/);
      await capture('compare-wide-i-read');
      await closeSheet(page);
      await pressButton(page, /^Evidence/);
      await capture('compare-wide-evidence');
    },
  },
];
