import AsyncStorage from '@react-native-async-storage/async-storage';
import { CATEGORY_LABELS, HOUR_MS } from '@elsesaid/domain';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { fetchFeedPage } from '../../mobile/src/api/feed';
import { signOut } from '../../mobile/src/store/sessionStore';
import { storeStoryCopy } from '../support/storyFixtures';
import {
  createLogin,
  createUniqueId,
  fetchOnline,
  findStory,
  listDocuments,
  readDocument,
  readSignInCode,
} from '../support/testStack';
import { launchApp, launchSignedIn, setAirplaneMode } from './support/phone';

const findAnalysedStory = () => findStory((story) => story.status === 'analysed' && story.sourceCount === 4);
const launchOnStory = (role, story) => launchSignedIn(role, { launchUrl: `elsesaid://story/${story.id}` });
const pressButton = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const enterCode = async (code) => fireEvent.changeText(await screen.findByLabelText('Six-digit code'), code);
const readQueryCache = async (login) => (await AsyncStorage.getItem(`user:${login.userId}:queries`)) ?? '';
const waitUntilCached = (login, text) => waitFor(async () => expect(await readQueryCache(login)).toContain(text));

function setDeviceClock(time) {
  const offsetMs = time - new Date().getTime();
  jest.spyOn(Date, 'now').mockImplementation(() => new Date().getTime() + offsetMs);
}

async function submitEmail(email) {
  fireEvent.changeText(await screen.findByLabelText('E-mail address'), email);
  await pressButton('Send code');
}

async function requestCodeForNewUser() {
  const email = `${createUniqueId('ada')}@example.test`;
  await submitEmail(email);
  await screen.findByLabelText('Six-digit code');
  return readSignInCode(email);
}

describe('Sign-in', () => {
  it('check 1: a valid code opens the Feed with its category chips', async () => {
    await launchApp();
    await enterCode(await requestCodeForNewUser());

    await screen.findByText('Today’s stories');
    for (const name of ['All', ...Object.values(CATEGORY_LABELS)]) {
      expect(screen.getByRole('tab', { name })).toBeOnTheScreen();
    }
  });

  it('shows the wait after the fifth invalid code', async () => {
    await launchApp();
    const invalidCode = (await requestCodeForNewUser()) === '000000' ? '111111' : '000000';
    for (const detail of ['4 tries left', '3 tries left', '2 tries left', '1 try left']) {
      await enterCode(invalidCode);
      await screen.findByText(detail);
    }
    await enterCode(invalidCode);

    expect(await screen.findByText(/^Try again in (10:00|9:\d\d)$/)).toBeOnTheScreen();
    expect(screen.getByText('Code invalid')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Sign in' })).toBeDisabled();
  });

  it('asks for a retry when the server is unreachable', async () => {
    await setAirplaneMode(true);
    await launchApp();
    await submitEmail('ada@example.test');

    expect(await screen.findByText('Check your connection and try again.')).toBeOnTheScreen();
  });

  it('continues to a linked story, from which Back leads to the Feed', async () => {
    const story = await storeStoryCopy({ headline: 'A linked story' });
    await launchApp({ launchUrl: `elsesaid://story/${story.id}` });
    await enterCode(await requestCodeForNewUser());

    await screen.findByRole('heading', { name: story.headline });
    await pressButton('Back');
    expect(await screen.findByText('Today’s stories')).toBeOnTheScreen();
  });

  it('leaves nothing of the user on the device after sign-out', async () => {
    const { login } = await launchSignedIn();
    await waitUntilCached(login, login.email);
    await act(signOut);

    await screen.findByLabelText('E-mail address');
    expect(JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()))).not.toContain(login.userId);
  });
});

describe('Feed', () => {
  it('shows the cached list and its banner after a restart in airplane mode', async () => {
    const story = await findStory(() => true);
    const { login } = await launchSignedIn();
    await waitUntilCached(login, story.id);
    await setAirplaneMode(true);
    await launchApp();

    expect(await screen.findByText(story.headline)).toBeOnTheScreen();
    expect(await screen.findByText(/^Offline, updated \d\d:\d\d$/)).toBeOnTheScreen();
  });

  it('shows the cached list after a restart while no request is answered', async () => {
    const story = await findStory(() => true);
    const { login } = await launchSignedIn();
    await waitUntilCached(login, story.id);
    let restoreNetwork;
    const networkRecovery = new Promise((resolve) => (restoreNetwork = resolve));
    globalThis.fetch = (...request) => networkRecovery.then(() => fetchOnline(...request));
    await launchApp();

    expect(await screen.findByText(story.headline)).toBeOnTheScreen();
    await act(async () => restoreNetwork());
  });

  it('pages through the stories of 50 followed topics once each, in rank order', async () => {
    await launchSignedIn();
    const stories = (await listDocuments('stories')).filter((story) => story.isListed);
    const usedTopicIds = [...new Set(stories.flatMap((story) => story.topicIds))];
    // Alternating ends put the topics that have stories into both queries.
    const topicIds = Array.from({ length: 50 }, (_, index) => `unused-${index}`);
    usedTopicIds.slice(0, 50).forEach((id, index) => (topicIds[index % 2 ? index : 49 - index] = id));

    const pages = [await fetchFeedPage({ kind: 'following', topicIds }, null)];
    while (pages.at(-1).nextCursor) {
      pages.push(await fetchFeedPage({ kind: 'following', topicIds }, pages.at(-1).nextCursor));
    }

    const expectedIds = stories
      .filter((story) => story.topicIds.some((id) => topicIds.includes(id)))
      .sort((first, second) => second.rankScore - first.rankScore)
      .map((story) => story.id);
    const fetchedIds = pages.flatMap((page) => page.stories.map((story) => story.id));
    expect(pages.length).toBeGreaterThan(1);
    // Another test file may list a story of its own in the meantime.
    expect(fetchedIds.filter((id) => expectedIds.includes(id))).toEqual(expectedIds);
  });
});

describe('Story', () => {
  it('check 2: a free user sees the header, the outlet list and the paywall card', async () => {
    const story = await findAnalysedStory();
    await launchSignedIn('reader');
    fireEvent.press(await screen.findByText(story.headline));

    await screen.findByRole('button', { name: 'See plans' });
    expect(screen.getByRole('heading', { name: story.headline })).toBeOnTheScreen();
    expect(screen.getByText('4 sources')).toBeOnTheScreen();
    expect(screen.getAllByRole('link', { name: /^Read at / })).toHaveLength(4);
    expect(screen.queryByText('Summary')).toBeNull();
  });

  it('opens a card’s header in airplane mode', async () => {
    const story = await findAnalysedStory();
    await launchSignedIn();
    const card = await screen.findByText(story.headline);
    await setAirplaneMode(true);
    fireEvent.press(card);

    expect(await screen.findByRole('heading', { name: story.headline })).toBeOnTheScreen();
  });

  it('shows a flagged story’s note and no paywall card', async () => {
    await launchOnStory('reader', await storeStoryCopy({ status: 'flagged' }));

    expect(await screen.findByText('Analysis pending review')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
  });

  it('says that a hidden story was withdrawn', async () => {
    await launchOnStory('reader', await storeStoryCopy({ status: 'hidden' }));

    expect(await screen.findByText('This story was withdrawn')).toBeOnTheScreen();
  });

  it('opens the story that a merged one leads to', async () => {
    const target = await storeStoryCopy({ headline: 'The merged story' });
    await launchOnStory('reader', await storeStoryCopy({ mergedIntoId: target.id }));

    expect(await screen.findByRole('heading', { name: target.headline })).toBeOnTheScreen();
  });

  it('opens a sentence’s source from its citation', async () => {
    const story = await findAnalysedStory();
    const { services } = await launchOnStory('subscriber', story);
    fireEvent.press((await screen.findAllByText(/^Reported by /))[0]);
    fireEvent.press((await screen.findAllByHintText('Opens the article'))[0]);

    const { outlets } = await readDocument(`storyOutlets/${story.id}`);
    expect(outlets.map((outlet) => outlet.articleUrl)).toContain(services.device.calls.browserUrls[0]);
  });

  it('removes cached analysis from the device once proExpiresAt has passed', async () => {
    const story = await findAnalysedStory();
    const launchUrl = `elsesaid://story/${story.id}`;
    const login = await createLogin('subscriber');
    const { proExpiresAt } = await readDocument(`users/${login.userId}`);
    setDeviceClock(proExpiresAt - HOUR_MS);
    await launchApp({ login, launchUrl });
    await waitUntilCached(login, 'missingFacts');
    await setAirplaneMode(true);
    setDeviceClock(proExpiresAt);
    await launchApp({ launchUrl });

    expect(await screen.findByRole('button', { name: 'See plans' })).toBeOnTheScreen();
    await waitFor(async () => expect(await readQueryCache(login)).not.toContain('missingFacts'));
  });
});

describe('Compare', () => {
  it('check 3: a story with four sources has four outlet rows, each with a working link', async () => {
    const story = await findAnalysedStory();
    const { services } = await launchSignedIn('subscriber');
    fireEvent.press(await screen.findByText(story.headline));
    await pressButton('Compare');

    const rows = await within(await screen.findByTestId('compare-list')).findAllByTestId('outlet-row');
    expect(rows).toHaveLength(4);
    for (const row of rows) fireEvent.press(within(row).getByRole('link'));
    const { outlets } = await readDocument(`storyOutlets/${story.id}`);
    const { browserUrls } = services.device.calls;
    expect([...browserUrls].sort()).toEqual(outlets.map((outlet) => outlet.articleUrl).sort());
    for (const url of browserUrls) expect((await fetchOnline(url)).status).toBe(200);
  });

  it('stores a reported problem for the editors', async () => {
    const story = await findAnalysedStory();
    const note = createUniqueId('note');
    await launchOnStory('subscriber', story);
    await pressButton('Report a problem');
    fireEvent.press(screen.getByRole('radio', { name: 'A quote is wrong' }));
    fireEvent.changeText(screen.getByLabelText('Details (optional)'), note);
    await pressButton('Send report');

    await screen.findByText('Thank you. An editor will look at it.');
    const report = (await listDocuments('reports')).find((document) => document.note === note);
    expect(report).toMatchObject({ storyId: story.id, kind: 'quote' });
  });
});

afterEach(() => jest.spyOn(Date, 'now').mockRestore());
