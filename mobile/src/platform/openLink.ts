import { showToast } from '../store/toastStore';
import { getServices } from './services';

/** Opens `url` in the in-app browser, and tells the user when that fails. */
export function openLink(url: string): void {
  getServices()
    .device.openBrowser(url)
    .catch(() => showToast({ message: 'Couldn’t open that link' }));
}

/** The address of a public page, such as `/privacy`. */
export function getSiteUrl(path: string): string {
  return `${getServices().firebase.functionsUrl}/site${path}`;
}
