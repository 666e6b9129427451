import { ExtensionStorage } from '@bacons/apple-targets';
import { Platform } from 'react-native';
import { requestWidgetUpdate } from 'react-native-android-widget';
import { registerWidget } from '../widget/registerWidget';
import { readWidgetCache } from '../widget/widgetCache';
import feed from '../widget/widgetFeed.fixture.json';
import { createDeviceWidgets } from './deviceWidgets';

jest.mock('@bacons/apple-targets');
jest.mock('expo-constants', () => ({ expoConfig: { ios: { bundleIdentifier: 'app.elsesaid' } } }));
jest.mock('react-native-android-widget', () => ({ requestWidgetUpdate: jest.fn() }));

const FUNCTIONS_URL = 'https://functions.example';
const expectedCache = { ...feed, updatedAt: expect.any(Number) };
const readAppGroupWrites = () => Object.fromEntries(ExtensionStorage.prototype.set.mock.calls);

beforeEach(() => {
  jest.clearAllMocks();
  globalThis.fetch = async () => ({ ok: true, json: async () => feed });
});

describe('on iOS', () => {
  beforeEach(() => void (Platform.OS = 'ios'));

  it('gives the extension the feed’s address through the App Group', () => {
    registerWidget(FUNCTIONS_URL);

    expect(ExtensionStorage).toHaveBeenCalledWith('group.app.elsesaid');
    expect(readAppGroupWrites()).toEqual({ widgetFeedUrl: `${FUNCTIONS_URL}/widget/widget-feed` });
  });

  it('shares the cache and reloads the widgets', async () => {
    await createDeviceWidgets(FUNCTIONS_URL).refresh();

    expect(JSON.parse(readAppGroupWrites().widgetCache)).toEqual(expectedCache);
    expect(ExtensionStorage.reloadWidget).toHaveBeenCalled();
  });

  it('leaves the cache alone when the server is unreachable', async () => {
    globalThis.fetch = () => Promise.reject(new TypeError('Network request failed'));

    await createDeviceWidgets(FUNCTIONS_URL).refresh();
    expect(readAppGroupWrites()).toEqual({});
  });
});

it('stores the cache and redraws the widgets on Android', async () => {
  Platform.OS = 'android';
  await createDeviceWidgets(FUNCTIONS_URL).refresh();

  expect(await readWidgetCache()).toEqual(expectedCache);
  expect(requestWidgetUpdate).toHaveBeenCalledWith(expect.objectContaining({ widgetName: 'Headlines' }));
});
