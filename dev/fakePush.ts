import { type PushAlert, SECOND_MS } from '@elsesaid/domain';
import type { Push, PushPermission } from '../mobile/src/platform/push';
import { type FakePushEvent, fakePushEventSchema } from './server/push/fakePushEvents';
import type { StackAddress } from './stack/stackAddress';

const POLL_INTERVAL_MS = 2 * SECOND_MS;

interface FakeDeviceState {
  permission: PushPermission;
  /** What the user answers to the system prompt. */
  promptAnswer: 'granted' | 'denied';
  promptCount: number;
  /** When false, `register` resolves to null and `unregister` rejects. */
  isServiceReachable: boolean;
  token: string | null;
  launchUrl: string | null;
}

/** A test drives it through `state`, `emitAlert` and `tapAlert`; a developer through the dev server's /push page. */
export function createFakePush({ devServerUrl }: Pick<StackAddress, 'devServerUrl'>) {
  const state: FakeDeviceState = {
    permission: 'undetermined',
    promptAnswer: 'granted',
    promptCount: 0,
    isServiceReachable: true,
    token: null,
    launchUrl: null,
  };
  const receiveHandlers = new Set<(alert: PushAlert) => void>();
  const openHandlers = new Set<(url: string) => void>();
  const emitAlert = (alert: PushAlert) => receiveHandlers.forEach((handler) => handler(alert));
  const tapAlert = (url: string) => openHandlers.forEach((handler) => handler(url));

  function applyEvent(event: FakePushEvent) {
    if (event.type === 'setPermission') state.permission = event.permission;
    else if (event.type === 'tap') tapAlert(event.url);
    else if (state.token !== null && (event.token ?? state.token) === state.token) emitAlert(event);
  }

  // Null until the first poll, whose events predate this run of the app.
  let appliedEventCount: number | null = null;
  async function pollEvents() {
    const response = await fetch(`${devServerUrl}/push/events`);
    const events = fakePushEventSchema.array().parse(await response.json());
    events.slice(appliedEventCount ?? events.length).forEach(applyEvent);
    appliedEventCount = events.length;
  }

  const push: Push = {
    platform: 'android',
    getPermission: async () => state.permission,
    async register() {
      if (state.permission === 'undetermined') {
        state.promptCount += 1;
        state.permission = state.promptAnswer;
      }
      if (state.permission !== 'granted' || !state.isServiceReachable) return null;
      state.token ??= `fake-token-${Math.random().toString(36).slice(2)}`;
      return state.token;
    },
    async unregister() {
      if (!state.isServiceReachable) throw new Error('The fake push service is unreachable');
      state.token = null;
    },
    onReceive(handler) {
      receiveHandlers.add(handler);
      // A poll fails while the app is offline, and the next one catches up.
      const timer = setInterval(() => pollEvents().catch(() => undefined), POLL_INTERVAL_MS);
      return () => {
        receiveHandlers.delete(handler);
        clearInterval(timer);
      };
    },
    onOpen(handler) {
      openHandlers.add(handler);
      return () => openHandlers.delete(handler);
    },
    consumeLaunchUrl() {
      const { launchUrl } = state;
      state.launchUrl = null;
      return launchUrl;
    },
  };
  return { ...push, state, emitAlert, tapAlert };
}
