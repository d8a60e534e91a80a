import type {
  PushChannel,
  PushMessage,
} from '../../src/notifications/PushChannel';

export type PushPermission = 'granted' | 'denied';

interface LocalPush extends PushChannel {
  setPermission(permission: PushPermission): void;
  /** As on a phone, nothing arrives while push is denied or unregistered. */
  emit(message: PushMessage): void;
}

export const createLocalPush = (token = 'local-phone'): LocalPush => {
  const handlers = new Set<(message: PushMessage) => void>();
  let permission: PushPermission = 'granted';
  let registered = true;

  return {
    requestPermission: async () => permission,
    getToken: async () => {
      registered = true;
      return token;
    },
    onMessage: handler => {
      handlers.add(handler);
      return () => {
        handlers.delete(handler);
      };
    },
    unregister: async () => {
      registered = false;
    },
    setPermission: next => {
      permission = next;
    },
    emit: message => {
      if (registered && permission === 'granted') {
        handlers.forEach(handler => handler(message));
      }
    },
  };
};
