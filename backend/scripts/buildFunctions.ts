import { existsSync } from 'node:fs';
import { copyFile, rm } from 'node:fs/promises';
import { fileURLToPath } from 'node:url';
import { bundleFunctions } from './bundleFunctions';

const resolveBackendPath = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

await rm(resolveBackendPath('dist'), { recursive: true, force: true });
await bundleFunctions(resolveBackendPath('src/index.ts'), resolveBackendPath('dist'));
// The Firebase CLI reads the functions' variables from their source directory.
if (existsSync(resolveBackendPath('.env'))) await copyFile(resolveBackendPath('.env'), resolveBackendPath('dist/.env'));
