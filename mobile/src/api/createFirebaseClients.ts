import { initializeApp } from 'firebase/app';
import { type Auth, initializeAuth, type Persistence } from 'firebase/auth';
import { type Firestore, getFirestore } from 'firebase/firestore/lite';
import { type Functions, getFunctions } from 'firebase/functions';
import type { AppConfig } from '../config';

export interface FirebaseClients {
  auth: Auth;
  firestore: Firestore;
  functions: Functions;
  functionsUrl: string;
}

export function createFirebaseClients(config: AppConfig, persistence: Persistence): FirebaseClients {
  const { apiKey, projectId, functionsUrl } = config;
  const app = initializeApp({ apiKey, projectId });
  return {
    auth: initializeAuth(app, { persistence }),
    firestore: getFirestore(app),
    functions: getFunctions(app),
    functionsUrl,
  };
}
