/** `npm run check:release`: the release checks that need neither a phone SDK nor a Firebase project. */
import { checkDebugBundle, checkReleaseBundle } from './bundleChecks';
import { checkFirestoreConfig, checkFunctionsPackage } from './deployChecks';

checkReleaseBundle('android');
checkReleaseBundle('ios');
checkDebugBundle();
checkFirestoreConfig();
checkFunctionsPackage();
