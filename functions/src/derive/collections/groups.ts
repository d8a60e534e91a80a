import { sortBy } from 'es-toolkit';
import { groupDoc } from '../../../../src/domain/documents';
import { derivedRow } from '../derivation';
import { inNameOrder, sortKeyOf } from './nameOrder';

const RECENT_REGISTERS = 5;

export const groups = derivedRow('groups', {
  schema: groupDoc,
  gather: ({ id, mentorId, studentIds }, sources) =>
    Promise.all([
      sources.find('staffUsers', mentorId),
      sources.findAll('students', studentIds),
      sources.children('registers', 'groupId', id, query =>
        query.orderBy('startsAt', 'desc').limit(RECENT_REGISTERS),
      ),
    ]),
  derive: (group, [mentor, students, registers]) => {
    const recent = sortBy(registers, ['startsAt', 'id']).slice(
      -RECENT_REGISTERS,
    );
    return {
      sortName: sortKeyOf(group.name),
      mentorName: mentor?.displayName ?? null,
      students: inNameOrder(students).map(({ id, fullName, phone }) => ({
        id,
        fullName,
        phone,
        recent: recent.flatMap(({ marks }) => marks[id] ?? []),
      })),
    };
  },
});
