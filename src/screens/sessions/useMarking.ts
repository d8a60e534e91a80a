import { isEqual, pick } from 'es-toolkit';
import { useCallback, useMemo } from 'react';
import type { Mark, Marks } from '../../domain/documents';
import { fillRest } from '../../domain/register';
import type { Pupil, Session } from '../../domain/rows';
import { useDraft } from '../../hooks/useDraft';
import { useSave } from '../../hooks/useOutbox';
import { serverNow } from '../../utils/clock';

/** The marks on screen: those saved, under those changed since. */
export const useMarking = (
  session: Session,
  students: Pupil[],
  saved: Marks | null,
  markedAt = 0,
) => {
  const [draft, changeDraft] = useDraft('register', session.id);
  const saveWork = useSave();

  const marks: Marks = useMemo(
    () =>
      pick(
        { ...saved, ...draft?.marks },
        students.map(({ id }) => id),
      ),
    [saved, draft, students],
  );

  const save = async () => {
    const stored = await saveWork({
      kind: 'register',
      sessionId: session.id,
      branchId: session.branchId,
      groupId: session.groupId,
      groupName: session.derived.groupName,
      startsAt: session.startsAt,
      students,
      marks,
      // A correction is later than what it corrects, whatever the clocks say.
      savedAt: Math.max(serverNow(), markedAt + 1),
    });
    if (stored) {
      // A mark changed while the phone was storing the others stays a draft.
      await changeDraft(latest =>
        latest && !isEqual(latest, draft) ? latest : null,
      );
    }
  };

  return {
    marks,
    unmarked: students.filter(({ id }) => !marks[id]),
    changed: students.some(({ id }) => marks[id] !== saved?.[id]),
    mark: useCallback(
      (studentId: string, mark: Mark) =>
        changeDraft(previous => {
          const changedMarks: Marks = { ...previous?.marks, [studentId]: mark };
          if (saved?.[studentId] === mark) {
            delete changedMarks[studentId];
          }
          return Object.keys(changedMarks).length > 0
            ? { marks: changedMarks }
            : null;
        }),
      [changeDraft, saved],
    ),
    markRestPresent: () =>
      changeDraft(old => ({
        marks: fillRest<Mark>(
          students.filter(({ id }) => !saved?.[id]),
          old?.marks ?? {},
          'present',
        ),
      })),
    save,
  };
};
