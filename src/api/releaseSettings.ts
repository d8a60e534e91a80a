/** Release builds for Android and iOS also run this module in Node, to fail before they compile. */
import { z } from 'zod';
import appConfig from '../../firebase.app.json';
import type { FirebaseSettings } from './settings';

const nonEmptyString = z.string().trim().min(1);
const result = z
  .object({
    projectId: nonEmptyString,
    appId: nonEmptyString,
    apiKey: nonEmptyString,
  })
  .safeParse(appConfig);

if (!result.success) {
  const missingKeys = result.error.issues.flatMap(issue => issue.path);
  throw new Error(
    `Missing Firebase settings: set ${missingKeys.join(', ')} in firebase.app.json. See docs/phones.md.`,
  );
}

export const releaseSettings: FirebaseSettings = { options: result.data };
