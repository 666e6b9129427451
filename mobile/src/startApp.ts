import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { type AppServices, setServices } from './platform/services';
import { receiveLink } from './store/pendingLinkStore';
import { startSession } from './store/sessionStore';

/** Connects the app to `services` and to the system's events, until the returned function is called. */
export function startApp(services: AppServices): () => void {
  const { device, push } = services;
  setServices(services);

  const alertUrl = push.consumeLaunchUrl();
  if (alertUrl) receiveLink(alertUrl);

  const appStateSubscription = AppState.addEventListener('change', (state) =>
    focusManager.setFocused(state === 'active'),
  );
  const stopFunctions = [
    () => appStateSubscription.remove(),
    device.onConnectivityChange((isOnline) => onlineManager.setOnline(isOnline)),
    device.onLink(receiveLink),
    push.onOpen(receiveLink),
    startSession(),
  ];
  return () => stopFunctions.forEach((stop) => stop());
}
