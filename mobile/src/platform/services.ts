import type { FirebaseClients } from '../api/createFirebaseClients';
import type { Billing } from './billing';
import type { Device } from './device';
import type { Push } from './push';
import type { Widgets } from './widgets';

/** Everything outside the app's own code. The entry point builds it and hands it to `App`. */
export interface AppServices {
  firebase: FirebaseClients;
  billing: Billing;
  push: Push;
  widgets: Widgets;
  device: Device;
}

let currentServices: AppServices | null = null;

export function setServices(services: AppServices): void {
  currentServices = services;
}

export function getServices(): AppServices {
  if (!currentServices) throw new Error('getServices was called before setServices');
  return currentServices;
}
