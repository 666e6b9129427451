import type { Auth } from 'firebase-admin/auth';
import type { Firestore } from 'firebase-admin/firestore';
import type { Mailer } from './adapters/mailer';
import type { PushSender } from './adapters/push/pushSender';
import type { AppStores } from './adapters/stores/appStores';
import type { WebClient } from './adapters/web/webClient';
import type { Settings } from './config';
import type { Analyzer } from './pipeline/analysis/analyzer';
import type { TaskQueue } from './tasks';

/** Everything outside the process that the server uses; an entry point supplies it. */
export interface ServerServices {
  settings: Settings;
  firestore: Firestore;
  auth: Auth;
  taskQueue: TaskQueue;
  getCurrentTime: () => number;
  mailer: Mailer;
  webClient: WebClient;
  analyzer: Analyzer;
  pushSender: PushSender;
  appStores: AppStores;
}

/** Secrets exist only at run time, so function definitions reach the services through a getter. */
export type GetServices = () => ServerServices;
