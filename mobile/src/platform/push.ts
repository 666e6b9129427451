import type { PushAlert, PushDevice } from '@elsesaid/domain';

export type PushPermission = 'granted' | 'denied' | 'undetermined';

/** Each `on…` method returns the function that removes its handler. */
export interface Push {
  /** The service that issues this device's tokens. */
  platform: PushDevice['platform'];
  /** `undetermined` means that the system prompt has not been shown yet. */
  getPermission(): Promise<PushPermission>;
  /** Shows the system prompt if the permission is undetermined. Resolves to null on denial or failure. */
  register(): Promise<string | null>;
  /** Stops delivery to this device and removes its displayed alerts. Rejects if that needs a missing connection. */
  unregister(): Promise<void>;
  /** Calls `handler` for an alert that arrives while the app is open. */
  onReceive(handler: (alert: PushAlert) => void): () => void;
  /** Calls `handler` with the `elsesaid://` URL of an alert that is tapped while the app is running. */
  onOpen(handler: (url: string) => void): () => void;
  /** Returns, once, the URL of the alert whose tap launched the app. */
  consumeLaunchUrl(): string | null;
}
