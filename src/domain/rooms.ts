import type { Session } from './rows';

type Occupant = Pick<Session, 'id' | 'room' | 'startsAt' | 'endsAt' | 'status'>;

const roomKey = (room: string) => room.replace(/\s+/g, '').toLowerCase();

/** `Lab 2` and `lab2` are one room. */
export const sameRoom = (a: string, b: string): boolean =>
  roomKey(a) === roomKey(b);

/** The rooms that no other session holds during any part of this one. Back-to-back is free. */
export const freeRooms = (
  rooms: readonly string[],
  session: Occupant,
  others: readonly Occupant[],
): string[] => {
  const clashing = others.filter(
    other =>
      other.id !== session.id &&
      other.status !== 'cancelled' &&
      other.startsAt < session.endsAt &&
      session.startsAt < other.endsAt,
  );
  return rooms.filter(
    room => !clashing.some(other => sameRoom(other.room, room)),
  );
};
