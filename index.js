import { AppRegistry } from 'react-native';
import App from './App';
import { name as appName } from './app.json';
import { keychain } from './src/api/keychain';
import { releaseSettings } from './src/api/releaseSettings';

const ReleaseApp = () => <App firebase={releaseSettings} secrets={keychain} />;

AppRegistry.registerComponent(appName, () => ReleaseApp);
