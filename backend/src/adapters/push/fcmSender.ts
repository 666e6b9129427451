import { ANDROID_ALERT_CHANNEL_ID } from '@elsesaid/domain';
import type { Messaging } from 'firebase-admin/messaging';
import * as logger from 'firebase-functions/logger';
import { PUSH_TTL_MS, type PushResult, type SendToTokens } from './pushMessage';

const DEAD_TOKEN_CODES = ['messaging/registration-token-not-registered', 'messaging/invalid-registration-token'];
const REFUSAL_CODES = ['messaging/invalid-argument', 'messaging/mismatched-credential'];

export function createFcmSender(messaging: Pick<Messaging, 'sendEach'>): SendToTokens {
  return async (tokens, { id, title, body, url }) => {
    const result: PushResult = { deadTokens: [], retryableTokens: [] };
    if (tokens.length === 0) return result;

    const { responses } = await messaging.sendEach(
      tokens.map((token) => ({
        token,
        notification: { title, body },
        data: { url },
        android: { ttl: PUSH_TTL_MS, notification: { channelId: ANDROID_ALERT_CHANNEL_ID, tag: id } },
      })),
    );
    tokens.forEach((token, index) => {
      const code = responses[index]?.error?.code;
      if (!code) return;
      if (DEAD_TOKEN_CODES.includes(code)) result.deadTokens.push(token);
      else if (REFUSAL_CODES.includes(code)) logger.warn('FCM refused a message', { code });
      else result.retryableTokens.push(token);
    });
    return result;
  };
}
