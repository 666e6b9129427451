import { writeDocuments } from '../../support/testStack';
import { pressButton, waitForText } from '../pageActions';

const HEIGHT_ABOVE_KEYBOARD = 460;
const MESSAGE = {
  subject: 'Your headline on the school meals study',
  body: 'Dear editor,\n\nMy children eat these meals. Please add what the study found about packed lunches.\n\nAda',
};

const openTab = (page, name) => page.getByRole('tab', { name }).click();
const scrollToText = (page, text) => page.getByText(text).last().scrollIntoViewIfNeeded();

async function openCampaign(page, title) {
  await openTab(page, 'Action');
  await pressButton(page, title);
  await waitForText(page, 'Evidence');
}

/** Writes the documents directly, so that the sample campaigns' counts stay as they are. */
function storeActivities({ login: { userId } }) {
  const stateByCampaignId = {
    'school-meals-headline': 'sent',
    'flood-photograph': 'sent',
    'rent-cap-headline': 'drafted',
    'sponsorship-rules': 'abandoned',
  };
  const entries = Object.entries(stateByCampaignId).map(([campaignId, state], index) => [
    `users/${userId}/activities/${campaignId}`,
    {
      id: campaignId,
      userId,
      campaignId,
      state,
      ...(state === 'abandoned' ? { subject: '', body: '' } : MESSAGE),
      updatedAt: Date.now() - (index + 1) ** 4 * 600_000,
    },
  ]);
  return writeDocuments(Object.fromEntries(entries));
}

export const scenes = [
  {
    name: 'action-lists',
    role: 'reader',
    prepare: storeActivities,
    async run({ page, capture, setOffline }) {
      await openTab(page, 'Action');
      await waitForText(page, 'Sent');
      await capture('action');
      await openTab(page, 'My activity');
      await waitForText(page, 'Read 2 responses');
      await capture('action-activity');
      await openTab(page, 'Closed');
      await waitForText(page, 'made a correction');
      await capture('action-closed');

      await pressButton(page, /reckless/);
      await waitForText(page, 'Source document');
      await capture('campaign-closed');
      await pressButton(page, /Read your draft/);
      await capture('compose-closed');
      await pressButton(page, 'Back');
      await pressButton(page, 'Back');

      await pressButton(page, 'Responses');
      await waitForText(page, 'Corrected');
      await capture('responses');
      await pressButton(page, 'Back');
      await setOffline(true);
      await openTab(page, 'Active');
      await capture('action-offline');
    },
  },
  {
    name: 'action-email',
    role: 'reader',
    async run({ page, capture, setOffline }) {
      await openCampaign(page, /failed inspections/);
      await capture('campaign');
      await pressButton(page, 'Write your message');
      await capture('compose');
      const bodyField = page.getByRole('textbox', { name: 'Message' });
      const template = await bodyField.inputValue();
      await page.getByRole('textbox', { name: 'Subject' }).fill('');
      await pressButton(page, /^Send$/);
      await capture('compose-errors');
      const viewport = page.viewportSize();
      await bodyField.focus();
      await page.setViewportSize({ ...viewport, height: HEIGHT_ABOVE_KEYBOARD });
      await capture('compose-keyboard');
      await page.setViewportSize(viewport);

      await pressButton(page, 'Reset to template');
      await bodyField.fill(template.replace('[Your name]', 'Ada Okoye'));
      await page.evaluate(() => {
        globalThis.elsesaidServices.device.openUrl = () => Promise.reject(new Error('No mail app'));
      });
      await pressButton(page, /^Send$/);
      await waitForText(page, 'Share message');
      await capture('compose-no-mail-app');
      await pressButton(page, 'Back');
      await page.evaluate(() => {
        globalThis.elsesaidServices.device.openUrl = async () => undefined;
      });
      await pressButton(page, /^Send$/);
      await waitForText(page, 'Did you send it?');
      await capture('compose-confirmation');

      await setOffline(true);
      await pressButton(page, 'Yes');
      await waitForText(page, 'You took part');
      await capture('campaign-sent-offline');
    },
  },
  {
    name: 'action-form',
    role: 'reader',
    async run({ page, capture }) {
      await openCampaign(page, /debate sponsors/);
      await capture('campaign-form');
      await pressButton(page, 'Prepare your text');
      await capture('compose-form');
    },
  },
  {
    name: 'action-story',
    role: 'subscriber',
    async run({ page, capture }) {
      await openCampaign(page, /Name the sponsor/);
      await pressButton(page, /See the story/);
      await scrollToText(page, 'acknowledged the request');
      await capture('story-campaign');
    },
  },
  {
    name: 'action-states',
    role: 'reader',
    async run({ page, capture }) {
      await openTab(page, 'Action');
      await openTab(page, 'My activity');
      await waitForText(page, 'No activity yet');
      await capture('action-activity-empty');

      await page.route(/:runQuery/, (route) => route.abort());
      await openTab(page, 'Closed');
      await waitForText(page, 'Couldn’t load campaigns');
      await capture('action-error');
      await page.route(/:runQuery/, () => undefined);
      await pressButton(page, 'Try again');
      await capture('action-loading');

      await page.evaluate(() => globalThis.elsesaidServices.device.emitLink('elsesaid://campaign/unknown'));
      await waitForText(page, 'Campaign not found');
      await capture('campaign-not-found');
    },
  },
];
