import { QueryClientProvider } from '@tanstack/react-query';
import { fireEvent, renderAsync, screen } from '@testing-library/react-native';
import { getStoryCampaignsQuery } from '../../hooks/campaignQueries';
import { queryClient } from '../../store/queryClient';
import { AskOutletButton } from './AskOutletButton';

const mockNavigate = jest.fn();
jest.mock('@react-navigation/native', () => ({ useNavigation: () => ({ navigate: mockNavigate }) }));

const LABEL = 'Ask Harbour Post to add it';

async function renderButton(changes = {}) {
  const campaign = {
    id: 'inspections',
    target: 'Harbour Post',
    state: 'active',
    closesAt: Number.MAX_SAFE_INTEGER,
    outletId: 'harbour-post',
    factId: 'fact1',
    ...changes,
  };
  queryClient.setQueryData(getStoryCampaignsQuery('story1').queryKey, [campaign]);
  const onNavigate = jest.fn();
  await renderAsync(
    <QueryClientProvider client={queryClient}>
      <AskOutletButton storyId="story1" factId="fact1" outletIds={['harbour-post']} onNavigate={onNavigate} />
    </QueryClientProvider>,
  );
  return { onNavigate };
}

it('closes the evidence sheet and opens the campaign', async () => {
  const { onNavigate } = await renderButton();
  fireEvent.press(screen.getByText(LABEL));
  expect(onNavigate).toHaveBeenCalled();
  expect(mockNavigate).toHaveBeenCalledWith('Campaign', { campaignId: 'inspections' });
});

it('is offered for a campaign that names only the story and the outlet', async () => {
  await renderButton({ factId: null });
  expect(screen.getByText(LABEL)).toBeOnTheScreen();
});

it.each([
  { name: 'another fact', input: { factId: 'fact2' } },
  { name: 'an outlet that reports the fact', input: { outletId: 'civic-ledger' } },
  { name: 'a deadline in the past', input: { closesAt: 1 } },
])('is not offered for a campaign with $name', async ({ input }) => {
  await renderButton(input);
  expect(screen.queryByText(LABEL)).toBeNull();
});
