import { MINUTE_MS } from '@elsesaid/domain';
import { execa } from 'execa';
import { existsSync, readFileSync } from 'node:fs';
import { copyFile, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { bundleFunctions } from '../../backend/scripts/bundleFunctions';
import { getEmulatorEnvironment } from './emulatorEnvironment';
import { DEV_DIRECTORY, getWorkDirectory, PROJECT_DIRECTORY } from './paths';
import { registerStop } from './shutdown';
import { getStackPorts, type StackAddress } from './stackAddress';
import { waitUntil } from './waitUntil';

const START_TIMEOUT_MS = 4 * MINUTE_MS;

interface EmulatorOptions {
  address: StackAddress;
  bindHost: string;
  /** Data is imported from here and exported here on exit; null keeps nothing. */
  exportDirectory: string | null;
}

function createFirebaseConfig(bindHost: string, portBase: number) {
  const ports = getStackPorts(portBase);
  const listenOn = (port: number) => ({ host: bindHost, port });
  return {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions', runtime: 'nodejs20' },
    emulators: {
      auth: listenOn(ports.auth),
      firestore: { ...listenOn(ports.firestore), websocketPort: ports.firestoreWebsocket },
      functions: listenOn(ports.functions),
      tasks: { port: ports.tasks },
      eventarc: { port: ports.eventarc },
      hub: { port: ports.hub },
      logging: { port: ports.logging },
      ui: { enabled: false },
      // Each integration test has a project of its own.
      singleProjectMode: false,
    },
  };
}

function getDataArguments(exportDirectory: string | null): string[] {
  if (!exportDirectory) return [];
  return ['--export-on-exit', exportDirectory, ...(existsSync(exportDirectory) ? ['--import', exportDirectory] : [])];
}

/** Starts the Firebase emulators on the bundle of dev/functions.ts. */
export async function startEmulators({ address, bindHost, exportDirectory }: EmulatorOptions): Promise<void> {
  const workDirectory = getWorkDirectory(address.portBase);
  const logPath = join(workDirectory, 'emulators.log');
  await bundleFunctions(join(DEV_DIRECTORY, 'functions.ts'), join(workDirectory, 'functions'));
  await copyFile(join(PROJECT_DIRECTORY, 'firestore.rules'), join(workDirectory, 'firestore.rules'));
  await writeFile(
    join(workDirectory, 'firebase.json'),
    JSON.stringify(createFirebaseConfig(bindHost, address.portBase)),
  );
  await writeFile(logPath, '');

  // The CLI finds its hub through a file in TMPDIR that is named by project, so each stack needs its own.
  const temporaryDirectory = await mkdtemp(join(tmpdir(), 'elsesaid-'));
  const startArguments = ['emulators:start', '--only', 'auth,firestore,functions', '--project', address.projectId];
  const emulators = execa('firebase', [...startArguments, ...getDataArguments(exportDirectory)], {
    cwd: workDirectory,
    env: {
      ...getEmulatorEnvironment(address.host, address.portBase),
      TMPDIR: temporaryDirectory,
      NO_UPDATE_NOTIFIER: '1',
      FUNCTIONS_DISCOVERY_TIMEOUT: '120',
      // Otherwise every concurrent call starts a process of its own.
      FUNCTIONS_EMULATOR_PARALLEL: '4',
    },
    stdin: 'ignore',
    stdout: { file: logPath, append: true },
    stderr: { file: logPath, append: true },
    buffer: false,
    reject: false,
    // Ctrl-C must reach the CLI only once, from here: a second signal aborts its export.
    detached: true,
    forceKillAfterDelay: false,
  });
  registerStop(async () => {
    emulators.kill('SIGINT');
    await emulators;
    await rm(temporaryDirectory, { recursive: true, force: true });
  });

  const isReady = () => {
    const log = readFileSync(logPath, 'utf8');
    if (emulators.exitCode === null && !log.includes('Failed to load function'))
      return log.includes('All emulators ready');
    throw new Error(`The emulators did not start: ${log.match(/(?:Error|Failed).*/)?.[0]} (see ${logPath})`);
  };
  await waitUntil('the emulators are ready', isReady, START_TIMEOUT_MS);
}
