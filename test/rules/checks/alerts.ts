import { doc, updateDoc } from 'firebase/firestore/lite';
import { alertFor, staff } from '../school';
import { checksOf } from './check';

const change =
  (fields, alert) =>
  ({ me, id }) => ({
    stored: { ...staff(me, []), ...alertFor(id, me, alert) },
    request: db => updateDoc(doc(db, 'alerts', id), fields),
  });

export const alertChecks = checksOf('alerts', {
  allowed: {
    'marking it read': change({ read: true }),
    'marking it read again': change({ read: true }, { read: true }),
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
