import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { signInWithCustomToken } from 'firebase/auth';
import { formatShortDate } from '../../mobile/src/format/formatTime';
import { createLogin, findStory, listDocuments, readDocument, writeDocuments } from '../support/testStack';
import { launchApp, launchSignedIn, setAirplaneMode } from './support/phone';

const pressLabel = async (label) => fireEvent.press(await screen.findByLabelText(label));
const findTopStory = () => findStory(() => true);
const readUser = ({ userId }) => readDocument(`users/${userId}`);
const listSavedStories = ({ userId }) => listDocuments(`users/${userId}/savedStories`);

async function saveTopStory() {
  const story = await findTopStory();
  await pressLabel(`Save story: ${story.headline}`);
  return story;
}

/** Stores a save as another device would. */
async function storeSave({ userId }, { id: storyId, headline, sourceCount }) {
  await writeDocuments({
    [`users/${userId}/savedStories/${storyId}`]: { userId, storyId, headline, sourceCount, savedAt: 1, snapshotAt: 1 },
    [`users/${userId}/counters/savedStories`]: { count: 1, lastChangedId: storyId },
  });
}

async function followTopic(name) {
  await pressLabel('Topics');
  fireEvent.changeText(await screen.findByLabelText('Search topics'), name);
  await pressLabel(`Follow ${name}`);
}

async function enableAlerts(login) {
  await pressLabel('Account');
  await pressLabel('Alerts');
  await waitFor(async () => expect((await readUser(login)).pushToken).not.toBeNull());
}

describe('Saved', () => {
  it('check 4: lists a saved story with its save date in airplane mode', async () => {
    await launchSignedIn();
    const story = await saveTopStory();
    await setAirplaneMode(true);
    await pressLabel('Saved');
    const saveDate = formatShortDate(Date.now(), Date.now());
    expect(
      await screen.findByLabelText(`${story.headline}, ${story.sourceCount} sources, Saved ${saveDate}`),
    ).toBeOnTheScreen();
  });

  it('sends a save that was made offline, after a restart', async () => {
    const { login } = await launchSignedIn();
    await screen.findByText((await findTopStory()).headline);
    await setAirplaneMode(true);
    const story = await saveTopStory();
    await launchApp({ launchUrl: 'elsesaid://saved' });
    await screen.findByLabelText(`Remove from Saved: ${story.headline}`);
    await setAirplaneMode(false);
    await waitFor(async () => expect(await listSavedStories(login)).toMatchObject([{ storyId: story.id }]));
  });

  it("opens another device's save offline, with its analysis", async () => {
    const login = await createLogin('subscriber');
    const story = await findStory(({ status }) => status === 'analysed');
    await storeSave(login, story);
    await launchApp({ login, launchUrl: 'elsesaid://saved' });
    await waitFor(async () => expect((await AsyncStorage.getAllKeys()).join()).toContain(`snapshots/${story.id}`));
    await setAirplaneMode(true);
    await pressLabel(/, Saved 1 Jan 1970$/);
    expect(await screen.findByText('Summary')).toBeOnTheScreen();
  });

  it('rolls back a save that the rules refuse at the limit', async () => {
    const login = await createLogin();
    await writeDocuments({ [`users/${login.userId}/counters/savedStories`]: { count: 500, lastChangedId: 'other' } });
    await launchApp({ login });
    const story = await saveTopStory();
    await screen.findByText(/^Limit reached/);
    expect(screen.getByLabelText(`Save story: ${story.headline}`)).toBeOnTheScreen();
  });

  it('counts a story once when two devices save it', async () => {
    const { login } = await launchSignedIn();
    const story = await findTopStory();
    await screen.findByText(story.headline);
    await setAirplaneMode(true);
    await saveTopStory();
    await storeSave(login, story);
    await setAirplaneMode(false);
    await pressLabel('Saved');
    await screen.findByText('Saved 1 Jan 1970');
    expect(await readDocument(`users/${login.userId}/counters/savedStories`)).toMatchObject({ count: 1 });
  });

  it('restores a removed story on Undo', async () => {
    const login = await createLogin();
    const story = await findTopStory();
    await storeSave(login, story);
    await launchApp({ login, launchUrl: 'elsesaid://saved' });
    await screen.findByText('Saved 1 Jan 1970');
    await pressLabel(`Remove from Saved: ${story.headline}`);
    await screen.findByText('Save a story to find it here.');
    await waitFor(async () => expect(await listSavedStories(login)).toEqual([]));
    await pressLabel('Undo');
    await waitFor(async () => expect(await listSavedStories(login)).toMatchObject([{ storyId: story.id, savedAt: 1 }]));
  });
});

describe('Topics', () => {
  it('check 12: shows "Limit reached" for the 51st follow', async () => {
    const { userId, ...login } = await createLogin();
    const topics = await listDocuments('topics');
    const follows = topics
      .slice(0, 49)
      .map(({ id }) => [`users/${userId}/follows/${id}`, { userId, topicId: id, createdAt: 1 }]);
    await writeDocuments({
      ...Object.fromEntries(follows),
      [`users/${userId}/counters/follows`]: { count: 49, lastChangedId: topics[48].id },
    });
    await launchApp({ login });
    await followTopic(topics[49].name);
    await screen.findByText('Following 50 of 50');
    await waitFor(async () => expect(await listDocuments(`users/${userId}/follows`)).toHaveLength(50));

    fireEvent.changeText(screen.getByLabelText('Search topics'), topics[50].name);
    await pressLabel(`Follow ${topics[50].name}`);
    expect(await screen.findByText(/^Limit reached/)).toBeOnTheScreen();
    expect(screen.getByLabelText(`Follow ${topics[50].name}`)).not.toBeChecked();
  });
});

describe('Search', () => {
  it.each([
    { name: 'on the server', isOffline: false },
    { name: 'on the phone when offline', isOffline: true },
  ])('finds a story $name', async ({ isOffline }) => {
    await launchSignedIn();
    const { headline } = await findTopStory();
    await screen.findByText(headline);
    await setAirplaneMode(isOffline);
    await pressLabel('Search');
    fireEvent.changeText(await screen.findByLabelText('Headline, topic or outlet'), headline.toUpperCase());
    await screen.findByText('1 story');
    expect(screen.getByText(headline)).toBeOnTheScreen();
  });
});

describe('alerts', () => {
  it('check 11: reads "Enable in Settings" after the permission is denied', async () => {
    const { services } = await launchSignedIn();
    services.push.state.promptAnswer = 'denied';
    await followTopic('Privacy');
    await pressLabel('Back');
    await pressLabel('Account');
    expect(await screen.findByText('Enable in Settings')).toBeOnTheScreen();
    expect(services.push.state.promptCount).toBe(1);
  });

  it('retries a failed registration at the next launch', async () => {
    const { login, services } = await launchSignedIn();
    services.push.state.isServiceReachable = false;
    await followTopic('Privacy');
    await waitFor(async () => expect(await readUser(login)).toMatchObject({ notifyFollowed: true, pushToken: null }));
    await launchApp({ prepare: ({ push }) => (push.state.permission = 'granted') });
    await waitFor(async () => expect((await readUser(login)).pushToken).not.toBeNull());
  });

  it('opens the story whose alert launched the app', async () => {
    const story = await findTopStory();
    const prepare = ({ push }) => (push.state.launchUrl = `elsesaid://story/${story.id}`);
    await launchApp({ login: await createLogin(), prepare });
    expect(await screen.findByRole('heading', { name: story.headline })).toBeOnTheScreen();
  });

  it('removes the token on reconnection after an offline sign-out', async () => {
    const { login } = await launchSignedIn();
    await enableAlerts(login);
    await setAirplaneMode(true);
    await pressLabel('Sign out');
    await screen.findByLabelText('E-mail address');
    await launchApp();
    await setAirplaneMode(false);
    await waitFor(async () => expect((await readUser(login)).pushToken).toBeNull());
  });
});

describe('Account', () => {
  it('asks before signing out discards an unsynced save', async () => {
    await launchSignedIn();
    await screen.findByText((await findTopStory()).headline);
    await setAirplaneMode(true);
    await saveTopStory();
    await pressLabel('Account');
    await pressLabel('Sign out');
    expect(await screen.findByText('1 change to your saved stories and topics')).toBeOnTheScreen();
  });

  it('shows the next user of the phone nothing of the last one', async () => {
    const { login, services } = await launchSignedIn('subscriber');
    const story = await saveTopStory();
    fireEvent.press(screen.getByText(story.headline));
    await screen.findByText('Summary');
    await pressLabel('Back');
    await enableAlerts(login);
    await pressLabel('Sign out');
    await screen.findByLabelText('E-mail address');

    const nextLogin = await createLogin();
    await act(() => signInWithCustomToken(services.firebase.auth, nextLogin.customToken));
    await screen.findByLabelText(`Save story: ${story.headline}`);
    expect(screen.queryByText('Read')).toBeNull();
    await pressLabel('Saved');
    expect(await screen.findByText('Save a story to find it here.')).toBeOnTheScreen();
    await waitFor(async () => {
      const storedText = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
      expect(storedText).not.toMatch(new RegExp(`${login.userId}|${login.email}|comparison`));
    });
  });

  it('deletes the account after DELETE is typed', async () => {
    const { login } = await launchSignedIn();
    await saveTopStory();
    await pressLabel('Account');
    await pressLabel('Delete account');
    expect(await screen.findByLabelText('Delete my account')).toBeDisabled();
    fireEvent.changeText(screen.getByLabelText('Type DELETE to confirm'), 'DELETE');
    await pressLabel('Delete my account');
    await screen.findByLabelText('E-mail address');
    expect([await readUser(login), await listSavedStories(login)]).toEqual([null, []]);
  });
});

describe('the review prompt', () => {
  it('appears back on the Feed after three stories', async () => {
    const { services } = await launchSignedIn();
    const stories = (await listDocuments('stories')).filter(({ isListed }) => isListed).slice(0, 3);
    for (const { id, headline } of stories) {
      act(() => services.device.emitLink(`elsesaid://story/${id}`));
      await screen.findByRole('heading', { name: headline });
    }
    expect(services.device.calls.reviewRequestCount).toBe(0);
    await pressLabel('Back');
    await waitFor(() => expect(services.device.calls.reviewRequestCount).toBe(1));
  });
});
