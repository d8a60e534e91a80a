import { getFirestore, type Transaction } from 'firebase-admin/firestore';
import type { z } from 'zod';
import { sessionDoc } from '../../../../src/domain/documents';
import { freeRooms, sameRoom } from '../../../../src/domain/rooms';
import { readBranch } from '../branches';
import { demandPermission } from '../caller';
import { refusal } from '../refusal';
import { usableRows } from '../stored';
import { decision } from './decision';

const occupant = sessionDoc.pick({
  room: true,
  startsAt: true,
  endsAt: true,
  status: true,
});

/** Locks them too, so that two sessions cannot move into one room at once. */
const overlapping = async (
  { branchId, startsAt, endsAt }: z.output<typeof sessionDoc>,
  transaction: Transaction,
) => {
  const { docs } = await transaction.get(
    getFirestore()
      .collection('sessions')
      .where('branchId', '==', branchId)
      .where('endsAt', '>', new Date(startsAt))
      .where('startsAt', '<', new Date(endsAt))
      // With the end first, the index passes over the branch's history.
      .orderBy('endsAt')
      .orderBy('startsAt')
      .select(...Object.keys(occupant.shape)),
  );
  return usableRows(docs, occupant);
};

export const changeRoom = decision('changeRoom', {
  schema: sessionDoc,
  decide: async ({ input, item: session, caller, transaction, now }) => {
    const { status } = session;
    if (session.mentorId !== caller.userId) {
      demandPermission(caller, 'branch.oversee');
    }
    if (sameRoom(session.room, input.room)) {
      return { status };
    }
    if (status === 'cancelled') {
      throw refusal('session-cancelled', 'The session is cancelled');
    }
    if (status === 'done' || session.endsAt <= now) {
      throw refusal('session-over', 'The session is over');
    }
    const [branch, others] = await Promise.all([
      readBranch(session.branchId),
      overlapping(session, transaction),
    ]);
    const moved = { ...session, id: input.id };
    if (freeRooms([input.room], moved, others).length === 0) {
      throw refusal('room-taken', `Room ${input.room} is taken at that time`);
    }
    const room = branch.rooms.find(known => sameRoom(known, input.room));
    if (room === undefined) {
      throw refusal('unknown-room', `The branch has no room ${input.room}`);
    }
    return { status, changes: { room } };
  },
});
