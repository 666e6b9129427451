import { generateKeyPairSync } from 'node:crypto';
import { describe, expect, it } from 'vitest';
import { createPushSender } from './pushSender';

const { privateKey } = generateKeyPairSync('ec', { namedCurve: 'P-256' });
const ENVIRONMENT = {
  APNS_PRIVATE_KEY: privateKey.export({ type: 'pkcs8', format: 'pem' }),
  APNS_KEY_ID: 'KEY123',
  APPLE_TEAM_ID: 'TEAM123',
  APP_ID: 'app.elsesaid',
};

describe('createPushSender', () => {
  it('names a missing variable', () => {
    expect(() => createPushSender({ ...ENVIRONMENT, APNS_KEY_ID: undefined }, {})).toThrow('APNS_KEY_ID is required');
  });

  it('routes each device to the service of its platform', async () => {
    const sendEach = async () => ({ responses: [{ error: { code: 'messaging/internal-error' } }] });
    // The APNs sender rejects a malformed token before it connects.
    const devices = [
      { platform: 'ios', token: 'malformed' },
      { platform: 'android', token: 'fcm-token' },
    ];
    const message = { id: 'story-1', title: 'Title', body: 'Body', url: 'elsesaid://story/1' };
    expect(await createPushSender(ENVIRONMENT, { sendEach }).sendPush(devices, message)).toEqual({
      deadTokens: ['malformed'],
      retryableTokens: ['fcm-token'],
    });
  });
});
