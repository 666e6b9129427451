// Exports the production entry for both platforms, and fails when a bundle holds anything from dev/.
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { exportApp } from '../support/exportApp';

for (const { platform, bundlePath } of await exportApp(['ios', 'android'], '--source-maps')) {
  const { sources } = JSON.parse(readFileSync(`${bundlePath}.map`, 'utf8'));
  assert.ok(sources.includes('/mobile/index.tsx'), `The ${platform} source map lacks the production entry`);
  assert.deepEqual(
    sources.filter((source) => source.startsWith('/dev/')),
    [],
    `The ${platform} bundle holds dev/`,
  );
  // Jest runs without NativeWind's styles, so only the bundle can show that they were compiled in.
  assert.ok(readFileSync(bundlePath).includes('--color-hero-chart'), `The ${platform} bundle lacks its styles`);
  console.log(`${platform}: ${sources.length} modules, none from dev/`);
}
