import { permissionMapDoc, staffUserDoc } from '../../../src/domain/documents';
import { noteOn } from '../derive/notes';
import { defaultMap } from '../derive/permissionMap';
import type { Reconciler } from '../derive/reconciler';
import { faultsOf } from '../derive/unusable';

/** Creates the role's default permission map for a staff user who has none. */
export const permissionMapReconciler: Reconciler = {
  compareDocument: async (userId, sources) => {
    const [user, target] = await Promise.all([
      sources.snapshot('staffUsers', userId),
      sources.snapshot('permissionMaps', userId),
    ]);
    const staff = staffUserDoc.safeParse(user.data());
    if (!staff.success) {
      const problem = faultsOf(staff.error);
      return { target: user, needsWrite: false, problem };
    }
    if (!target.exists) {
      const expected = defaultMap(userId, staff.data.role);
      return { target, expected, needsWrite: true };
    }
    const { error } = permissionMapDoc.safeParse(target.data());
    return { target, needsWrite: false, problem: error && faultsOf(error) };
  },
  addWrite: (batch, { target, expected }) => batch.create(target.ref, expected),
};

/**
 * Records each staff user's current role. Without it, `followRole` takes the
 * previous role from the first event delivered, which may be out of order.
 */
export const roleNoteReconciler: Reconciler = {
  compareDocument: async (userId, sources) => {
    const user = await sources.snapshot('staffUsers', userId);
    const noteRef = noteOn(user.ref.firestore, 'role', userId);
    const target = await sources.snapshot('serverNotes', noteRef.id);
    const role = staffUserDoc.safeParse(user.data()).data?.role;
    return role && !target.exists
      ? { target, expected: { role }, needsWrite: true }
      : { target, needsWrite: false };
  },
  addWrite: (batch, { target, expected }) => batch.create(target.ref, expected),
};
