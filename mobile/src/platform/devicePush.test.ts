import AsyncStorage from '@react-native-async-storage/async-storage';
import * as Notifications from 'expo-notifications';
import { createDevicePush } from './devicePush';

jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  setNotificationHandler: jest.fn(),
  setNotificationChannelAsync: jest.fn(),
  getPermissionsAsync: jest.fn(),
  requestPermissionsAsync: jest.fn(),
  getDevicePushTokenAsync: jest.fn(),
  getLastNotificationResponse: jest.fn(),
  clearLastNotificationResponse: jest.fn(),
}));
jest.useFakeTimers();

const ANDROID_13_UNGRANTED = { status: 'denied', granted: false, canAskAgain: true };

beforeEach(async () => {
  jest.clearAllMocks();
  await AsyncStorage.clear();
});

describe('createDevicePush', () => {
  it.each([
    { name: 'Android 13 before the first prompt', input: ANDROID_13_UNGRANTED, expected: 'undetermined' },
    { name: 'a blocked app', input: { granted: false, canAskAgain: false }, expected: 'denied' },
    { name: 'an allowed app', input: { granted: true }, expected: 'granted' },
  ])('reports $expected for $name', async ({ input, expected }) => {
    Notifications.getPermissionsAsync.mockResolvedValue(input);
    expect(await createDevicePush().getPermission()).toBe(expected);
  });

  it('prompts no more after a denial, although Android 13 would allow it', async () => {
    Notifications.getPermissionsAsync.mockResolvedValue(ANDROID_13_UNGRANTED);
    await createDevicePush().register();
    await createDevicePush().register();
    expect(Notifications.requestPermissionsAsync).toHaveBeenCalledTimes(1);
  });

  it.each([
    { name: 'the device token', getToken: async () => ({ type: 'ios', data: 'ab12' }), expected: 'ab12' },
    { name: 'null on failure', getToken: () => Promise.reject(new Error('No service')), expected: null },
    { name: 'null when no answer arrives', getToken: () => new Promise(() => {}), expected: null },
  ])('resolves registration to $name', async ({ getToken, expected }) => {
    Notifications.getPermissionsAsync.mockResolvedValue({ granted: true });
    Notifications.getDevicePushTokenAsync.mockImplementation(getToken);
    const registration = createDevicePush().register();
    await jest.runAllTimersAsync();
    expect(await registration).toBe(expected);
  });

  it.each([
    { url: 'elsesaid://story/story1', expected: 'elsesaid://story/story1' },
    { url: 'https://other.example', expected: null },
  ])('gives $expected for a launch by an alert with $url', ({ url, expected }) => {
    Notifications.getLastNotificationResponse.mockReturnValue({
      notification: { request: { content: { data: { url } } } },
    });
    expect(createDevicePush().consumeLaunchUrl()).toBe(expected);
  });
});
