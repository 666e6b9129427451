import { describe, expect, it } from 'vitest';
import { parsePlayNotification } from './storeNotifications';

describe('parsePlayNotification', () => {
  const receipt = { store: 'playStore', purchaseId: 'token' };

  it.each([
    {
      name: 'a subscription event',
      input: '{"subscriptionNotification":{"purchaseToken":"token"}}',
      expected: receipt,
    },
    { name: 'a voided purchase', input: '{"voidedPurchaseNotification":{"purchaseToken":"token"}}', expected: receipt },
    { name: 'a test notification', input: '{"testNotification":{"version":"1.0"}}', expected: null },
    { name: 'a dot segment as token', input: '{"subscriptionNotification":{"purchaseToken":".."}}', expected: null },
    { name: 'text that is not JSON', input: 'hello', expected: null },
  ])('parses $name', ({ input, expected }) => {
    expect(parsePlayNotification(Buffer.from(input).toString('base64'))).toEqual(expected);
  });
});
