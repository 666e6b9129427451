import type { PushSender } from '../../../backend/src/adapters/push/pushSender';
import type { FakePushEvent } from './fakePushEvents';

export function createFakePushSender(devServerUrl: string): PushSender {
  return {
    async sendPush(devices, { title, body, url }) {
      const events = devices.map(({ token }): FakePushEvent => ({ type: 'deliver', token, title, body, url }));
      const response = await fetch(`${devServerUrl}/push/events`, { method: 'POST', body: JSON.stringify(events) });
      return { deadTokens: [], retryableTokens: response.ok ? [] : devices.map(({ token }) => token) };
    },
  };
}
