import { readdirSync } from 'node:fs';
import { join } from 'node:path';
import { parseArgs } from 'node:util';
import { PROJECT_DIRECTORY } from '../../dev/stack/paths';
import { launchBrowser } from '../support/browser';
import { runScene } from './runScene';
import { serveApp } from './serveApp';

const SCENES_DIRECTORY = join(PROJECT_DIRECTORY, 'e2e/screenshots/scenes');

/** Each filter selects a file of scenes or one scene by name; no filter selects all. */
async function loadScenes(filters) {
  const selectedScenes = [];
  for (const fileName of readdirSync(SCENES_DIRECTORY)) {
    const isFileSelected = filters.length === 0 || filters.includes(fileName.replace('.ts', ''));
    const { scenes } = await import(join(SCENES_DIRECTORY, fileName));
    selectedScenes.push(...scenes.filter((scene) => isFileSelected || filters.includes(scene.name)));
  }
  return selectedScenes;
}

async function captureScreenshots() {
  const { positionals, values } = parseArgs({
    allowPositionals: true,
    options: { width: { type: 'string', default: '390' }, 'app-url': { type: 'string' } },
  });
  const options = {
    appUrl: values['app-url'] ?? (await serveApp()),
    browser: await launchBrowser(),
    width: Number(values.width),
    outputDirectory: join(PROJECT_DIRECTORY, 'screenshots', values.width),
  };
  for (const scene of await loadScenes(positionals)) {
    await runScene(scene, options).catch((error) => {
      console.error(`Scene ${scene.name} failed: ${error.message}`);
      process.exitCode = 1;
    });
  }
  await options.browser.close();
  console.log(`Screenshots are in ${options.outputDirectory}`);
}

void captureScreenshots();
