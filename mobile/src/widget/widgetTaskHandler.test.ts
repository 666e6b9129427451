import AsyncStorage from '@react-native-async-storage/async-storage';
import { createFakeLauncher } from '../../test/createFakeLauncher';
import { WIDGET_FETCH_TIMEOUT_MS } from './widgetFeed';
import feed from './widgetFeed.fixture.json';
import { createWidgetTaskHandler } from './widgetTaskHandler';

const { sendAction } = createFakeLauncher(createWidgetTaskHandler('https://functions.example'));

const answerWith =
  (body, ok = true) =>
  async () => ({ ok, json: async () => JSON.parse(body) });
const failToConnect = () => Promise.reject(new TypeError('Network request failed'));
const setServer = (handleFetch) => (globalThis.fetch = jest.fn(handleFetch));
const drawWidget = async (action = 'WIDGET_UPDATE', size = {}) => (await sendAction(action, size)).at(-1);

beforeEach(async () => {
  jest.useFakeTimers({ now: new Date(2027, 0, 10, 9, 30) });
  setServer(answerWith(JSON.stringify(feed)));
  await AsyncStorage.clear();
});

afterEach(() => jest.useRealTimers());

describe('before the first fetch', () => {
  it('shows a loading state, then the headlines', async () => {
    const [firstFrame, secondFrame] = await sendAction('WIDGET_ADDED');

    expect(firstFrame.texts).toContain('Loading headlines…');
    expect(secondFrame.texts).toEqual(expect.arrayContaining([feed.items[0].headline, '6 sources', 'Updated 09:30']));
  });

  it('says what to do when the server is unreachable', async () => {
    setServer(failToConnect);
    expect((await drawWidget('WIDGET_ADDED')).texts).toContain('Go online and tap to open Elsesaid.');
  });

  it('treats a corrupt cache as none', async () => {
    await AsyncStorage.setItem('widgetCache', '{"items":');
    expect((await sendAction('WIDGET_UPDATE'))[0].texts).toContain('Loading headlines…');
  });
});

describe('with a cache from 09:30', () => {
  beforeEach(async () => {
    await sendAction('WIDGET_ADDED');
    jest.setSystemTime(new Date(2027, 0, 10, 10, 0));
  });

  it('draws the cache before the new feed', async () => {
    const frames = await sendAction('WIDGET_UPDATE');
    expect(frames.map(({ texts }) => texts.find((text) => text.startsWith('Updated')))).toEqual([
      'Updated 09:30',
      'Updated 10:00',
    ]);
  });

  it.each([
    { name: 'is unreachable', handleFetch: failToConnect },
    { name: 'answers with an error', handleFetch: answerWith('{"items":[]}', false) },
    { name: 'answers with a web page', handleFetch: answerWith('<html>Sign in to Wi-Fi</html>') },
    { name: 'answers with another shape', handleFetch: answerWith('{"items":[{"storyId":"../x"}]}') },
  ])('keeps the cache and its time when the server $name', async ({ handleFetch }) => {
    setServer(handleFetch);
    await sendAction('WIDGET_UPDATE');

    expect((await drawWidget()).texts).toEqual(expect.arrayContaining([feed.items[0].headline, 'Updated 09:30']));
  });

  it('gives up on a slow server before the task’s own timeout', async () => {
    setServer((_url, { signal }) => new Promise((_resolve, reject) => signal.addEventListener('abort', reject)));

    const frame = drawWidget();
    await jest.advanceTimersByTimeAsync(WIDGET_FETCH_TIMEOUT_MS);
    expect((await frame).texts).toContain('Updated 09:30');
  });

  it('adds the day to an update time that is not today’s', async () => {
    setServer(failToConnect);
    jest.setSystemTime(new Date(2027, 0, 11, 8, 0));
    expect((await drawWidget()).texts).toContain('Updated 10 Jan, 09:30');
  });

  it('drops its headlines when the feed has none', async () => {
    setServer(answerWith('{"items":[]}'));
    expect(await drawWidget()).toMatchObject({ rows: [], texts: expect.arrayContaining(['No stories yet']) });
  });

  it.each([
    { height: 180, expected: 3 },
    { height: 600, expected: 5 },
  ])('shows $expected headlines when resized to $height, without a request', async ({ height, expected }) => {
    const fetchMock = setServer(failToConnect);

    expect((await drawWidget('WIDGET_RESIZED', { height })).rows).toHaveLength(expected);
    expect(fetchMock).not.toHaveBeenCalled();
  });
});

it('labels each row and links it to its story', async () => {
  expect((await drawWidget()).rows[1]).toEqual({
    label: 'Central bank holds rates as wage growth cools, 5 sources',
    url: 'elsesaid://story/story2',
  });
});

it('draws a light and a dark variant', async () => {
  expect((await drawWidget()).backgroundColors).toEqual(['#FFFFFF', '#18181B']);
});

it('draws nothing for a deleted widget', async () => {
  expect(await sendAction('WIDGET_DELETED')).toEqual([]);
});
