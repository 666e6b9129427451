import { execa } from 'execa';
import { DEV_DIRECTORY } from './paths';
import { registerStop } from './shutdown';
import { getStackPorts, LOOPBACK_HOST, type StackAddress } from './stackAddress';

export function getExpoEnvironment({ host, portBase }: StackAddress) {
  return {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    EXPO_PUBLIC_STACK_HOST: host,
    EXPO_PUBLIC_PORT_BASE: String(portBase),
  };
}

/** Runs Expo's dev server on the dev entry; resolves when it exits. */
export async function runExpo(address: StackAddress): Promise<void> {
  const hostFlag = address.host === LOOPBACK_HOST ? '--localhost' : '--lan';
  const expo = execa('expo', ['start', hostFlag, '--port', String(getStackPorts(address.portBase).expo)], {
    cwd: DEV_DIRECTORY,
    env: getExpoEnvironment(address),
    preferLocal: true,
    stdio: 'inherit',
    reject: false,
  });
  registerStop(() => {
    expo.kill();
    return expo;
  });
  await expo;
}
