import { useQuery, useQueryClient } from '@tanstack/react-query';
import { orderBy } from 'es-toolkit';
import { callServer } from '../../api/callables';
import type { Gives } from '../../domain/calls';
import { failedFor } from '../../domain/failure';
import { useLoadState } from '../../hooks/useLoadState';
import { serverNow } from '../../utils/clock';

export type FoundStudent = Gives['searchStudents']['students'][number];

/** Held in memory only: the device cache stores nothing under this key. */
const KEY = ['balances', 'figure'];

interface Figure {
  student: FoundStudent;
  /** Null if the student has no balance on record. */
  amountMinor: number | null;
  readAt: number;
}

const readFigure = async (student: FoundStudent): Promise<Figure> => {
  try {
    return {
      student,
      ...(await callServer('getBalance', { studentId: student.id })),
    };
  } catch (error) {
    if (failedFor(error, 'no-balance')) {
      return { student, amountMinor: null, readAt: serverNow() };
    }
    throw error;
  }
};

export const useBalance = (student: FoundStudent) => {
  const query = useQuery({
    queryKey: [...KEY, student.id],
    queryFn: () => readFigure(student),
    refetchOnMount: 'always',
    refetchOnWindowFocus: 'always',
  });
  return {
    figure: query.data,
    load: useLoadState(query, query.data?.readAt ?? null),
  };
};

/** The students looked up since the app started, latest first. */
export const useLookedUp = (): FoundStudent[] => {
  const figures = useQueryClient()
    .getQueriesData<Figure>({ queryKey: KEY })
    .flatMap(([, figure]) => figure ?? []);
  return orderBy(figures, ['readAt'], ['desc']).map(({ student }) => student);
};

/** Has any figure on screen read again, after a payment changed one. */
export const useRereadBalances = () => {
  const client = useQueryClient();
  return () => client.invalidateQueries({ queryKey: KEY });
};
