import { QueryObserver } from '@tanstack/react-query';
import { waitFor } from '@testing-library/react-native';
import { verifyReceipts } from '../api/subscription';
import { fetchUser } from '../api/users';
import { queryClient } from '../store/queryClient';
import { submitReceipts } from './subscriptionQueries';
import { getUserQuery } from './useCurrentUser';

jest.mock('../api/subscription', () => ({ verifyReceipts: jest.fn() }));
jest.mock('../api/users', () => ({ fetchUser: jest.fn() }));
jest.useFakeTimers();

const USER_QUERY = getUserQuery('ada');

/** Observes the user as a screen does, until the first read has settled. */
async function observeUser() {
  queryClient.clear();
  const observer = new QueryObserver(queryClient, USER_QUERY);
  observer.subscribe(() => undefined);
  await queryClient.prefetchQuery(USER_QUERY);
  return observer;
}

async function submitWithResponse(tier) {
  verifyReceipts.mockResolvedValueOnce({ entitlement: { tier }, outcomes: [] });
  await submitReceipts('ada', []);
}

beforeEach(() => fetchUser.mockResolvedValue({ tier: 'pro' }));

it('ends on Pro when a response from before the purchase arrives last', async () => {
  const observer = await observeUser();
  await submitWithResponse('free');
  await waitFor(() => expect(observer.getCurrentResult().data).toEqual({ tier: 'pro' }));
});

it('unlocks a restored purchase although the first read of the user failed', async () => {
  fetchUser.mockRejectedValueOnce(new Error('Offline'));
  const observer = await observeUser();
  await submitWithResponse('pro');
  await waitFor(() => expect(observer.getCurrentResult().data).toEqual({ tier: 'pro' }));
});
