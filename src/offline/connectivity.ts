import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { reachable } from '../api/request';
import { createBackoff } from '../utils/backoff';

// NetInfo's own probe asks a third party, which says nothing of our server.
NetInfo.configure({ reachabilityShouldRun: () => false });

interface Handlers {
  /** Any cheap request; its fate sets `reachable`. */
  probe: () => void;
  onReconnect: () => void;
  onReturn: () => void;
}

/** Follows the radio, the server and the app's coming to the front. Returns how to stop. */
export const watchConnection = ({ probe, onReconnect, onReturn }: Handlers) => {
  const backoff = createBackoff(() => {
    if (focusManager.isFocused()) {
      probe();
    }
    backoff.later();
  });

  const stopServer = reachable.subscribe(answers => {
    if (answers) {
      backoff.reset();
      onReconnect();
    } else {
      backoff.later();
    }
  });

  const stopRadio = NetInfo.addEventListener(({ isConnected }) => {
    if (isConnected === false) {
      reachable.setState(false);
    } else if (!reachable.getState()) {
      backoff.reset();
      backoff.later();
      probe();
    }
  });

  const appState = AppState.addEventListener('change', state => {
    focusManager.setFocused(state === 'active');
    if (state === 'active') {
      onReturn();
    }
  });

  return () => {
    backoff.stop();
    stopServer();
    stopRadio();
    appState.remove();
  };
};
