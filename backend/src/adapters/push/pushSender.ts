import type { PushDevice } from '@elsesaid/domain';
import apn from '@parse/node-apn';
import type { Messaging } from 'firebase-admin/messaging';
import { z } from 'zod';
import { type Environment, parseEnvironment } from '../../config';
import { createApnsSender } from './apnsSender';
import { createFcmSender } from './fcmSender';
import type { PushMessage, PushResult } from './pushMessage';

export interface PushSender {
  /** Takes at most 500 `devices`, the size of an FCM batch. */
  sendPush(devices: PushDevice[], message: PushMessage): Promise<PushResult>;
}

const apnsEnvironmentSchema = z.object({
  APNS_PRIVATE_KEY: z.string().min(1),
  APNS_KEY_ID: z.string().min(1),
  APNS_ENVIRONMENT: z.enum(['production', 'sandbox']).default('production'),
  APPLE_TEAM_ID: z.string().min(1),
  APP_ID: z.string().min(1),
});

export function createPushSender(environment: Environment, messaging: Messaging): PushSender {
  const variables = parseEnvironment(apnsEnvironmentSchema, environment);
  const provider = new apn.Provider({
    token: {
      key: Buffer.from(variables.APNS_PRIVATE_KEY),
      keyId: variables.APNS_KEY_ID,
      teamId: variables.APPLE_TEAM_ID,
    },
    production: variables.APNS_ENVIRONMENT === 'production',
  });
  const sendToApns = createApnsSender(provider, variables.APP_ID);
  const sendToFcm = createFcmSender(messaging);

  return {
    async sendPush(devices, message) {
      const getTokens = (platform: PushDevice['platform']) =>
        devices.filter((device) => device.platform === platform).map((device) => device.token);
      const results = await Promise.all([
        sendToApns(getTokens('ios'), message),
        sendToFcm(getTokens('android'), message),
      ]);
      return {
        deadTokens: results.flatMap((result) => result.deadTokens),
        retryableTokens: results.flatMap((result) => result.retryableTokens),
      };
    },
  };
}
