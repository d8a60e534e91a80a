import { range } from 'es-toolkit';
import { doc, updateDoc, writeBatch } from 'firebase/firestore/lite';
import { alertFor, staff } from '../school';
import { checksOf } from './check';

const change =
  (fields, alert) =>
  ({ me, id }) => ({
    stored: { ...staff(me, []), ...alertFor(id, me, alert) },
    request: db => updateDoc(doc(db, 'alerts', id), fields),
  });

const markAlertsRead =
  alertCount =>
  ({ me, id }) => {
    const alertIds = range(alertCount).map(index => `${id}-${index}`);
    const alerts = alertIds.map(alertId => alertFor(alertId, me));
    return {
      stored: Object.assign(staff(me, []), ...alerts),
      request: db => {
        const batch = writeBatch(db);
        for (const alertId of alertIds) {
          batch.update(doc(db, 'alerts', alertId), { read: true });
        }
        return batch.commit();
      },
    };
  };

export const alertChecks = checksOf('alerts', {
  allowed: {
    'marking it read': change({ read: true }),
    'marking it read again': change({ read: true }, { read: true }),
    'marking 100 alerts read in one batch': markAlertsRead(100),
  },
  refused: {
    'marking it unread': change({ read: false }, { read: true }),
    'a value that is not true': change({ read: 'yes' }),
    'another recipient': change({ read: true, recipientId: 'colleague' }),
    'another kind': change({ read: true, kind: 'ticket' }),
    'an unknown field': change({ read: true, note: 'Seen' }),
    'derived fields': change({ read: true, derived: {} }),
  },
});
