import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { randomUUID } from 'node:crypto';
import { onTestFinished } from 'vitest';

export const TEST_START_TIME = Date.parse('2027-01-10T09:00:00Z');

/**
 * Server services on an empty project of the running emulators, for one test. Tasks and mail are recorded, and the
 * clock moves only through `advanceTime`. A test passes the other adapters that it needs as `overrides`.
 */
export function createTestServices(overrides = {}) {
  if (!process.env.FIRESTORE_EMULATOR_HOST)
    throw new Error('FIRESTORE_EMULATOR_HOST is unset; run npm run test:integration');
  const projectId = `demo-${randomUUID().slice(0, 18)}`;
  const app = initializeApp({ projectId }, projectId);
  const firestore = getFirestore(app);
  onTestFinished(() => firestore.terminate());

  const enqueuedTasks = [];
  const sentMails = [];
  let currentTime = TEST_START_TIME;
  return {
    firestore,
    auth: getAuth(app),
    settings: {
      signInCodeSecret: 'a-test-secret-of-more-than-32-characters',
      functionsUrl: 'https://functions.elsesaid.example',
      webApiKey: 'test-api-key',
      identityApiUrl: `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/identitytoolkit.googleapis.com`,
      operator: { name: 'Test Operator Ltd', address: '1 Test Street', email: 'contact@elsesaid.example' },
    },
    taskQueue: { enqueue: async (name, payload, options) => void enqueuedTasks.push({ name, payload, options }) },
    mailer: { sendMail: async (mail) => void sentMails.push(mail) },
    getCurrentTime: () => currentTime,
    advanceTime: (durationMs) => void (currentTime += durationMs),
    enqueuedTasks,
    sentMails,
    ...overrides,
  };
}
