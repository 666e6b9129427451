import { initializeTestEnvironment } from '@firebase/rules-unit-testing';
import { setLogLevel } from 'firebase/firestore';
import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { afterAll, beforeEach } from 'vitest';

/** Loads firestore.rules into a project of its own, which is emptied before each test of the calling file. */
export async function createRulesEnvironment() {
  setLogLevel('silent');
  const rules = readFileSync(new URL('../../../firestore.rules', import.meta.url), 'utf8');
  const environment = await initializeTestEnvironment({
    projectId: `demo-${randomUUID().slice(0, 18)}`,
    firestore: { rules },
  });
  beforeEach(() => environment.clearFirestore());
  afterAll(() => environment.cleanup());

  return {
    clients: {
      owner: environment.authenticatedContext('ada').firestore(),
      otherUser: environment.authenticatedContext('bob').firestore(),
      signedOut: environment.unauthenticatedContext().firestore(),
    },
    storeDocuments: (dataByPath) =>
      environment.withSecurityRulesDisabled(async (context) => {
        const firestore = context.firestore();
        await Promise.all(Object.entries(dataByPath).map(([path, data]) => firestore.doc(path).set(data)));
      }),
  };
}

/** Resolves to whether the rules allowed `operation`; any other failure rejects. */
export async function isAllowed(operation) {
  try {
    await operation;
    return true;
  } catch (error) {
    if (error.code === 'permission-denied') return false;
    throw error;
  }
}
