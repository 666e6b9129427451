import { deleteApp } from 'firebase/app';
import { connectAuthEmulator, inMemoryPersistence, signInWithCustomToken } from 'firebase/auth';
import { connectFirestoreEmulator } from 'firebase/firestore/lite';
import { onTestFinished } from 'vitest';
import { createFirebaseClients } from '../../mobile/src/api/createFirebaseClients';
import { setServices } from '../../mobile/src/platform/services';
import { address, createLogin } from './testStack';

/** Signs a new account in for the modules of mobile/src/api, which a test then calls as the app does. */
export async function signInAppClient(role = 'reader') {
  const { userId, customToken } = await createLogin(role);
  const firebase = createFirebaseClients({ ...address, apiKey: 'emulator' }, inMemoryPersistence);
  onTestFinished(() => deleteApp(firebase.auth.app));
  connectAuthEmulator(firebase.auth, address.authUrl, { disableWarnings: true });
  connectFirestoreEmulator(firebase.firestore, address.host, address.firestorePort);
  setServices({ firebase });
  await signInWithCustomToken(firebase.auth, customToken);
  return userId;
}
