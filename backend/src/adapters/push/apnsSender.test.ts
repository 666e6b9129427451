import { describe, expect, it, vi } from 'vitest';
import { createApnsSender } from './apnsSender';

vi.mock('firebase-functions/logger');

const MESSAGE = { id: 'story-1', title: 'Title', body: 'Body', url: 'elsesaid://story/1' };

async function sendToTokens(tokens, failed = []) {
  const send = vi.fn().mockResolvedValue({ sent: [], failed });
  const result = await createApnsSender({ send }, 'app.elsesaid')(tokens, MESSAGE);
  const [notification, recipients] = send.mock.calls[0];
  return { result, notification, recipients };
}

describe('createApnsSender', () => {
  it('puts the URL in a top-level body object', async () => {
    const { notification } = await sendToTokens(['ab12']);
    expect(JSON.parse(notification.compile())).toEqual({
      aps: { alert: { title: 'Title', body: 'Body' }, sound: 'default' },
      body: { url: 'elsesaid://story/1' },
    });
  });

  it('addresses the bundle id as an alert', async () => {
    const { notification } = await sendToTokens(['ab12']);
    expect(notification.headers()).toMatchObject({ 'apns-topic': 'app.elsesaid', 'apns-push-type': 'alert' });
  });

  it('reports a token that is not hexadecimal as dead, without sending to it', async () => {
    const { result, recipients } = await sendToTokens(['not/hex', 'ab12']);
    expect({ deadTokens: result.deadTokens, recipients }).toEqual({ deadTokens: ['not/hex'], recipients: ['ab12'] });
  });

  it.each([
    { status: 410, expected: { deadTokens: ['ab12'], retryableTokens: [] } },
    { status: 400, expected: { deadTokens: [], retryableTokens: [] } },
    { status: 503, expected: { deadTokens: [], retryableTokens: ['ab12'] } },
    { status: undefined, expected: { deadTokens: [], retryableTokens: ['ab12'] } },
  ])('classifies a failure with status $status', async ({ status, expected }) => {
    const { result } = await sendToTokens(['ab12'], [{ device: 'ab12', status }]);
    expect(result).toEqual(expected);
  });
});
