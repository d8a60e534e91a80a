import { union } from 'es-toolkit';
import { z } from 'zod';
import { branchDoc } from '../../../../src/domain/documents';
import { derivedField } from '../derivation';
import { byName } from './nameOrder';

const derivedRooms = z.object({ rooms: z.array(z.string()) });

export const knownRooms = (derived: unknown): string[] =>
  derivedRooms.safeParse(derived).data?.rooms ?? [];

export const branches = derivedField('branches', {
  schema: branchDoc,
  gather: async ({ id }, sources, previous) => ({
    used: await sources.listRooms(id),
    known: knownRooms(previous),
  }),
  // A room stays known when its only session moves out, so that it can move back.
  derive: (_branch, { used, known }) => ({
    rooms: union(known, used).sort(byName),
  }),
});
