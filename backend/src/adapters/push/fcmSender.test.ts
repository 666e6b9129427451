import { describe, expect, it, vi } from 'vitest';
import { createFcmSender } from './fcmSender';

vi.mock('firebase-functions/logger');

const MESSAGE = { id: 'story-1', title: 'Title', body: 'Body', url: 'elsesaid://story/1' };

describe('createFcmSender', () => {
  it('sends a notification whose data holds the URL', async () => {
    const sendEach = vi.fn().mockResolvedValue({ responses: [{ success: true }] });
    await createFcmSender({ sendEach })(['token'], MESSAGE);
    expect(sendEach.mock.calls[0][0]).toMatchObject([
      {
        token: 'token',
        notification: { title: 'Title', body: 'Body' },
        data: { url: 'elsesaid://story/1' },
        android: { notification: { channelId: 'alerts', tag: 'story-1' } },
      },
    ]);
  });

  it('sends no empty batch, which FCM rejects', async () => {
    const sendEach = vi.fn();
    await createFcmSender({ sendEach })([], MESSAGE);
    expect(sendEach).not.toHaveBeenCalled();
  });

  it.each([
    { code: 'messaging/registration-token-not-registered', expected: { deadTokens: ['b'], retryableTokens: [] } },
    { code: 'messaging/server-unavailable', expected: { deadTokens: [], retryableTokens: ['b'] } },
    { code: 'messaging/invalid-argument', expected: { deadTokens: [], retryableTokens: [] } },
  ])('classifies $code', async ({ code, expected }) => {
    const sendEach = async () => ({ responses: [{ success: true }, { success: false, error: { code } }] });
    expect(await createFcmSender({ sendEach })(['a', 'b'], MESSAGE)).toEqual(expected);
  });
});
