export const LOOPBACK_HOST = '127.0.0.1';
export const DEV_PORT_BASE = 4100;

const PROJECT_ID = 'demo-elsesaid';
const REGION = 'us-central1';

/** A stack takes consecutive ports from `portBase`, so that a test stack can run beside the dev stack. */
export function getStackPorts(portBase: number) {
  return {
    devServer: portBase,
    auth: portBase + 1,
    firestore: portBase + 2,
    functions: portBase + 3,
    tasks: portBase + 4,
    smtp: portBase + 5,
    hub: portBase + 6,
    logging: portBase + 7,
    firestoreWebsocket: portBase + 8,
    eventarc: portBase + 9,
    expo: portBase + 10,
  };
}

export function getStackAddress(host: string, portBase: number) {
  const ports = getStackPorts(portBase);
  return {
    projectId: PROJECT_ID,
    region: REGION,
    host,
    portBase,
    authUrl: `http://${host}:${ports.auth}`,
    firestorePort: ports.firestore,
    functionsPort: ports.functions,
    functionsUrl: `http://${host}:${ports.functions}/${PROJECT_ID}/${REGION}`,
    devServerUrl: `http://${host}:${ports.devServer}`,
  };
}
export type StackAddress = ReturnType<typeof getStackAddress>;
