import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, configure, render, screen } from '@testing-library/react-native';
import * as WebBrowser from 'expo-web-browser';
import { deleteApp } from 'firebase/app';
import { getReactNativePersistence, signInWithCustomToken } from 'firebase/auth';
import { setLogLevel } from 'firebase/firestore/lite';
import { createDevServices } from '../../../dev/app/createDevServices';
import { createFakeDevice } from '../../../dev/app/createFakeDevice';
import { App } from '../../../mobile/src/App';
import { createDevice } from '../../../mobile/src/platform/device';
import { address, createLogin, fetchOnline } from '../../support/testStack';
import { checkRequestIndex } from './requireIndexes';

jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
configure({ asyncUtilTimeout: 30_000 });
// Firestore logs each request that airplane mode or a rule refuses.
setLogLevel('silent');

function fetchWithIndexCheck(url, options) {
  checkRequestIndex(url, options);
  return fetchOnline(url, options);
}

const fetchOffline = () => Promise.reject(new TypeError('Network request failed'));

let runningApp = null;

function createServices(launchUrl) {
  const device = createFakeDevice({ launchUrl });
  device.setOnline(globalThis.fetch !== fetchOffline);
  // Links pass through the real adapter, so `calls.browserUrls` holds what reached the in-app browser.
  WebBrowser.openBrowserAsync.mockImplementation(device.openBrowser);
  return createDevServices({
    address,
    persistence: getReactNativePersistence(AsyncStorage),
    device: { ...device, openBrowser: createDevice().openBrowser },
  });
}

/** Ends the app as the system would; the device's storage stays. */
export async function killApp() {
  if (!runningApp) return;
  const { view, services } = runningApp;
  runningApp = null;
  view.unmount();
  await deleteApp(services.firebase.auth.app);
}

/**
 * Starts the real `App`, after ending a running one, and returns its services. `login` signs in first, `launchUrl` is
 * the link that starts the app, and `prepare(services)` sets up the fakes before the first render.
 */
export async function launchApp({ login, launchUrl, prepare } = {}) {
  await killApp();
  const services = createServices(launchUrl);
  await prepare?.(services);
  if (login) await signInWithCustomToken(services.firebase.auth, login.customToken);
  runningApp = { services, view: render(<App services={services} />) };
  return services;
}

/** Launches the app as a new user with `role`, and waits for the Feed unless a link opens another screen. */
export async function launchSignedIn(role = 'reader', options = {}) {
  const login = await createLogin(role);
  const services = await launchApp({ ...options, login });
  if (!options.launchUrl) await screen.findByText('Today’s stories');
  return { login, services };
}

/** Fails every request of the app and reports no connection; it lasts across launches. */
export async function setAirplaneMode(isOn) {
  globalThis.fetch = isOn ? fetchOffline : fetchWithIndexCheck;
  await act(async () => runningApp?.services.device.setOnline(!isOn));
}

beforeEach(() => {
  globalThis.fetch = fetchWithIndexCheck;
  // The app runs on real timers and a real network here, so its updates rightly happen outside act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(async () => {
  await killApp();
  await AsyncStorage.clear();
});
