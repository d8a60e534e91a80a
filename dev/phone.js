/** Entry point of debug builds: the real keychain, with the emulators of `npm run dev`. */
import { AppRegistry } from 'react-native';
import App from '../App';
import { name as appName } from '../app.json';
import { keychain } from '../src/api/keychain';
import { LOOPBACK } from './addresses';
import { emulatorSettings } from './standIns/emulatorSettings';
import { createLocalPush } from './standIns/localPush';

// The iOS simulator shares the host's loopback interface; Android needs `npm run android:ports`.
const firebase = emulatorSettings(LOOPBACK);
const push = createLocalPush();

const DebugApp = () => (
  <App firebase={firebase} secrets={keychain} push={push} />
);

AppRegistry.registerComponent(appName, () => DebugApp);
