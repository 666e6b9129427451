import { initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import { getFunctions } from 'firebase-admin/functions';
import { getMessaging } from 'firebase-admin/messaging';
import { setGlobalOptions } from 'firebase-functions/options';
import { createCloudTaskQueue } from './adapters/cloudTaskQueue';
import { createAnalyzer } from './adapters/createAnalyzer';
import { createSmtpMailer } from './adapters/mailer';
import { createPushSender } from './adapters/push/pushSender';
import { createAppStores } from './adapters/stores/appStores';
import { createWebClient } from './adapters/web/webClient';
import { loadSettings, SECRET_NAMES } from './config';
import { createFunctions } from './createFunctions';

setGlobalOptions({ secrets: SECRET_NAMES, memory: '512MiB' });

export default createFunctions(() => {
  const settings = loadSettings(process.env);
  const app = initializeApp();
  return {
    settings,
    firestore: getFirestore(app),
    auth: getAuth(app),
    taskQueue: createCloudTaskQueue(getFunctions(app)),
    getCurrentTime: Date.now,
    mailer: createSmtpMailer(process.env),
    webClient: createWebClient({ userAgent: `ElsesaidBot/1.0 (+${settings.functionsUrl}/site/method)` }),
    analyzer: createAnalyzer(process.env),
    pushSender: createPushSender(process.env, getMessaging(app)),
    appStores: createAppStores(process.env),
  };
});
