import { join } from 'node:path';
import { openPage } from '../support/browser';
import { address, createLogin, readSignInCode } from '../support/testStack';

const PHONE_HEIGHT = 844;
const SAFE_AREA_INSETS = { top: 47, bottom: 34, left: 0, right: 0 };
const REPAINT_DELAY_MS = 400;

async function signIn(page, email) {
  await page.getByRole('textbox').fill(email);
  await Promise.all([page.waitForResponse(/requestCode$/), page.getByRole('textbox').press('Enter')]);
  await page.getByText('Check your').waitFor();
  await page.keyboard.insertText(await readSignInCode(email));
  await page.getByRole('tab', { name: 'Feed' }).waitFor();
}

/**
 * Runs one scene: `{ name, role, prepare, run }`. `role` is 'reader', 'subscriber', or null to stay signed out.
 * `prepare({ page, login })` runs before the app loads. `run({ page, login, capture, setOffline })` drives the app, and
 * each `capture(name)` stores a light and a dark screenshot.
 */
export async function runScene(scene, { browser, appUrl, width, outputDirectory }) {
  const page = await openPage(browser, {
    viewport: { width, height: PHONE_HEIGHT },
    deviceScaleFactor: 2,
    hasTouch: true,
  });
  page.on('pageerror', (error) => console.error(`${scene.name}: ${error.message}`));
  // A running Expo dev server would otherwise reload the page on every file change.
  await page.routeWebSocket(/./, () => {});
  await page.addInitScript((globals) => Object.assign(globalThis, globals), {
    elsesaidPortBase: address.portBase,
    elsesaidSafeAreaInsets: SAFE_AREA_INSETS,
  });

  async function capture(name) {
    for (const colorScheme of ['dark', 'light']) {
      await page.emulateMedia({ colorScheme });
      await page.waitForTimeout(REPAINT_DELAY_MS);
      await page.screenshot({ path: join(outputDirectory, `${name}-${colorScheme}.png`) });
    }
  }

  try {
    const login = scene.role === null ? null : await createLogin(scene.role);
    await scene.prepare?.({ page, login });
    await page.goto(appUrl, { timeout: 0 });
    if (login) await signIn(page, login.email);
    await scene.run({ page, login, capture, setOffline: (isOffline) => page.context().setOffline(isOffline) });
  } catch (error) {
    await page.screenshot({ path: join(outputDirectory, `failed-${scene.name}.png`) });
    throw error;
  } finally {
    await page.context().close();
  }
}
