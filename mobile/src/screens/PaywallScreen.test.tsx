import { NavigationContainer } from '@react-navigation/native';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { callFunction } from '../api/client';
import { SubscriptionSync } from '../components/billing/SubscriptionSync';
import { getUserQuery } from '../hooks/useCurrentUser';
import { SLOW_CHECKOUT_MS } from '../hooks/useCheckout';
import { setServices } from '../platform/services';
import { queryClient } from '../store/queryClient';
import { useSessionStore } from '../store/sessionStore';
import { PaywallScreen } from './PaywallScreen';

jest.mock('../api/client', () => ({ ...jest.requireActual('../api/client'), callFunction: jest.fn() }));

const PLANS = [
  { id: 'yearly', displayPrice: '£39.99', priceMicros: 39_990_000, trial: { count: 7, unit: 'day' } },
  { id: 'monthly', displayPrice: '£4.99', priceMicros: 4_990_000, trial: null },
];
const RECEIPT = { store: 'appStore', purchaseId: '1000' };
const FREE = { tier: 'free', proExpiresAt: null, proWillRenew: false };
const PRO = { tier: 'pro', proExpiresAt: Number.MAX_SAFE_INTEGER, proWillRenew: true };
const TRIAL_BUTTON = 'Start 7-day free trial';

const stall = () => new Promise(() => {});
const fail = () => Promise.reject(new Error('The store failed'));
const advanceTime = (durationMs = 10) => act(() => jest.advanceTimersByTimeAsync(durationMs));

function setServerOutcome(outcome) {
  callFunction.mockImplementation(async (_name, { receipts }) => ({
    entitlement: outcome === 'active' && receipts.length > 0 ? PRO : FREE,
    outcomes: receipts.map(() => outcome),
  }));
}

async function pressControl(name, role = 'button') {
  fireEvent.press(screen.getByRole(role, { name }));
  await advanceTime();
}

async function renderPaywall(billingOverrides = {}) {
  const billing = {
    manageSubscriptionUrl: 'https://store.example/subscriptions',
    getPlans: async () => PLANS,
    purchase: jest.fn(async () => ({ status: 'purchased', receipt: RECEIPT })),
    restore: async () => [RECEIPT],
    getStatus: async () => [],
    finishPurchase: jest.fn(),
    onPurchaseUpdate: jest.fn(() => () => {}),
    ...billingOverrides,
  };
  const device = { openBrowser: jest.fn(async () => {}), openUrl: jest.fn(async () => {}) };
  const navigation = { goBack: jest.fn() };
  setServices({ billing, device, firebase: { functionsUrl: 'https://functions.example' } });
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer>
        <SubscriptionSync />
        <PaywallScreen navigation={navigation} />
      </NavigationContainer>
    </QueryClientProvider>,
  );
  await advanceTime();
  return { billing, device, navigation };
}

beforeEach(() => {
  jest.useFakeTimers();
  useSessionStore.setState({ userId: 'ada' });
  queryClient.clear();
  queryClient.setQueryData(getUserQuery('ada').queryKey, { ...FREE, purchaseAccountToken: 'account-token' });
  setServerOutcome('active');
});

describe('plans', () => {
  it('shows the terms of the selected plan', async () => {
    await renderPaywall();
    await pressControl(/^Monthly/, 'radio');

    expect(screen.getByText(/^Renews automatically at £4.99 a month/)).toBeOnTheScreen();
  });

  it('shows a spinner and then a retry while the store is slow', async () => {
    const { billing } = await renderPaywall({ getPlans: stall });
    expect(screen.getByLabelText('Loading plans')).toBeOnTheScreen();
    await advanceTime(15_000);

    billing.getPlans = async () => PLANS;
    await pressControl('Try again');
    expect(screen.getByText('£39.99')).toBeOnTheScreen();
  });

  it.each([
    { name: 'Terms', expected: 'https://functions.example/site/terms' },
    { name: 'Privacy', expected: 'https://functions.example/site/privacy' },
  ])('links to $name', async ({ name, expected }) => {
    const { device } = await renderPaywall();
    await pressControl(name, 'link');
    expect(device.openBrowser).toHaveBeenCalledWith(expected);
  });
});

describe('purchase', () => {
  it('buys the selected plan for this account and closes once', async () => {
    const { billing, navigation } = await renderPaywall();
    await pressControl(TRIAL_BUTTON);

    expect(billing.purchase).toHaveBeenCalledWith('yearly', 'account-token');
    expect(navigation.goBack).toHaveBeenCalledTimes(1);
  });

  it('stays open with a message when the store refuses', async () => {
    const { navigation } = await renderPaywall({ purchase: fail });
    await pressControl(TRIAL_BUTTON);

    expect(screen.getByText(/didn’t complete the purchase/)).toBeOnTheScreen();
    expect(navigation.goBack).not.toHaveBeenCalled();
  });

  it('offers the plan again after a cancellation', async () => {
    await renderPaywall({ purchase: async () => ({ status: 'cancelled' }) });
    await pressControl(TRIAL_BUTTON);
    expect(screen.getByRole('button', { name: TRIAL_BUTTON })).toBeEnabled();
  });

  it('waits for approval, and closes when the store reports it', async () => {
    const { billing, navigation } = await renderPaywall({ purchase: async () => ({ status: 'pending' }) });
    await pressControl(TRIAL_BUTTON);
    expect(screen.getByText(/waiting for approval/)).toBeOnTheScreen();

    billing.getStatus = async () => [RECEIPT];
    billing.onPurchaseUpdate.mock.calls[0][0]();
    await advanceTime();
    expect(navigation.goBack).toHaveBeenCalledTimes(1);
  });

  it('offers a retry when the store is slow, and still honours its late answer', async () => {
    let resolvePurchase;
    const { navigation } = await renderPaywall({
      purchase: () => new Promise((resolve) => (resolvePurchase = resolve)),
    });
    await pressControl(TRIAL_BUTTON);
    await advanceTime(SLOW_CHECKOUT_MS);
    expect(screen.getByRole('button', { name: 'Try again' })).toBeEnabled();

    resolvePurchase({ status: 'purchased', receipt: RECEIPT });
    await advanceTime();
    expect(navigation.goBack).toHaveBeenCalledTimes(1);
  });

  it('asks again when the store’s server does not know the purchase yet', async () => {
    setServerOutcome('unknown');
    const { navigation } = await renderPaywall();
    await pressControl(TRIAL_BUTTON);

    setServerOutcome('active');
    await advanceTime(1000);
    expect(navigation.goBack).toHaveBeenCalledTimes(1);
  });

  it('offers a check instead of a second purchase while a payment is unconfirmed', async () => {
    setServerOutcome('unavailable');
    const { billing, navigation } = await renderPaywall();
    await pressControl(TRIAL_BUTTON);
    expect(billing.finishPurchase).not.toHaveBeenCalled();

    setServerOutcome('active');
    billing.getStatus = async () => [RECEIPT];
    await pressControl('Check again');
    expect(navigation.goBack).toHaveBeenCalledTimes(1);
  });

  it('leads to the store when it holds an unpaid subscription', async () => {
    const { billing, device } = await renderPaywall({ purchase: async () => ({ status: 'alreadyOwned' }) });
    await pressControl(TRIAL_BUTTON);
    await pressControl('Manage subscription');

    expect(device.openUrl).toHaveBeenCalledWith(billing.manageSubscriptionUrl);
  });
});

describe('restore', () => {
  it('closes when the store account has a subscription', async () => {
    const { navigation } = await renderPaywall();
    await pressControl('Restore');
    expect(navigation.goBack).toHaveBeenCalledTimes(1);
  });

  it.each([
    { name: 'there is no purchase', restore: async () => [], outcome: 'active', expected: /^Nothing to restore/ },
    { name: 'the purchase has expired', outcome: 'inactive', expected: /^Nothing to restore/ },
    { name: 'another account owns the purchase', outcome: 'otherAccount', expected: /another Elsesaid account/ },
    { name: 'the store’s server is down', outcome: 'unavailable', expected: /^Couldn’t reach the store/ },
    { name: 'the phone’s store fails', restore: fail, outcome: 'active', expected: /^Couldn’t reach the store/ },
  ])('says so when $name', async ({ restore = async () => [RECEIPT], outcome, expected }) => {
    setServerOutcome(outcome);
    await renderPaywall({ restore });
    await pressControl('Restore');

    expect(screen.getByText(expected)).toBeOnTheScreen();
  });
});
