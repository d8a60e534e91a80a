import { getFirestore } from 'firebase-admin/firestore';
import { permissionMapDoc, staffUserDoc } from '../../../src/domain/documents';
import { holds, ROLE_DEFAULTS } from '../../../src/domain/permissions';
import { ALERTS } from '../../../src/domain/queues';
import { WHOLE_SCHOOL, type StaffAlert } from '../../../src/domain/rows';
import { sourcesIn, type Sources } from '../derive/sources';

export type Scope = Pick<StaffAlert, 'kind' | 'branchId'>;

/** Reads a user's access once, and tells which alerts they may have. */
export const entitlementOf = async (userId: string, sources: Sources) => {
  const [user, map] = await Promise.all([
    sources.snapshot('staffUsers', userId),
    sources.snapshot('permissionMaps', userId),
  ]);
  const staff = staffUserDoc.safeParse(user.data()).data;
  if (!staff) {
    return () => false;
  }
  const granted = map.exists
    ? (permissionMapDoc.safeParse(map.data()).data?.permissions ?? [])
    : ROLE_DEFAULTS[staff.role];
  return ({ kind, branchId }: Scope) =>
    [WHOLE_SCHOOL, ...staff.branchIds].includes(branchId) &&
    ALERTS[kind].anyOf.some(permission => holds(granted, permission));
};

export const entitledAmong = async (userIds: string[], scope: Scope) => {
  const sources = sourcesIn(getFirestore());
  const mayHave = await Promise.all(
    userIds.map(id => entitlementOf(id, sources)),
  );
  return userIds.filter((_id, index) => mayHave[index]?.(scope));
};

/** Everyone who might be entitled, found without reading the whole staff. */
export const candidatesFor = async ({ kind, branchId }: Scope) => {
  const db = getFirestore();
  const query =
    branchId === WHOLE_SCHOOL
      ? db
          .collection('permissionMaps')
          .where('permissions', 'array-contains-any', ALERTS[kind].anyOf)
      : db
          .collection('staffUsers')
          .where('branchIds', 'array-contains', branchId);
  return (await query.select().get()).docs.map(({ id }) => id);
};
