import type { ServerServices } from '../../serverServices';
import { getSignInReference } from './signInRecord';

export async function deleteSignInRecords(
  services: Pick<ServerServices, 'firestore' | 'settings'>,
  email: string,
): Promise<void> {
  await getSignInReference(services, email).delete();
}
