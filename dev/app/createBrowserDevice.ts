import { loadAsync } from 'expo-font';
import { showToast } from '../../mobile/src/store/toastStore';
import { FONT_FILES } from '../../mobile/src/theme/typography';
import { createFakeDevice } from './createFakeDevice';

/** The browser preview's device: `/story/ID` acts as the link `elsesaid://story/ID`, and links open in a tab. */
export function createBrowserDevice() {
  const device = createFakeDevice({ launchUrl: `elsesaid:/${location.pathname}` });
  const reportConnectivity = () => device.setOnline(navigator.onLine);
  addEventListener('online', reportConnectivity);
  addEventListener('offline', reportConnectivity);
  reportConnectivity();

  // A browser fetches each font on first use, which would fail offline; a phone has them all in the app.
  void loadAsync(FONT_FILES).then(() => document.fonts.forEach((font) => void font.load()));

  // A phone draws no focus ring around a text field or a sheet's scrim.
  const style = document.createElement('style');
  style.textContent = 'input, textarea, [aria-modal] [aria-label="Close"] { outline: none; }';
  document.head.append(style);

  function openTab(url: string) {
    // An automated browser reads `calls` instead, and must not visit other hosts.
    if (!navigator.webdriver) open(url, '_blank', 'noopener');
  }

  return {
    ...device,
    openBrowser: (url: string) => device.openBrowser(url).then(() => openTab(url)),
    openUrl: (url: string) => device.openUrl(url).then(() => openTab(url)),
    share: (message: string) => device.share(message).then(() => showToast({ message: `Shared: ${message}` })),
  };
}
