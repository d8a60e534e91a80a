import { z } from 'zod';
import type { Access } from '../../../src/domain/calls';
import { branchDoc } from '../../../src/domain/documents';
import { DEFAULT_ZONE } from '../../../src/domain/time';
import { knownRooms } from '../derive/collections/branches';
import type { Caller } from './caller';
import { docRef } from './stored';

const { shape } = branchDoc;

/** A branch that is missing or malformed gets the defaults, rather than locking its staff out. */
const lenientBranch = z.object({
  name: shape.name.nullable().catch(null),
  timeZone: shape.timeZone.catch(null),
  rooms: shape.rooms.catch(null),
});

export const readBranch = async (
  id: string,
): Promise<Access['branches'][number]> => {
  const snapshot = await docRef('branches', id).get();
  const { name, timeZone, rooms } = lenientBranch.parse(snapshot.data() ?? {});
  return {
    id,
    name: name ?? id,
    timeZone: timeZone ?? DEFAULT_ZONE,
    rooms: rooms ?? knownRooms(snapshot.get('derived')),
  };
};

export const branchesOf = (caller: Caller) =>
  Promise.all(caller.branchIds.map(readBranch));
