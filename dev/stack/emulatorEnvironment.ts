import { getStackAddress, getStackPorts, LOOPBACK_HOST } from './stackAddress';

/** The variables that point the Admin SDK and the dev functions at the stack on `portBase`. */
export function getEmulatorEnvironment(host: string, portBase: number) {
  const ports = getStackPorts(portBase);
  return {
    ELSESAID_HOST: host,
    ELSESAID_PORT_BASE: String(portBase),
    GCLOUD_PROJECT: getStackAddress(host, portBase).projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.auth}`,
    CLOUD_TASKS_EMULATOR_HOST: `${LOOPBACK_HOST}:${ports.tasks}`,
    // Without this, Google's auth library probes the cloud metadata address.
    METADATA_SERVER_DETECTION: 'none',
  };
}

/** The address of the stack that started this process. */
export function getRunningStackAddress() {
  const { ELSESAID_HOST, ELSESAID_PORT_BASE } = process.env;
  if (!ELSESAID_HOST) throw new Error('ELSESAID_HOST is unset: run this through an npm script, which starts a stack');
  return getStackAddress(ELSESAID_HOST, Number(ELSESAID_PORT_BASE));
}
