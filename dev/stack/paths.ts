import { resolve } from 'node:path';
import { fileURLToPath } from 'node:url';

export const PROJECT_DIRECTORY = fileURLToPath(new URL('../..', import.meta.url));
export const DEV_DIRECTORY = resolve(PROJECT_DIRECTORY, 'dev');
export const DATA_DIRECTORY = resolve(DEV_DIRECTORY, '.data');

/** Holds a stack's functions bundle, emulator configuration and log. */
export const getWorkDirectory = (portBase: number) => resolve(DATA_DIRECTORY, `stack-${portBase}`);
