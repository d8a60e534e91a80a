import { permissionMapDoc, staffUserDoc } from '../../../src/domain/documents';
import { defaultMap } from '../derive/permissionMap';
import type { Review } from '../derive/refresh';
import type { Sources } from '../derive/sources';
import { faultsOf } from '../derive/unusable';
import { createOnce } from '../derive/writes';

/** The role's defaults, for a staff member who has no map. */
export const reviewMap = async (
  id: string,
  sources: Sources,
): Promise<Review> => {
  const [user, target] = await Promise.all([
    sources.snapshot('staffUsers', id),
    sources.snapshot('permissionMaps', id),
  ]);
  const staff = staffUserDoc.safeParse(user.data());
  if (!staff.success) {
    return { target: user, differs: false, problem: faultsOf(staff.error) };
  }
  if (!target.exists) {
    return { target, differs: true, wanted: defaultMap(id, staff.data.role) };
  }
  const { error } = permissionMapDoc.safeParse(target.data());
  return { target, differs: false, problem: error && faultsOf(error) };
};

export const issueMap = async (id: string, sources: Sources) => {
  const result = await reviewMap(id, sources);
  if (result.wanted) {
    await createOnce(result.target.ref, result.wanted);
  }
  return result;
};
