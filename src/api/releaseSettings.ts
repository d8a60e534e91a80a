/** The Android and iOS release builds also run this file in Node, to stop before they compile. */
import { z } from 'zod';
import file from '../../firebase.app.json';
import type { FirebaseSettings } from './settings';

const filled = z.string().trim().min(1);
const parsed = z
  .object({ projectId: filled, appId: filled, apiKey: filled })
  .safeParse(file);

if (!parsed.success) {
  const missing = parsed.error.issues.flatMap(issue => issue.path).join(', ');
  throw new Error(
    `A release needs the school's Firebase settings: fill in ${missing} in firebase.app.json. See docs/phones.md.`,
  );
}

export const releaseSettings: FirebaseSettings = { options: parsed.data };
