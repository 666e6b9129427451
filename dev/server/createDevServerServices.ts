import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { createCloudTaskQueue } from '../../backend/src/adapters/cloudTaskQueue';
import { createAnalyzer } from '../../backend/src/adapters/createAnalyzer';
import { createSmtpMailer } from '../../backend/src/adapters/mailer';
import { createWebClient } from '../../backend/src/adapters/web/webClient';
import { loadSettings } from '../../backend/src/config';
import type { ServerServices } from '../../backend/src/serverServices';
import { getStackPorts, LOOPBACK_HOST, type StackAddress } from '../stack/stackAddress';
import { createFakePushSender } from './push/fakePushSender';
import { createFakeAppStores } from './store/createFakeAppStores';

/** The server's services on the emulators, with the dev server standing in for mail, push and the stores. */
export function createDevServerServices({
  projectId,
  portBase,
  authUrl,
  functionsUrl,
  devServerUrl,
}: StackAddress): ServerServices {
  // Without `serviceAccountId`, enqueueing a task looks it up at the cloud metadata address.
  const app = initializeApp({ projectId, serviceAccountId: `functions@${projectId}.example` }, 'dev');
  return {
    settings: loadSettings({
      SIGN_IN_CODE_SECRET: 'a-development-secret-that-protects-nothing',
      FUNCTIONS_URL: functionsUrl,
      WEB_API_KEY: 'demo-api-key',
      IDENTITY_API_URL: `${authUrl}/identitytoolkit.googleapis.com`,
      OPERATOR_NAME: 'Elsesaid Development Ltd',
      OPERATOR_ADDRESS: '1 Sample Quay, Port Aldern',
      OPERATOR_EMAIL: 'contact@elsesaid.example',
    }),
    firestore: getFirestore(app),
    auth: getAuth(app),
    taskQueue: createCloudTaskQueue(getFunctions(app)),
    getCurrentTime: Date.now,
    mailer: createSmtpMailer({
      SMTP_URL: `smtp://${LOOPBACK_HOST}:${getStackPorts(portBase).smtp}`,
      MAIL_FROM: 'codes@elsesaid.example',
    }),
    webClient: createWebClient({
      userAgent: 'ElsesaidBot/1.0 (development)',
      allowedOrigins: [devServerUrl],
      // The sample outlets share one host, which needs no rate limit; real outlets keep the default.
      hostIntervalMs: process.env.ELSESAID_LIVE === 'true' ? undefined : 0,
    }),
    analyzer: createAnalyzer(process.env),
    pushSender: createFakePushSender(devServerUrl),
    appStores: createFakeAppStores(devServerUrl),
  };
}
