import { NavigationContainer, StackActions } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { SendConfirmationSheet } from '../components/campaigns/SendConfirmationSheet';
import { getActivitiesQuery, getCampaignQuery } from '../hooks/campaignQueries';
import { navigationRef } from '../navigation/navigationRef';
import { setServices } from '../platform/services';
import { saveDraft, useActivityStore } from '../store/activityStore';
import { resetUserStores } from '../store/createUserStore';
import { queryClient } from '../store/queryClient';
import { useSessionStore } from '../store/sessionStore';
import { useToastStore } from '../store/toastStore';
import { ComposeScreen } from './ComposeScreen';

jest.useFakeTimers();

const Stack = createNativeStackNavigator();
const DRAFT = { subject: 'Your report', body: 'Please add the missing figure.' };
const CAMPAIGN = {
  id: 'figure',
  method: 'email',
  recipient: 'corrections@northwire.example',
  subjectTemplate: 'Subject',
  bodyTemplate: 'Body',
  state: 'active',
  closesAt: Number.MAX_SAFE_INTEGER,
};

const getRouteName = () => navigationRef.getCurrentRoute().name;
const pressButton = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function renderDraft(campaignOverrides = {}) {
  useSessionStore.setState({ userId: 'ada' });
  resetUserStores();
  queryClient.setQueryData(getCampaignQuery(CAMPAIGN.id).queryKey, { ...CAMPAIGN, ...campaignOverrides });
  queryClient.setQueryData(getActivitiesQuery('ada').queryKey, []);
  await saveDraft(CAMPAIGN.id, DRAFT);
  const routes = [{ name: 'Tabs' }, { name: 'Compose', params: { campaignId: CAMPAIGN.id } }];
  render(
    <QueryClientProvider client={queryClient}>
      <NavigationContainer ref={navigationRef} initialState={{ routes }}>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Tabs" component={View} />
          <Stack.Screen name="Compose" component={ComposeScreen} />
        </Stack.Navigator>
        <SendConfirmationSheet />
      </NavigationContainer>
    </QueryClientProvider>,
  );
}

it('records a discarded draft as abandoned', async () => {
  await renderDraft();
  await pressButton('Discard draft');
  expect(useActivityStore.getState().answers.figure.input).toMatchObject({ state: 'abandoned', message: null });
});

it('does not ask "Did you send it?" while the mail app is still opening', async () => {
  setServices({ device: { openUrl: async () => undefined } });
  await renderDraft();
  await pressButton('Send');
  expect(screen.queryByText('Did you send it?')).toBeNull();
  expect(await screen.findByText('Did you send it?')).toBeTruthy();
});

it('restores a discarded draft on Undo', async () => {
  await renderDraft();
  await pressButton('Discard draft');
  await act(useToastStore.getState().toast.action.onPress);
  expect(useActivityStore.getState().drafts.figure.message).toEqual(DRAFT);
});

it('discards the draft of a closed campaign', async () => {
  await renderDraft({ state: 'closed' });
  await pressButton('Discard draft');
  expect(useActivityStore.getState().drafts).toEqual({});
});

describe('Send another way', () => {
  beforeEach(async () => {
    await renderDraft();
    await pressButton('Send another way');
  });

  it('returns to the editor on the system back gesture', () => {
    act(() => navigationRef.goBack());
    expect(screen.getByLabelText('Message')).toHaveDisplayValue(DRAFT.body);
  });

  it('closes for a deep link', () => {
    act(() => navigationRef.dispatch(StackActions.popTo('Tabs')));
    expect(getRouteName()).toBe('Tabs');
  });

  it('closes after a Yes', async () => {
    await pressButton('I’ve sent it');
    await pressButton('Yes');
    expect(getRouteName()).toBe('Tabs');
  });
});
