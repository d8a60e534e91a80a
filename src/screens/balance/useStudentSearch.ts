import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { uniqBy } from 'es-toolkit';
import { callServer } from '../../api/callables';
import type { Gives } from '../../domain/calls';
import { LIMITS } from '../../domain/limits';
import { isSearchable, matchesQuery } from '../../domain/search';
import { useLoadState } from '../../hooks/useLoadState';
import type { FoundStudent } from './useBalance';

/** Searches as the user types. Each text has its own answer, so a slow one replaces no other. */
export const useStudentSearch = (typed: string, lookedUp: FoundStudent[]) => {
  const text = typed.trim();
  const tooLong = text.length > LIMITS.query;
  const active = !tooLong && isSearchable(text);
  const query = useQuery<Gives['searchStudents']>({
    queryKey: ['students', 'search', text],
    queryFn: () => callServer('searchStudents', { query: text }),
    enabled: active,
    placeholderData: keepPreviousData,
    refetchInterval: false,
    gcTime: 0,
  });
  const answer = query.isPlaceholderData ? undefined : query.data;
  const known = [...(query.data?.students ?? []), ...lookedUp];

  return {
    active,
    tooLong,
    answered: !!answer,
    more: !!answer?.more,
    // Until the server answers, or if it cannot, those already known who match.
    students:
      answer?.students ??
      uniqBy(known, ({ id }) => id).filter(
        student => active && matchesQuery(student, text),
      ),
    load: useLoadState(query, null),
  };
};
