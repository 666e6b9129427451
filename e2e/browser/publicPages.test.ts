import { afterAll, expect, it } from 'vitest';
import { launchBrowser, openPage } from '../support/browser';
import { listAxeViolations } from '../support/listAxeViolations';
import { address, createLogin, findStory, listDocuments, readDocument, readSignInCode } from '../support/testStack';

const SITE_URL = `${address.functionsUrl}/site`;

const browser = await launchBrowser();
afterAll(() => browser.close());

const story = await findStory(({ sourceCount }) => sourceCount === 6);
const campaign = (await listDocuments('campaigns')).find(({ state }) => state === 'active');

it.each(['light', 'dark'])('has no axe violation on any page in %s mode', async (colorScheme) => {
  const page = await openPage(browser, { colorScheme });
  const paths = [
    '',
    'method',
    'contact',
    'privacy',
    'terms',
    'delete-account',
    `story/${story.id}`,
    `campaign/${campaign.id}`,
    'unknown',
  ];
  for (const path of paths) {
    await page.goto(`${SITE_URL}/${path}`);
    expect(await listAxeViolations(page), path).toEqual([]);
  }
});

it('links a shared story to the app', async () => {
  const page = await openPage(browser);
  await page.goto(`${SITE_URL}/story/${story.id}`);
  expect(await page.getByRole('link', { name: 'Open in Elsesaid' }).getAttribute('href')).toBe(
    `elsesaid://story/${story.id}`,
  );
});

it('deletes an account with an e-mailed code', async () => {
  const { email, userId } = await createLogin();
  const page = await openPage(browser);
  await page.goto(`${SITE_URL}/delete-account`);
  await page.getByLabel('E-mail address').fill(email.toUpperCase());
  await page.getByRole('button', { name: 'Send me a code' }).click();
  await page.getByLabel('Six-digit code').waitFor();
  await page.getByLabel('Six-digit code').fill(await readSignInCode(email));
  await page.getByRole('button', { name: 'Delete my account' }).click();
  await page.getByRole('heading', { name: 'Your account is deleted' }).waitFor();
  expect(await readDocument(`users/${userId}`)).toBeNull();
});
