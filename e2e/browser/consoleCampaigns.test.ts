import { afterAll, expect, it } from 'vitest';
import { createCampaign, updateCampaign } from '../../backend/src/services/campaigns/editCampaigns';
import { createCampaignInput } from '../../backend/test/campaignFixtures';
import { fetchCampaign, fetchResponsePage } from '../../mobile/src/api/campaigns';
import { signInAppClient } from '../support/appClient';
import { launchBrowser } from '../support/browser';
import { clickButton, confirmDialog, openConsole, services } from '../support/console';
import { listAxeViolations } from '../support/listAxeViolations';
import { findStory, readDocument } from '../support/testStack';

const browser = await launchBrowser();
afterAll(() => browser.close());

const findField = (page, label) => page.getByLabel(label, { exact: true });

async function fillFields(page, valuesByLabel) {
  for (const [label, value] of Object.entries(valuesByLabel)) await findField(page, label).fill(value);
}

async function saveDraft(page) {
  await clickButton(page, 'Save draft');
  await page.getByRole('button', { name: 'Publish' }).waitFor();
  return page.url().split('/').at(-1);
}

async function openDraft() {
  const campaign = await createCampaign(services, createCampaignInput());
  return { campaign, ...(await openConsole(browser, `/campaigns/${campaign.id}`)) };
}

it('publishes a campaign and a response that the app’s API then returns', async () => {
  const { page } = await openConsole(browser, '/campaigns/new');
  await fillFields(page, {
    Title: 'Name the study’s funder',
    Organisation: 'Harbour Post',
    'What it shows': 'The report names no funder.',
    Source: 'The report',
    Link: 'https://post.example/study',
    Recipient: 'Corrections@Post.example',
    Subject: 'Your report on the study',
    Message: 'Please name the funder of the study.',
    'Step 1': 'Send it from your own mail app.',
  });
  const campaignId = await saveDraft(page);
  await clickButton(page, 'Publish');
  await confirmDialog(page, 'Publish campaign');
  await clickButton(page, 'Add response');
  await findField(page, 'Outcome').selectOption('Corrected');
  await fillFields(page, {
    Summary: 'The funder is named.',
    'Link to the source document': 'https://post.example/fix',
  });
  await confirmDialog(page, 'Publish response');

  await signInAppClient();
  expect(await fetchCampaign(campaignId)).toMatchObject({ state: 'active', recipient: 'corrections@post.example' });
  expect(await fetchResponsePage(campaignId, null)).toMatchObject([{ from: 'Harbour Post', outcome: 'corrected' }]);
});

it('shows each error beside its field', async () => {
  const { page } = await openConsole(browser, '/campaigns/new');
  await fillFields(page, { Link: 'post.example/study' });
  await clickButton(page, 'Save draft');
  await page.getByText('Add a title').waitFor();
  const errorId = await findField(page, 'Link').getAttribute('aria-describedby');
  expect(await page.locator(`[id="${errorId}"]`).textContent()).toBe('Enter a full link that starts with https://');
  expect(await listAxeViolations(page)).toEqual([]);
});

it('starts a campaign from a missing fact', async () => {
  const story = await findStory(({ sourceCount }) => sourceCount === 6);
  const { page } = await openConsole(browser, `/stories/${story.id}`);
  await page.getByRole('link', { name: 'Start campaign' }).first().click();
  await fillFields(page, { Recipient: 'corrections@outlet.example' });
  expect(await readDocument(`campaigns/${await saveDraft(page)}`)).toMatchObject({
    state: 'draft',
    storyId: story.id,
    factId: expect.any(String),
    bodyTemplate: expect.stringContaining('could not find this in it'),
  });
});

it('keeps both editors’ changes when two edit one campaign', async () => {
  const { page, campaign } = await openDraft();
  await fillFields(page, { Title: 'My title' });
  await updateCampaign(services, campaign, createCampaignInput({ target: 'Their target' }));
  await clickButton(page, 'Save');
  await page.getByText('They changed: Organisation.').waitFor();
  await confirmDialog(page, 'Keep my edits');
  await clickButton(page, 'Save');
  await page.getByText('Campaign saved').waitFor();
  expect(await readDocument(`campaigns/${campaign.id}`)).toMatchObject({ title: 'My title', target: 'Their target' });
});

it('saves the remaining steps after one is removed', async () => {
  const { page, campaign } = await openDraft();
  await clickButton(page, 'Add step');
  await fillFields(page, { 'Step 2': 'Be polite.' });
  await clickButton(page, 'Remove step 1');
  await clickButton(page, 'Save');
  await page.getByText('Campaign saved').waitFor();
  expect((await readDocument(`campaigns/${campaign.id}`)).instructions).toEqual(['Be polite.']);
});

it('asks before navigation discards unsaved edits', async () => {
  const { page } = await openDraft();
  await fillFields(page, { Title: 'Half a thought' });
  await page.getByRole('link', { name: 'Topics' }).click();
  await confirmDialog(page, 'Keep editing');
  expect(await findField(page, 'Title').inputValue()).toBe('Half a thought');
});
