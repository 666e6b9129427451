// Exports the production entry for both platforms, and fails when a bundle holds anything from dev/.
import { execa } from 'execa';
import assert from 'node:assert/strict';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/stack/paths';

const PLATFORMS = ['ios', 'android'];

const readJson = async (path) => JSON.parse(await readFile(path, 'utf8'));

const outputDirectory = await mkdtemp(join(tmpdir(), 'elsesaid-export-'));
try {
  const platformArguments = PLATFORMS.flatMap((platform) => ['--platform', platform]);
  await execa('expo', ['export', ...platformArguments, '--source-maps', '--output-dir', outputDirectory], {
    cwd: join(PROJECT_DIRECTORY, 'mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    preferLocal: true,
  });

  const { fileMetadata } = await readJson(join(outputDirectory, 'metadata.json'));
  for (const platform of PLATFORMS) {
    const bundlePath = join(outputDirectory, fileMetadata[platform].bundle);
    const { sources } = await readJson(`${bundlePath}.map`);
    const projectSources = sources.filter((source) => !source.includes('node_modules/'));
    assert.ok(projectSources.includes('/mobile/index.tsx'), `The ${platform} source map lacks the production entry`);
    assert.deepEqual(
      projectSources.filter((source) => source.startsWith('/dev/')),
      [],
      `The ${platform} bundle holds dev/`,
    );
    console.log(`${platform}: ${sources.length} modules, none from dev/, ${(await stat(bundlePath)).size} bytes`);
  }
} finally {
  await rm(outputDirectory, { recursive: true });
}
