import { MINUTE_MS } from '@elsesaid/domain';
import { focusManager, QueryClientProvider } from '@tanstack/react-query';
import { act, render } from '@testing-library/react-native';
import { callFunction } from '../../api/client';
import { getUserQuery } from '../../hooks/useCurrentUser';
import { setServices } from '../../platform/services';
import { queryClient } from '../../store/queryClient';
import { useSessionStore } from '../../store/sessionStore';
import { SubscriptionSync } from './SubscriptionSync';

jest.mock('../../api/client', () => ({ ...jest.requireActual('../../api/client'), callFunction: jest.fn() }));
jest.mock('../../api/users', () => ({ fetchUser: () => Promise.reject(new Error('The test stores no user')) }));

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function launchAsSubscriber({
  outcome = 'active',
  getStatus = async () => [{ store: 'appStore', purchaseId: '1' }],
} = {}) {
  const entitlement = { tier: 'pro', proExpiresAt: Date.now() + 5 * MINUTE_MS, proWillRenew: true };
  callFunction.mockReset().mockResolvedValue({ entitlement, outcomes: [outcome] });
  setServices({ billing: { getStatus, finishPurchase: async () => {}, onPurchaseUpdate: () => () => {} } });
  useSessionStore.setState({ userId: 'ada' });
  queryClient.clear();
  queryClient.setQueryData(getUserQuery('ada').queryKey, entitlement);
  render(<SubscriptionSync />, { wrapper: (props) => <QueryClientProvider client={queryClient} {...props} /> });
  await advanceTime(10);
}

beforeEach(() => void jest.useFakeTimers());

it('verifies once more when the paid period runs out', async () => {
  await launchAsSubscriber();
  await advanceTime(6 * MINUTE_MS);
  await advanceTime(6 * MINUTE_MS);

  expect(callFunction).toHaveBeenCalledTimes(2);
});

it.each([
  { outcome: 'active', expectedCallCount: 1 },
  { outcome: 'unavailable', expectedCallCount: 2 },
])(
  'makes $expectedCallCount calls by the next foreground after outcome $outcome',
  async ({ outcome, expectedCallCount }) => {
    await launchAsSubscriber({ outcome });
    focusManager.setFocused(false);
    focusManager.setFocused(true);
    await advanceTime(10);

    expect(callFunction).toHaveBeenCalledTimes(expectedCallCount);
  },
);

it('still asks the server when the phone’s store fails', async () => {
  await launchAsSubscriber({ getStatus: () => Promise.reject(new Error('The store failed')) });
  expect(callFunction).toHaveBeenCalledWith('verifySubscription', { receipts: [] }, expect.any(Number));
});
