import { uniq } from 'es-toolkit';
import { permissionMapDoc, staffUserDoc } from '../../../src/domain/documents';
import { LIMITS } from '../../../src/domain/limits';
import { holds, type Permission } from '../../../src/domain/permissions';
import { ensurePermissionMap } from '../derive/permissionMap';
import { refusal } from './refusal';
import { docRef, parseFields } from './stored';

/** Read on every call, so that a change of access holds at once. */
export const readCaller = async (userId: string) => {
  const [record, storedMap] = await Promise.all([
    docRef('staffUsers', userId).get(),
    docRef('permissionMaps', userId).get(),
  ]);
  if (!record.exists) {
    throw refusal('not-staff', 'This account is not a member of staff');
  }
  const branchIds: unknown = record.get('branchIds');
  if (Array.isArray(branchIds) && branchIds.length > LIMITS.branchesPerUser) {
    throw refusal(
      'too-many-branches',
      `A user may have at most ${LIMITS.branchesPerUser} branches`,
    );
  }
  const profile = parseFields(record, staffUserDoc);
  const defaults = storedMap.exists
    ? undefined
    : await ensurePermissionMap(userId);
  return {
    userId,
    profile,
    branchIds: uniq(profile.branchIds),
    ...(defaults ?? parseFields(storedMap, permissionMapDoc)),
  };
};

export type Caller = Awaited<ReturnType<typeof readCaller>>;

export const demandPermission = (caller: Caller, permission: Permission) => {
  if (!holds(caller.permissions, permission)) {
    throw refusal('missing-permission', `Needs the permission ${permission}`);
  }
};

export const demandBranch = (caller: Caller, branchId: string) => {
  if (!caller.branchIds.includes(branchId)) {
    throw refusal('other-branch', 'This belongs to a branch that is not yours');
  }
};
