import type { Session, Slot } from '../../../../src/domain/rows';
import type { Source } from '../sourceDocs';
import type { Sources } from '../sources';

/** A session that has taken place outlives its group, under the name on its roster. */
export const groupNameOf = async (
  { id, groupId }: Source<'sessions'>,
  sources: Sources,
): Promise<string> =>
  (await sources.find('groups', groupId))?.name ??
  (await sources.find('rosters', id))?.groupName ??
  (await sources.need('groups', groupId)).name;

export const namedSession = async (id: string, sources: Sources) => {
  const session = await sources.need('sessions', id);
  return { ...session, groupName: await groupNameOf(session, sources) };
};

export const createSlot = ({
  groupName,
  room,
  startsAt,
  endsAt,
  status,
}: Slot & Pick<Session, 'status'>): Slot => ({
  groupName,
  room,
  startsAt,
  endsAt,
  ...(status === 'cancelled' && { cancelled: true }),
});
