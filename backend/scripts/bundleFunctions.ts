import { build } from 'esbuild';
import { execa } from 'execa';
import { writeFile } from 'node:fs/promises';
import { join, resolve } from 'node:path';
import { fileURLToPath } from 'node:url';
import backendManifest from '../package.json';

// Cloud Functions installs these two itself; everything else is in the bundle.
const runtimeDependencies = {
  'firebase-admin': backendManifest.dependencies['firebase-admin'],
  'firebase-functions': backendManifest.dependencies['firebase-functions'],
};

// Vite sets NODE_ENV for the whole of its process, so it gets one of its own.
async function buildConsole(outputDirectory: string): Promise<void> {
  await execa('vite', ['build', '--outDir', resolve(outputDirectory, 'console')], {
    cwd: fileURLToPath(new URL('../../admin', import.meta.url)),
    env: { NODE_ENV: 'production' },
    preferLocal: true,
  });
}

async function bundleServer(entryPath: string, outputDirectory: string): Promise<void> {
  await build({
    entryPoints: [entryPath],
    outfile: join(outputDirectory, 'index.js'),
    bundle: true,
    platform: 'node',
    target: 'node20',
    external: Object.keys(runtimeDependencies),
    // Firebase would treat a default export as a group, and prefix each function's name with it.
    footer: { js: 'module.exports = module.exports.default;' },
    logLevel: 'error',
  });
  const manifest = { private: true, main: 'index.js', dependencies: runtimeDependencies };
  await writeFile(join(outputDirectory, 'package.json'), JSON.stringify(manifest, null, 2));
}

/** Writes a self-contained functions directory. The module at `entryPath` has the functions as its default export. */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
  await Promise.all([bundleServer(entryPath, outputDirectory), buildConsole(outputDirectory)]);
}
