import { SECOND_MS } from '@elsesaid/domain';
import apn, { type Provider } from '@parse/node-apn';
import * as logger from 'firebase-functions/logger';
import { createHash } from 'node:crypto';
import { PUSH_TTL_MS, type PushMessage, type PushResult, type SendToTokens } from './pushMessage';

const INACTIVE_TOKEN_STATUS = 410;
const BAD_REQUEST_STATUS = 400;

// The token becomes a segment of the request path, and it comes from a client.
const isApnsToken = (token: string) => /^[0-9a-f]+$/i.test(token);

function createNotification({ id, title, body, url }: PushMessage, bundleId: string) {
  // expo-notifications fills `content.data` only from a top-level `body` object.
  const notification = new apn.Notification({ alert: { title, body }, sound: 'default', payload: { body: { url } } });
  notification.topic = bundleId;
  notification.pushType = 'alert';
  // `apns-collapse-id` holds at most 64 bytes.
  notification.collapseId = createHash('sha256').update(id).digest('hex');
  notification.expiry = Math.floor((Date.now() + PUSH_TTL_MS) / SECOND_MS);
  return notification;
}

export function createApnsSender(provider: Pick<Provider, 'send'>, bundleId: string): SendToTokens {
  return async (tokens, message) => {
    const result: PushResult = { deadTokens: tokens.filter((token) => !isApnsToken(token)), retryableTokens: [] };
    const { failed } = await provider.send(createNotification(message, bundleId), tokens.filter(isApnsToken));
    for (const { device, status, response } of failed) {
      if (status === INACTIVE_TOKEN_STATUS) result.deadTokens.push(device);
      // `BadDeviceToken` also results from a wrong APNS_ENVIRONMENT, which must not erase every token.
      else if (status === BAD_REQUEST_STATUS) logger.warn('APNs refused a message', { reason: response?.reason });
      else result.retryableTokens.push(device);
    }
    return result;
  };
}
