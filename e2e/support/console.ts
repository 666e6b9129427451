import { MINUTE_MS } from '@elsesaid/domain';
import { randomInt } from 'node:crypto';
import { onTestFinished } from 'vitest';
import { analyzeStory } from '../../backend/src/services/analysis/analyzeStory';
import { prepareAnalysis } from '../../backend/src/services/analysis/prepareAnalysis';
import { createSessionCookie } from '../../backend/src/services/editors/editorSessions';
import { hideStory } from '../../backend/src/services/stories/editStories';
import { resolveStory } from '../../backend/src/services/stories/resolveStory';
import { SESSION_COOKIE_NAME } from '../../backend/src/routes/console/sessionRoutes';
import { createPendingArticles, storeClusteredStory } from '../../backend/test/storeClusteredStory';
import { createDevServerServices } from '../../dev/server/createDevServerServices';
import { address, createLogin, createUniqueId } from './testStack';

export const CONSOLE_URL = `${address.functionsUrl}/console`;

/** The stack's services. Tasks are dropped, so that a story is analysed only when a test asks. */
export const services = { ...createDevServerServices(address), taskQueue: { enqueue: async () => {} } };

/** A signed-out page. It intercepts no request, because that would disable the browser's cache. */
export async function openBlankPage(browser) {
  const page = await browser.newPage({
    viewport: { width: 1280, height: 900 },
    reducedMotion: 'reduce',
    // The server's per-client rate limits count each page as a client of its own.
    extraHTTPHeaders: { 'X-Forwarded-For': createUniqueId('client') },
  });
  onTestFinished(() => page.close());
  return page;
}

/** Opens `path` with the session cookie of a new account. */
export async function openConsole(browser, path, role = 'editor') {
  const [login, page] = await Promise.all([createLogin(role), openBlankPage(browser)]);
  const value = await createSessionCookie(services, login.userId);
  await page.context().addCookies([{ name: SESSION_COOKIE_NAME, value, url: `${CONSOLE_URL}/` }]);
  await page.goto(`${CONSOLE_URL}${path}`);
  return { page, login };
}

export const clickButton = (scope, name) => scope.getByRole('button', { name, exact: true }).click();

/** Presses a dialog's button, and waits until the dialog has closed. */
export async function confirmDialog(page, name) {
  await clickButton(page.getByRole('dialog'), name);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
}

const createName = () =>
  Array.from({ length: 4 }, () => 'bdfklmnprtvz'[randomInt(12)] + 'aeiou'[randomInt(5)]).join('');

/** Clusters three articles about invented names, which no other story shares. The story is hidden after the test. */
export async function createStory() {
  const [first, second, third, fourth, fifth] = Array.from({ length: 5 }, createName);
  const title = `${first} ${second} leaves ${third} for ${fourth} ${fifth}`;
  const articles = createPendingArticles(createUniqueId('article'), [title, `${title} today`, `${title} again`], {
    description: `The ${first} ${second} left the ${third} for the ${fourth} ${fifth} early on Sunday.`,
    publishedAt: Date.now() - MINUTE_MS,
    firstSeenAt: Date.now(),
  });
  const story = await storeClusteredStory(services, articles);
  onTestFinished(async () => hideStory(services, (await resolveStory(services, story.id)).id));
  return story;
}

export async function createAnalysedStory(analyzer = services.analyzer) {
  const story = await createStory();
  await prepareAnalysis(services, story.id);
  await analyzeStory({ ...services, analyzer }, story.id);
  return story;
}

export const createFlaggedStory = () =>
  createAnalysedStory({ model: 'malformed', analyze: async () => ({ summary: 42 }) });
