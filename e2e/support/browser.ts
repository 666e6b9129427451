import { chromium } from 'playwright-core';
import which from 'which';
import { createUniqueId } from './testStack';

export async function launchBrowser() {
  const executablePath = process.env.CHROMIUM_PATH ?? (await which('chromium', { nothrow: true }));
  if (!executablePath) throw new Error('Chromium is missing: put `chromium` on PATH, or set CHROMIUM_PATH.');
  return chromium.launch({ executablePath, args: ['--disable-gpu', '--disable-quic'] });
}

/** Opens a page with empty storage, which the server's per-client rate limits count as a client of its own. */
export async function openPage(browser, contextOptions = {}) {
  const context = await browser.newContext({ locale: 'en-GB', reducedMotion: 'reduce', ...contextOptions });
  const clientAddress = createUniqueId('client');
  await context.route(/\/(requestCode|verifyCode)$/, (route) =>
    route.continue({ headers: { ...route.request().headers(), 'x-forwarded-for': clientAddress } }),
  );
  return context.newPage();
}
