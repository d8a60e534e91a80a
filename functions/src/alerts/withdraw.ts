import { getFirestore } from 'firebase-admin/firestore';
import { ROW_SCHEMAS } from '../../../src/domain/rows';
import { touches, type Change } from '../derive/change';
import { sourcesIn } from '../derive/sources';
import { entitlementOf } from './recipients';

/** Alerts name students, so they go with the permission or branch that brought them. */
export const withdrawAlerts = async (change: Change) => {
  const { before, after } = change;
  if (!before.exists || !touches(change, 'branchIds', 'permissions')) {
    return;
  }
  const db = getFirestore();
  const [mayHave, { docs }] = await Promise.all([
    entitlementOf(after.id, sourcesIn(db)),
    db.collection('alerts').where('recipientId', '==', after.id).get(),
  ]);
  const lost = docs.filter(doc => {
    const { data } = ROW_SCHEMAS.alerts.safeParse({
      ...doc.data(),
      id: doc.id,
    });
    return data && !mayHave(data);
  });
  await Promise.all(lost.map(({ ref }) => ref.delete()));
};
