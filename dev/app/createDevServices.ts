import { connectAuthEmulator, type Persistence } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { createFirebaseClients } from '../../mobile/src/api/createFirebaseClients';
import type { Device } from '../../mobile/src/platform/device';
import type { AppServices } from '../../mobile/src/platform/services';
import { createFakeBilling } from '../fakeBilling';
import { createFakePush } from '../fakePush';
import type { StackAddress } from '../stack/stackAddress';

interface DevServiceOptions<DeviceType> {
  address: StackAddress;
  persistence: Persistence;
  device: DeviceType;
}

/** Firebase allows one app at a time here: call `deleteApp(services.firebase.auth.app)` before a second call. */
export function createDevServices<DeviceType extends Device>(options: DevServiceOptions<DeviceType>) {
  const { address, persistence, device } = options;
  const { projectId, functionsUrl } = address;
  const firebase = createFirebaseClients({ apiKey: 'emulator', projectId, functionsUrl }, persistence);
  connectAuthEmulator(firebase.auth, address.authUrl, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, address.host, address.firestorePort);
  return {
    firebase,
    billing: createFakeBilling(address),
    push: createFakePush(address),
    widgets: { refresh: async () => undefined },
    device,
  } satisfies AppServices;
}
