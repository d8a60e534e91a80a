import { useTranslation } from 'react-i18next';
import type { Group } from '../../domain/rows';
import { useBranchNames } from '../../hooks/useDesk';
import { briefName, dotted } from '../../utils/names';

/** A group in one line: its size, its mentor and, where it matters, its branch. */
export const useGroupLine = ({ branchId, derived }: Group): string =>
  dotted(
    useTranslation().t('groups.students', { count: derived.students.length }),
    briefName(derived.mentorName),
    useBranchNames().onRow(branchId),
  );
