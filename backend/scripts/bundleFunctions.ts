import { build } from 'esbuild';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import backendManifest from '../package.json';

// Cloud Functions installs these two itself; everything else is in the bundle.
const runtimeDependencies = {
  'firebase-admin': backendManifest.dependencies['firebase-admin'],
  'firebase-functions': backendManifest.dependencies['firebase-functions'],
};

/** Writes a self-contained functions directory. The module at `entryPath` has the functions as its default export. */
export async function bundleFunctions(entryPath: string, outputDirectory: string): Promise<void> {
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
