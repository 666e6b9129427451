import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { browserLocalPersistence, getReactNativePersistence } from 'firebase/auth';
import { Platform } from 'react-native';
import { App } from '../mobile/src/App';
import { createDevice } from '../mobile/src/platform/device';
import type { AppServices } from '../mobile/src/platform/services';
import { createBrowserDevice } from './app/createBrowserDevice';
import { createDevServices } from './app/createDevServices';
import { emulateSafeArea } from './app/emulateSafeArea';
import { DEV_PORT_BASE, getStackAddress, LOOPBACK_HOST } from './stack/stackAddress';

// Browser tests set the first two before the page loads, and drive the fakes through the third.
declare global {
  var elsesaidPortBase: number | undefined;
  var elsesaidSafeAreaInsets: { top: number; bottom: number } | undefined;
  var elsesaidServices: AppServices;
}

const address = getStackAddress(
  process.env.EXPO_PUBLIC_STACK_HOST ?? LOOPBACK_HOST,
  globalThis.elsesaidPortBase ?? Number(process.env.EXPO_PUBLIC_PORT_BASE ?? DEV_PORT_BASE),
);

const services =
  Platform.OS === 'web'
    ? createDevServices({ address, persistence: browserLocalPersistence, device: createBrowserDevice() })
    : createDevServices({ address, persistence: getReactNativePersistence(AsyncStorage), device: createDevice() });

globalThis.elsesaidServices = services;
if (globalThis.elsesaidSafeAreaInsets) emulateSafeArea(globalThis.elsesaidSafeAreaInsets);

registerRootComponent(() => <App services={services} />);
