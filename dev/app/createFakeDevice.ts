import type { Device } from '../../mobile/src/platform/device';

function addListener<Listener>(listeners: Set<Listener>, listener: Listener) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

/** Records what the app asks of the operating system, and raises the system's events on demand. */
export function createFakeDevice({ launchUrl }: { launchUrl?: string } = {}) {
  const linkListeners = new Set<(url: string) => void>();
  const connectivityListeners = new Set<(isOnline: boolean) => void>();
  let isOnline = true;
  const calls = {
    browserUrls: [] as string[],
    externalUrls: [] as string[],
    sharedMessages: [] as string[],
    settingsOpenCount: 0,
    reviewRequestCount: 0,
  };

  const device: Device = {
    openBrowser: async (url) => void calls.browserUrls.push(url),
    openUrl: async (url) => void calls.externalUrls.push(url),
    share: async (message) => void calls.sharedMessages.push(message),
    openSettings: async () => void calls.settingsOpenCount++,
    requestReview: async () => void calls.reviewRequestCount++,
    setAppearance: () => undefined,
    onLink(listener) {
      if (launchUrl) listener(launchUrl);
      return addListener(linkListeners, listener);
    },
    onConnectivityChange(listener) {
      listener(isOnline);
      return addListener(connectivityListeners, listener);
    },
  };

  return {
    ...device,
    calls,
    emitLink: (url: string) => linkListeners.forEach((listener) => listener(url)),
    /** Changes only what the device reports; it blocks no request. */
    setOnline(value: boolean) {
      isOnline = value;
      connectivityListeners.forEach((listener) => listener(value));
    },
  };
}
