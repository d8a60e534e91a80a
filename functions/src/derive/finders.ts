/** Ways to find the documents that show something of a changed one. */
import type { CollectionReference, Query } from 'firebase-admin/firestore';
import { documentId } from '../../../src/domain/fields';
import { DAY, getCalendarDay } from '../../../src/domain/time';
import type { Change } from './change';
import { knownRooms } from './collections/branches';

export type Finder = (
  among: CollectionReference,
  change: Change,
  reach: 'open' | 'all',
) => Promise<string[]>;

const withStatus =
  (...statuses: string[]) =>
  (query: Query) =>
    query.where('status', 'in', statuses);

/** Far enough back to take in all of today, in any zone. */
const fromToday = (query: Query) =>
  query.where('startsAt', '>=', new Date(Date.now() - DAY));

/** Decided items and past sessions are left alone, so a change costs the same in any year. */
const STILL_OPEN: Record<string, (query: Query) => Query> = {
  sessions: fromToday,
  rosters: fromToday,
  lessons: query =>
    query.where('date', '>=', getCalendarDay(Date.now() - DAY, 'UTC')),
  feedback: withStatus('owed'),
  bookings: withStatus('pending'),
  tickets: withStatus('open', 'answered'),
  paymentItems: withStatus('pending', 'flagged'),
};

const matching =
  (is: '==' | 'array-contains') =>
  (field: string): Finder =>
  async (among, { after }, reach) => {
    const all = among.where(field, is, after.id);
    const open = STILL_OPEN[among.id]?.(all) ?? all;
    const { docs } = await (reach === 'all' ? all : open).select().get();
    return docs.map(({ id }) => id);
  };

/** Those whose `field` is the changed document's id. */
export const whose = matching('==');

/** The same, decided ones too: for links that lead to only a document or two. */
export const everyWhose =
  (field: string): Finder =>
  (among, change) =>
    whose(field)(among, change, 'all');

/** Those whose `field` lists the changed document's id. */
export const listing = matching('array-contains');

/** Rosters are found through their sessions, as one may not exist yet. */
export const ofSessionsWhose =
  (field: string): Finder =>
  ({ firestore }, change, reach) =>
    whose(field)(firestore.collection('sessions'), change, reach);

export const sameId: Finder = async (_among, { after }) => [after.id];

/** The one that the changed document's `field` names, and the one it named before. */
export const namedBy =
  (field: string, status?: string): Finder =>
  async (_among, { before, after }) =>
    [before, after]
      .filter(doc => !status || doc.get('status') === status)
      .flatMap(doc => documentId.safeParse(doc.get(field)).data ?? []);

/** A session's branch, only if the room is new to it: most sessions never touch the branch. */
export const lackingRoom: Finder = async (among, { after }) => {
  const id = documentId.safeParse(after.get('branchId')).data;
  if (!id) {
    return [];
  }
  const rooms = knownRooms((await among.doc(id).get()).get('derived'));
  return rooms.includes(after.get('room')) ? [] : [id];
};
