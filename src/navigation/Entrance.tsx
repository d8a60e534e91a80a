import { QueryClientProvider } from '@tanstack/react-query';
import { useStore } from 'zustand';
import { DAY } from '../domain/time';
import { DeskContext, useAccess, useAccount } from '../hooks/useDesk';
import { useKeepCurrent } from '../hooks/useKeepCurrent';
import { useNow } from '../hooks/useNow';
import { usePush } from '../hooks/usePush';
import { ReconnectScreen } from '../screens/account/ReconnectScreen';
import { SignInScreen } from '../screens/account/SignInScreen';
import { RootStack } from './RootStack';

/** How long a stored permission map is trusted with no word from the server. */
const TRUSTED_OFFLINE = 7 * DAY;

/** A component of its own, so that its updates redraw no screen. */
const Upkeep = () => {
  useKeepCurrent();
  usePush();
  return null;
};

const IfTrusted = () =>
  useNow() - useAccess().readAt > TRUSTED_OFFLINE ? (
    <ReconnectScreen />
  ) : (
    <RootStack />
  );

export const Entrance = () => {
  const { desk } = useStore(useAccount().state);
  return desk ? (
    <DeskContext value={desk}>
      <QueryClientProvider client={desk.client}>
        <Upkeep />
        <IfTrusted />
      </QueryClientProvider>
    </DeskContext>
  ) : (
    <SignInScreen />
  );
};
