import { useEffect, useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import {
  KeyboardAvoidingView,
  Platform,
  StatusBar,
  StyleSheet,
} from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
  SafeAreaView,
} from 'react-native-safe-area-context';
import type { Account } from './src/access/account';
import { launch, type Surroundings } from './src/access/launch';
import { useToastAnnouncements } from './src/components/Toasts';
import { AccountContext } from './src/hooks/useDesk';
import { Entrance } from './src/navigation/Entrance';
import { CrashScreen } from './src/screens/account/CrashScreen';
import { colors } from './src/utils/theme';

const App = ({ firebase, secrets, push }: Surroundings) => {
  const [account, setAccount] = useState<Account | null>(null);
  useToastAnnouncements();

  useEffect(() => {
    void launch({ firebase, secrets, push }).then(setAccount);
  }, [firebase, secrets, push]);

  return (
    <GestureHandlerRootView style={styles.fill}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <StatusBar barStyle="dark-content" />
        <SafeAreaView style={styles.fill} role="main">
          <KeyboardAvoidingView
            // Android resizes the root view natively; see MainActivity.kt.
            enabled={Platform.OS === 'ios'}
            behavior="padding"
            style={styles.fill}
          >
            <ErrorBoundary FallbackComponent={CrashScreen}>
              <AccountContext value={account}>
                {account && <Entrance />}
              </AccountContext>
            </ErrorBoundary>
          </KeyboardAvoidingView>
        </SafeAreaView>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;

const styles = StyleSheet.create({
  fill: { flex: 1, backgroundColor: colors.card },
});
