import { HOUR_MS } from '@elsesaid/domain';
import { QueryClientProvider } from '@tanstack/react-query';
import { renderHook, waitFor } from '@testing-library/react-native';
import { ApiError } from '../api/apiError';
import { fetchComparison } from '../api/stories';
import { queryClient } from '../store/queryClient';
import { useSessionStore } from '../store/sessionStore';
import { useComparison } from './useComparison';
import { getUserQuery } from './useCurrentUser';

const mockRefreshSubscription = jest.fn();
jest.mock('../api/stories', () => ({ fetchComparison: jest.fn() }));
jest.mock('./useRefreshSubscription', () => ({ useRefreshSubscription: () => mockRefreshSubscription }));

const PAYMENT_REQUIRED_ERROR = new ApiError('payment-required', 'GET failed: status=402');

function renderComparison(tier) {
  queryClient.setQueryData(getUserQuery('ada').queryKey, { tier, proExpiresAt: Date.now() + HOUR_MS });
  const wrapper = ({ children }) => <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>;
  return renderHook(() => useComparison({ id: 'leak', status: 'analysed' }), { wrapper }).result;
}

beforeEach(() => {
  fetchComparison.mockReset();
  mockRefreshSubscription.mockReset();
  queryClient.clear();
  useSessionStore.setState({ userId: 'ada' });
});

it('is locked for a free user without a request', () => {
  expect(renderComparison('free').current.status).toBe('locked');
  expect(fetchComparison).not.toHaveBeenCalled();
});

it('loads after a 402 when the subscription turns out to be renewed', async () => {
  fetchComparison.mockRejectedValueOnce(PAYMENT_REQUIRED_ERROR).mockResolvedValueOnce({ headlines: [], analysis: {} });
  mockRefreshSubscription.mockResolvedValue(true);
  const state = renderComparison('pro');
  await waitFor(() => expect(state.current.status).toBe('ready'));
});

it('is locked after one refresh of the subscription when the 402 stands', async () => {
  fetchComparison.mockRejectedValue(PAYMENT_REQUIRED_ERROR);
  mockRefreshSubscription.mockResolvedValue(true);
  const state = renderComparison('pro');
  await waitFor(() => expect(state.current.status).toBe('locked'));
  expect(mockRefreshSubscription).toHaveBeenCalledTimes(1);
});
