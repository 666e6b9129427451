import AsyncStorage from '@react-native-async-storage/async-storage';
import { registerRootComponent } from 'expo';
import { getReactNativePersistence } from 'firebase/auth';
import { createFirebaseClients } from './src/api/createFirebaseClients';
import { App } from './src/App';
import { loadConfig } from './src/config';
import { createDevice } from './src/platform/device';
import { createDeviceBilling } from './src/platform/deviceBilling';
import { createDevicePush } from './src/platform/devicePush';
import { createDeviceWidgets } from './src/platform/deviceWidgets';
import type { AppServices } from './src/platform/services';
import { registerWidget } from './src/widget/registerWidget';

const config = loadConfig();

const services: AppServices = {
  firebase: createFirebaseClients(config, getReactNativePersistence(AsyncStorage)),
  billing: createDeviceBilling(),
  push: createDevicePush(),
  widgets: createDeviceWidgets(config.functionsUrl),
  device: createDevice(),
};

registerRootComponent(() => <App services={services} />);
registerWidget(config.functionsUrl);
