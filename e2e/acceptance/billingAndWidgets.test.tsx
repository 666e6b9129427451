import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { queryClient } from '../../mobile/src/store/queryClient';
import { createWidgetTaskHandler } from '../../mobile/src/widget/widgetTaskHandler';
import { createFakeLauncher } from '../../mobile/test/createFakeLauncher';
import { address, createLogin, fetchOnline, findStory, readDocument, writeDocuments } from '../support/testStack';
import { killApp, launchApp, launchSignedIn, setAirplaneMode } from './support/phone';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const findHeading = (name) => screen.findByRole('heading', { name });

describe('subscriptions', () => {
  let launchUrl;
  beforeAll(async () => {
    launchUrl = `elsesaid://story/${(await findStory((story) => story.status === 'analysed')).id}`;
  });

  async function buyMonthlyPlan() {
    await pressButton('See plans');
    fireEvent.press(await screen.findByRole('radio', { name: /^Monthly/ }));
    await pressButton('Subscribe for £4.99 a month');
  }

  /** Ends the app and starts it again on the same store account. */
  function relaunchApp(billing) {
    return launchApp({ launchUrl, prepare: (services) => void (services.billing = billing) });
  }

  it('check 10: unlocks the Story after a monthly purchase, without a restart', async () => {
    const { login, services } = await launchSignedIn('reader', { launchUrl });
    await buyMonthlyPlan();

    expect(await findHeading('Full story')).toBeOnTheScreen();
    expect(await readDocument(`users/${login.userId}`)).toMatchObject({ tier: 'pro', proWillRenew: true });
    expect(services.billing.finishedPurchaseIds.size).toBe(1);
  });

  it('completes a purchase at the next launch when the server was down after payment', async () => {
    const { services } = await launchSignedIn('reader', { launchUrl });
    globalThis.fetch = (url, init) =>
      String(url).endsWith('/verifySubscription')
        ? Promise.resolve(new Response(null, { status: 503 }))
        : fetchOnline(url, init);
    await buyMonthlyPlan();
    await screen.findByText(/couldn’t confirm your purchase yet/);
    expect(services.billing.finishedPurchaseIds.size).toBe(0);

    globalThis.fetch = fetchOnline;
    await relaunchApp(services.billing);
    expect(await findHeading('Full story')).toBeOnTheScreen();
  });

  it('completes a purchase at the next launch when the app died after payment', async () => {
    const { login, services } = await launchSignedIn('reader', { launchUrl });
    await screen.findByText('See plans');
    await killApp();
    await services.billing.purchase('yearly', (await readDocument(`users/${login.userId}`)).purchaseAccountToken);

    await relaunchApp(services.billing);
    expect(await findHeading('Full story')).toBeOnTheScreen();
  });

  it('refreshes the subscription on a 402 instead of showing the paywall card', async () => {
    const { login, services } = await launchSignedIn('subscriber');
    const userPath = `users/${login.userId}`;
    await waitFor(() => expect(queryClient.getQueryData(['subscription', login.userId])).toBeDefined());
    // The store has renewed, and the server has not heard of it.
    await writeDocuments({ [userPath]: { proExpiresAt: Date.now() - 1 } });

    await act(async () => services.device.emitLink(launchUrl));
    expect(await findHeading('Full story')).toBeOnTheScreen();
  });

  it('locks the Story again when the subscription expires', async () => {
    const { login, services } = await launchSignedIn('reader', { launchUrl });
    await buyMonthlyPlan();
    await findHeading('Full story');

    await act(() => services.billing.setPurchaseState('expired'));
    expect(await screen.findByText('See plans')).toBeOnTheScreen();
    expect(await readDocument(`users/${login.userId}`)).toMatchObject({ tier: 'free' });
  });
});

describe('widgets', () => {
  const launcher = createFakeLauncher(createWidgetTaskHandler(address.functionsUrl));
  const drawWidget = async (widgetAction) => (await launcher.sendAction(widgetAction)).at(-1);

  async function readSecondRow() {
    const { url, label } = (await drawWidget('WIDGET_ADDED')).rows[1];
    return { url, headline: label.replace(/, \d+ sources$/, '') };
  }

  it('check 5: keeps its headlines and update time offline', async () => {
    await drawWidget('WIDGET_ADDED');
    const onlineWidget = await drawWidget('WIDGET_UPDATE');
    await setAirplaneMode(true);
    const offlineWidget = await drawWidget('WIDGET_UPDATE');

    expect(offlineWidget.rows).toHaveLength(3);
    expect(offlineWidget.texts).toContainEqual(expect.stringMatching(/^Updated \d\d:\d\d$/));
    expect(offlineWidget).toEqual(onlineWidget);
  });

  it('check 6: opens the tapped story from a cold start, and Back leads to the Feed', async () => {
    const { url, headline } = await readSecondRow();
    await launchSignedIn('reader', { launchUrl: url });
    expect(await findHeading(headline)).toBeOnTheScreen();

    await pressButton('Back');
    expect(await screen.findByText('Today’s stories')).toBeOnTheScreen();
  });

  it('opens the tapped story while the app is running', async () => {
    const { url, headline } = await readSecondRow();
    const { services } = await launchSignedIn();

    await act(async () => services.device.emitLink(url));
    await screen.findByText('See plans');
    expect(await findHeading(headline)).toBeOnTheScreen();
  });

  it('says so when the tapped story no longer exists', async () => {
    await launchSignedIn('reader', { launchUrl: 'elsesaid://story/unknown' });
    expect(await findHeading('We couldn’t find this story')).toBeOnTheScreen();
  });

  it('opens the tapped story after sign-in', async () => {
    const { url, headline } = await readSecondRow();
    const { customToken } = await createLogin();
    const services = await launchApp({ launchUrl: url });
    await screen.findByText('Send code');

    await act(() => signInWithCustomToken(services.firebase.auth, customToken));
    await screen.findByText('See plans');
    expect(await findHeading(headline)).toBeOnTheScreen();
  });
});
