import { execa } from 'execa';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { PROJECT_DIRECTORY } from '../../dev/stack/paths';

/** Runs `expo export` on the production entry. Returns each platform's files, which last until the process exits. */
export async function exportApp(platforms, ...exportArguments) {
  const outputDirectory = mkdtempSync(join(tmpdir(), 'elsesaid-export-'));
  process.on('exit', () => rmSync(outputDirectory, { recursive: true }));
  const platformArguments = platforms.flatMap((platform) => ['--platform', platform]);
  await execa('expo', ['export', ...platformArguments, ...exportArguments, '--output-dir', outputDirectory], {
    cwd: join(PROJECT_DIRECTORY, 'mobile'),
    env: { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    preferLocal: true,
  });

  const { fileMetadata } = JSON.parse(readFileSync(join(outputDirectory, 'metadata.json'), 'utf8'));
  return platforms.map((platform) => ({
    platform,
    bundlePath: join(outputDirectory, fileMetadata[platform].bundle),
    assets: fileMetadata[platform].assets,
  }));
}
