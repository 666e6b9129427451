import { DAY_MS } from '@elsesaid/domain';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { storeCampaign } from '../support/campaigns';
import { storeStoryCopy } from '../support/storyFixtures';
import { readDocument, writeDocuments } from '../support/testStack';
import { killApp, launchApp, launchSignedIn, setAirplaneMode } from './support/phone';

const BODY = 'Please add the figure & its source.\nThank you, Ada';

const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const typeBody = async (text) => fireEvent.changeText(await screen.findByLabelText('Message'), text);

async function openCampaign(overrides = {}, launchOptions = {}) {
  const campaign = await storeCampaign(overrides);
  const launchUrl = `elsesaid://campaign/${campaign.id}`;
  const { login, services } = await launchSignedIn('reader', { launchUrl, ...launchOptions });
  await screen.findByText(campaign.title);
  return {
    campaign,
    launchUrl,
    device: services.device,
    waitForActivity: (expected) =>
      waitFor(async () =>
        expect(await readDocument(`users/${login.userId}/activities/${campaign.id}`)).toMatchObject(expected),
      ),
  };
}

async function writeMessage(body, ...campaignArguments) {
  const context = await openCampaign(...campaignArguments);
  await pressButton('Write your message');
  await typeBody(body);
  return context;
}

async function openActionSegment(name) {
  fireEvent.press(await screen.findByLabelText(/^Action/));
  fireEvent.press(await screen.findByRole('tab', { name }));
}

it('check 7: shows a validation error for a 10-character body and opens nothing', async () => {
  const { device } = await writeMessage('0123456789');
  await pressButton('Send');
  expect(await screen.findByText('Write at least 20 characters')).toBeOnTheScreen();
  expect(device.calls.externalUrls).toEqual([]);
  expect(screen.queryByText('Did you send it?')).toBeNull();
});

it('check 8: lists a confirmed message as sent and raises the participant count by 1', async () => {
  const { campaign, device } = await writeMessage(BODY);
  await pressButton('Send');
  await pressButton('Yes');
  expect(device.calls.externalUrls).toEqual([
    'mailto:corrections@northwire.example?subject=Your%20report&body=Please%20add%20the%20figure%20%26%20its%20source.%0D%0AThank%20you%2C%20Ada',
  ]);
  expect(await screen.findByText('42 taking part')).toBeOnTheScreen();

  await pressButton('Back');
  await openActionSegment('My activity');
  expect(await screen.findByText(campaign.title)).toBeOnTheScreen();
  expect(screen.getByText('Sent')).toBeOnTheScreen();
});

it.each([
  { name: 'a closed campaign', state: 'closed' },
  { name: 'a campaign past its deadline', state: 'active' },
])('check 9: disables Compose in $name', async ({ state }) => {
  await openCampaign({ state, closesAt: Date.now() - DAY_MS });
  expect(screen.getByRole('button', { name: 'Campaign closed' })).toBeDisabled();
  expect(screen.queryByText('Write your message')).toBeNull();
});

it('asks "Did you send it?" after the app was killed behind the mail app', async () => {
  const openUrl = jest.fn(() => new Promise(() => {}));
  const prepare = ({ device }) => Object.assign(device, { openUrl });
  const { waitForActivity } = await writeMessage(BODY, {}, { prepare });
  await pressButton('Send');
  await waitFor(() => expect(openUrl).toHaveBeenCalled());

  await launchApp();
  await pressButton('Yes');
  await waitForActivity({ state: 'sent', body: BODY });
});

it('delivers a Yes given offline after a restart', async () => {
  const { waitForActivity } = await writeMessage(BODY);
  await setAirplaneMode(true);
  await pressButton('Send');
  await pressButton('Yes');
  await screen.findByText(/Saved on this phone/);

  await launchApp();
  await screen.findByText('Today’s stories');
  await setAirplaneMode(false);
  await waitForActivity({ state: 'sent', body: BODY });
});

it('records No as drafted', async () => {
  const { waitForActivity } = await writeMessage(BODY);
  await pressButton('Send');
  await pressButton('No');
  await waitForActivity({ state: 'drafted', body: BODY });
});

it('keeps a draft readable after the campaign closes', async () => {
  const { campaign, launchUrl } = await writeMessage(BODY);
  await killApp();
  await writeDocuments({ [`campaigns/${campaign.id}`]: { state: 'closed', closesAt: Date.now() } });

  await launchApp({ launchUrl });
  await pressButton(/Read your draft/);
  expect(await screen.findByText(BODY)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Campaign closed' })).toBeDisabled();
});

it('offers the whole message to the share sheet when there is no mail app', async () => {
  const prepare = ({ device }) => Object.assign(device, { openUrl: () => Promise.reject(new Error('No handler')) });
  const { device } = await writeMessage(BODY, {}, { prepare });
  await pressButton('Send');
  await pressButton('Share message');
  expect(device.calls.sharedMessages).toEqual([`Your report\n\n${BODY}`]);
  expect(screen.queryByText('Did you send it?')).toBeNull();
});

it('opens the official form and counts a Yes', async () => {
  const formUrl = 'https://regulator.example/form';
  const { device } = await openCampaign({ method: 'form', recipient: null, formUrl });
  await pressButton('Open official form');
  await pressButton('Yes');
  expect(device.calls.externalUrls).toEqual([formUrl]);
  expect(await screen.findByText('42 taking part')).toBeOnTheScreen();
});

it('shows the outcome of a campaign on its story, to a free user too', async () => {
  const story = await storeStoryCopy();
  await storeCampaign({ storyId: story.id, state: 'closed', closesAt: Date.now(), outcome: 'corrected' });
  await launchSignedIn('reader', { launchUrl: `elsesaid://story/${story.id}` });
  expect(await screen.findByText('Northwire made a correction')).toBeOnTheScreen();
});

it('lists a campaign past its deadline under Closed', async () => {
  const campaign = await storeCampaign({ closesAt: Date.now() });
  await launchSignedIn();
  await openActionSegment('Closed');
  expect(await screen.findByText(campaign.title)).toBeOnTheScreen();
});

it("opens a response's source document from its campaign", async () => {
  const { services } = await launchSignedIn('reader', { launchUrl: 'elsesaid://campaign/flood-photograph' });
  fireEvent.press(await screen.findByRole('link', { name: 'Source document from Evening Courier' }));
  expect(services.device.calls.browserUrls).toEqual(['https://eveningcourier.example/corrections/flood-photograph']);
});

it('lists the responses to every campaign', async () => {
  await launchSignedIn();
  await openActionSegment('Active');
  await pressButton('Responses');
  expect(await screen.findByText('Signal 24 standards desk')).toBeOnTheScreen();
  expect(screen.getByText('Rejected')).toBeOnTheScreen();
});
