import type { AlertKind } from '../domain/rows';

/** The `data` that the server posts to the gateway with each push. */
export interface PushMessage {
  alertId: string;
  recipientId: string;
  kind: AlertKind;
  itemId: string;
  /** True when the user tapped the system's notification. */
  opened?: boolean;
}

/** Whatever carries pushes to this phone. The entry point hands one to the app. */
export interface PushChannel {
  requestPermission(): Promise<'granted' | 'denied'>;
  getToken(): Promise<string>;
  /** Returns a function that stops listening. */
  onMessage(handler: (message: PushMessage) => void): () => void;
  unregister(): Promise<void>;
}
