import { isEqual, isSubset } from 'es-toolkit';
import { z } from 'zod';
import { callServer } from '../api/callables';
import { CALLS, type Access } from '../domain/calls';
import { PERMISSIONS } from '../domain/permissions';
import { may } from '../domain/viewer';
import type { Shelf } from '../offline/shelf';
import { clockOffset, hearServerTime } from '../utils/clock';

const storedAccess = z.object({
  map: z.output(CALLS.getPermissionMap.gives),
  clockOffset: z.number(),
});

export const loadAccess = async (): Promise<Access> => {
  const map = await callServer('getPermissionMap', {});
  hearServerTime(map.readAt);
  return map;
};

export const storeAccess = (shelf: Shelf, map: Access) =>
  shelf.write('access', 'map', { map, clockOffset: clockOffset.getState() });

export const restoreAccess = async (shelf: Shelf): Promise<Access> => {
  const stored = storedAccess.parse((await shelf.read('access'))[0]?.data);
  clockOffset.setState(stored.clockOffset);
  return stored.map;
};

const grantsOf = (map: Access) => [
  ...PERMISSIONS.filter(permission => may(map, permission)),
  ...map.branches.map(({ id }) => `branch/${id}`).sort(),
];

export const accessDiffers = (a: Access, b: Access): boolean =>
  !isEqual(grantsOf(a), grantsOf(b));

export const accessShrank = (before: Access, after: Access): boolean =>
  !isSubset(grantsOf(after), grantsOf(before));
