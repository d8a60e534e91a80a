import { omit, pick } from 'es-toolkit';
import {
  HERE,
  registerWithRecords,
  send,
  sessionWithRoster,
  staff,
  TAKEN_AT,
} from '../school';

export const LATER = new Date(TAKEN_AT.getTime() + 1);

/** A mentor saves their session's register. `earlier` is one that is already stored. */
export const save =
  ({
    permissions = ['attendance.mark'],
    branchIds = [HERE],
    mentorId,
    session,
    roster,
    earlier,
    register = {},
    meanwhile = () => ({}),
    alter = batch => batch,
  } = {}) =>
  ({ me, id }) => {
    const saved = fields =>
      registerWithRecords(id, fields.markedBy ?? me, fields);
    return {
      stored: {
        ...staff(me, permissions, branchIds),
        ...sessionWithRoster(id, mentorId ?? me, { session, roster }),
        ...(earlier && saved(earlier)),
        ...meanwhile(id),
      },
      request: db => send(db, alter(saved(register), id)),
    };
  };

export const registerOf = id => `registers/${id}`;
export const recordOf = id => `attendance/${id}_malika`;
export const only = pathOf => (batch, id) => pick(batch, [pathOf(id)]);

export const edited = (pathOf, edit) =>
  save({
    alter: (batch, id) => ({ ...batch, [pathOf(id)]: edit(batch[pathOf(id)]) }),
  });

export const eachFieldMissing = (what, pathOf) =>
  Object.fromEntries(
    Object.keys(registerWithRecords('any', 'anyone')[pathOf('any')]).map(
      field => [
        `${what} with no ${field}`,
        edited(pathOf, data => omit(data, [field])),
      ],
    ),
  );
