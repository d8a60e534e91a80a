import { difference, xor } from 'es-toolkit';
import { getFirestore } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { permissionMapDoc, staffUserDoc } from '../../../src/domain/documents';
import { ROLE_DEFAULTS, type Role } from '../../../src/domain/permissions';
import type { Change } from './change';
import { noteOn } from './notes';
import { createOnce } from './writes';

type PermissionMap = z.output<typeof permissionMapDoc>;

const withRole = staffUserDoc.pick({ role: true });
const roleIn = (data: unknown) => withRole.safeParse(data).data?.role;

const refsOf = (uid: string) =>
  [
    getFirestore().collection('staffUsers').doc(uid),
    getFirestore().collection('permissionMaps').doc(uid),
  ] as const;

export const defaultMap = (userId: string, role: Role, version = 1) => ({
  userId,
  permissions: ROLE_DEFAULTS[role],
  issuedAt: new Date(),
  version,
});

/**
 * A user's permission map, made from their role's defaults if they have none.
 * Undefined if it is malformed, or if there is none and they are not staff.
 */
export const ensurePermissionMap = async (
  uid: string,
  version?: number,
): Promise<PermissionMap | undefined> => {
  const [staffRef, mapRef] = refsOf(uid);
  const [staff, map] = await getFirestore().getAll(staffRef, mapRef);
  const role = roleIn(staff?.data());
  if (map?.exists || !role) {
    return permissionMapDoc.safeParse(map?.data()).data;
  }
  // A map that the panel writes at this moment wins, so read back whichever is there.
  await createOnce(mapRef, defaultMap(uid, role, version));
  return permissionMapDoc.safeParse((await mapRef.get()).data()).data;
};

/** Deleting a map resets its holder to their role's defaults. */
export const replaceDeletedMap = async ({ before, after }: Change) => {
  if (!after.exists) {
    const last = permissionMapDoc.safeParse(before.data()).data?.version ?? 0;
    await ensurePermissionMap(after.id, last + 1);
  }
};

const afterMove = (held: string[], from: Role, to: Role): readonly string[] =>
  xor(held, ROLE_DEFAULTS[from]).length === 0
    ? ROLE_DEFAULTS[to]
    : difference(held, difference(ROLE_DEFAULTS[from], ROLE_DEFAULTS[to]));

/**
 * Fits a staff member's map to their current role. The role that it was last
 * fitted to is noted, so a repeated or late event changes nothing.
 */
export const followRole = async ({ before, after }: Change) => {
  const [was, is] = [roleIn(before.data()), roleIn(after.data())];
  if (!is || was === is) {
    return;
  }
  const db = getFirestore();
  const [staffRef, mapRef] = refsOf(after.id);
  const noteRef = noteOn(db, 'role', after.id);
  await ensurePermissionMap(after.id);
  await createOnce(noteRef, { role: was ?? is });

  const roles = await db.getAll(staffRef, noteRef);
  if (roleIn(roles[0]?.data()) === roleIn(roles[1]?.data())) {
    return;
  }
  await db.runTransaction(async transaction => {
    const [staff, note, found] = await transaction.getAll(
      staffRef,
      noteRef,
      mapRef,
    );
    const [from, to] = [roleIn(note?.data()), roleIn(staff?.data())];
    const map = permissionMapDoc.safeParse(found?.data()).data;
    if (!from || !to) {
      return;
    }
    transaction.set(noteRef, { role: to });
    const permissions = map && afterMove(map.permissions, from, to);
    if (permissions && xor(permissions, map.permissions).length > 0) {
      transaction.update(mapRef, {
        permissions,
        issuedAt: new Date(),
        version: map.version + 1,
      });
    }
  });
};
