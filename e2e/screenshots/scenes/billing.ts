import { findStory } from '../../support/testStack';
import { pressButton, waitForText } from '../pageActions';

const setStoreControls = (page, controls) =>
  page.evaluate((values) => Object.assign(globalThis.elsesaidServices.billing.controls, values), controls);

async function openStory(page, isMatch) {
  const { id } = await findStory(isMatch);
  await page.evaluate((url) => globalThis.elsesaidServices.device.emitLink(url), `elsesaid://story/${id}`);
  await page.getByRole('button', { name: 'See plans' }).last().scrollIntoViewIfNeeded();
}

const openAnalysedStory = (page) => openStory(page, (story) => story.status === 'analysed');

async function startTrial(page, purchase, expectedText) {
  await setStoreControls(page, { purchase });
  await pressButton(page, 'Start 7-day free trial');
  await waitForText(page, expectedText);
}

export const scenes = [
  {
    name: 'paywall-purchase',
    role: 'reader',
    async run({ page, capture }) {
      await openStory(page, (story) => story.sourceCount === 2);
      await capture('paywall-card-two-sources');
      await openAnalysedStory(page);
      await capture('paywall-card');

      await pressButton(page, 'See plans');
      await waitForText(page, 'Start 7-day free trial');
      await capture('paywall');
      await pressButton(page, 'Restore');
      await waitForText(page, 'Nothing to restore');
      await capture('paywall-nothing-to-restore');
      await startTrial(page, 'fail', 'didn’t complete the purchase');
      await capture('paywall-refused');
      await startTrial(page, 'pending', 'waiting for approval');
      await capture('paywall-pending');

      await page.evaluate(() => globalThis.elsesaidServices.billing.setPurchaseState('active'));
      await page.getByRole('button', { name: 'Compare' }).last().waitFor();
      await capture('paywall-success');
    },
  },
  {
    name: 'paywall-outage',
    role: 'reader',
    async run({ page, capture }) {
      await setStoreControls(page, { plans: 'stall' });
      await openAnalysedStory(page);
      await pressButton(page, 'See plans');
      await capture('paywall-loading');
      await waitForText(page, 'Couldn’t load the plans');
      await capture('paywall-plans-error');

      await setStoreControls(page, { plans: 'withoutTrial', purchase: 'stall' });
      await pressButton(page, 'Try again');
      await page.getByRole('radio', { name: 'Monthly' }).click();
      await capture('paywall-no-trial');
      await pressButton(page, 'Subscribe for');
      await capture('paywall-purchasing');
      await waitForText(page, 'taking longer than usual');
      await capture('paywall-slow');

      await page.route(/verifySubscription$/, (route) => route.abort());
      await setStoreControls(page, { purchase: 'succeed' });
      await pressButton(page, 'Try again');
      await waitForText(page, 'couldn’t confirm your purchase');
      await capture('paywall-unconfirmed');
    },
  },
];
