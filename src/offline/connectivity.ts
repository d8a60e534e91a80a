import NetInfo from '@react-native-community/netinfo';
import { focusManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { reachable } from '../api/request';
import { SECOND } from '../domain/time';
import { createBackoff } from '../utils/backoff';

// NetInfo's own probe asks a third party, which says nothing of our server.
NetInfo.configure({ reachabilityShouldRun: () => false });

/** A connection lost sooner keeps its backoff delay, so one failing request cannot cause a retry loop. */
const MIN_STABLE_DURATION = 30 * SECOND;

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

  let reconnectedAt = 0;
  const stopServer = reachable.subscribe(isReachable => {
    if (isReachable) {
      reconnectedAt = Date.now();
      backoff.cancel();
      onReconnect();
      return;
    }
    if (Date.now() - reconnectedAt > MIN_STABLE_DURATION) {
      backoff.reset();
    }
    backoff.later();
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
