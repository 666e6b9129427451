import { afterAll, expect, it } from 'vitest';
import { createConsoleApi } from '../../backend/src/routes/console/createConsoleApi';
import { revokeEditorRole } from '../../backend/src/services/editors/editorRole';
import { launchBrowser } from '../support/browser';
import { clickButton, CONSOLE_URL, openBlankPage, openConsole, services } from '../support/console';
import { listAxeViolations } from '../support/listAxeViolations';
import { createLogin, findStory, listDocuments, readSignInCode } from '../support/testStack';

const browser = await launchBrowser();
afterAll(() => browser.close());

async function submitSignIn(scope, email) {
  await scope.getByLabel('E-mail address').fill(email);
  await clickButton(scope, 'Send code');
  await scope.getByLabel('Six-digit code').waitFor();
  await scope.getByLabel('Six-digit code').fill(await readSignInCode(email));
  await clickButton(scope, 'Sign in');
}

it('signs an editor in with an e-mailed code, and out again', async () => {
  const page = await openBlankPage(browser);
  await page.goto(CONSOLE_URL);
  await page.getByLabel('E-mail address').waitFor();
  expect(await listAxeViolations(page)).toEqual([]);
  await submitSignIn(page, (await createLogin('editor')).email);
  await page.getByRole('heading', { name: 'Overview' }).waitFor();
  await clickButton(page, 'Sign out');
  await page.getByLabel('E-mail address').waitFor();
  expect(await page.context().cookies()).toEqual([]);
});

it('gives a reader with a valid code no session', async () => {
  const page = await openBlankPage(browser);
  await page.goto(`${CONSOLE_URL}/topics`);
  await submitSignIn(page, (await createLogin('reader')).email);
  await page.getByText('This account isn’t an editor').waitFor();
  expect(await page.context().cookies()).toEqual([]);
});

it('refuses a signed-in reader on every editor route', async () => {
  const routes = createConsoleApi(() => services)
    .routes.filter(({ method, path }) => method !== 'ALL' && !path.startsWith('/session/'))
    .map(({ method, path }) => ({ method, path: path.slice(1).replace(/:\w+/g, 'some-id') }));
  const { page } = await openConsole(browser, '/', 'reader');
  const responses = await page.evaluate(
    (requests) =>
      Promise.all(requests.map(async (route) => ({ ...route, status: (await fetch(route.path, route)).status }))),
    routes,
  );
  expect(routes.length).toBeGreaterThan(25);
  expect(responses).toEqual(routes.map((route) => ({ ...route, status: 403 })));
});

it('ends an open session at its next request when the role is revoked', async () => {
  const { page, login } = await openConsole(browser, '/topics');
  await page.getByRole('table').waitFor();
  await revokeEditorRole(services, login.email);
  await page.getByRole('link', { name: 'Audit log' }).click();
  await page.getByText('no longer has editor access').waitFor();
  expect(await page.getByRole('navigation').count()).toBe(0);
});

it('keeps unsaved edits while an expired session is renewed', async () => {
  const { page, login } = await openConsole(browser, '/topics');
  await clickButton(page, 'Add topic');
  await page.getByLabel('Name', { exact: true }).fill('Harbour dredging');
  await page.getByLabel('Aliases', { exact: true }).fill('dredging');
  await page.context().clearCookies();
  await clickButton(page, 'Save');
  const signInDialog = page.getByRole('dialog', { name: 'Your session has ended' });
  await submitSignIn(signInDialog, login.email);
  await signInDialog.waitFor({ state: 'detached' });
  expect(await page.getByLabel('Name', { exact: true }).inputValue()).toBe('Harbour dredging');
});

it('recovers from a render error with a reload', async () => {
  const { page } = await openConsole(browser, '/audit-log');
  await page.route('**/api/topics', (route) => route.fulfill({ json: [{ id: 'malformed' }] }), { times: 1 });
  await page.getByRole('link', { name: 'Topics' }).click();
  await page.getByText('This page stopped working').waitFor();
  await clickButton(page, 'Reload');
  await page.getByRole('table', { name: 'Topics' }).waitFor();
  expect(await page.getByText('This page stopped working').count()).toBe(0);
});

it('sends a content security policy that allows only its own scripts', async () => {
  const policy = (await fetch(`${CONSOLE_URL}/`)).headers.get('Content-Security-Policy');
  expect(policy).toContain("default-src 'none'; script-src 'self'; style-src 'self';");
});

it('has no axe or policy violation on any page', async () => {
  const story = await findStory(({ sourceCount }) => sourceCount === 6);
  const campaign = (await listDocuments('campaigns')).find(({ responseCount }) => responseCount > 0);
  const { page } = await openConsole(browser, '/');
  const browserErrors = [];
  page.on('console', (message) => message.type() === 'error' && browserErrors.push(message.text()));
  page.on('pageerror', (error) => browserErrors.push(error.message));
  const paths = ['', 'stories', `stories/${story.id}`, 'campaigns', 'campaigns/new', `campaigns/${campaign.id}`];
  for (const path of [...paths, 'review', 'outlets', 'topics?q=e', 'audit-log', 'unknown']) {
    await page.goto(`${CONSOLE_URL}/${path}`);
    await page.getByRole('heading', { level: 1 }).waitFor();
    await page.getByLabel('Loading').waitFor({ state: 'detached' });
    expect(await listAxeViolations(page), path).toEqual([]);
  }
  expect(browserErrors).toEqual([]);
}, 120_000);
