import { fileURLToPath } from 'node:url';
import { bundleFunctions } from './bundleFunctions';

const resolveBackendPath = (path: string) => fileURLToPath(new URL(`../${path}`, import.meta.url));

await bundleFunctions(resolveBackendPath('src/index.ts'), resolveBackendPath('dist'));
