import { createContext, memo, use } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { Blank } from '../../components/Blank';
import { useScrollProps } from '../../components/Scroll';
import type { useScrollToRow } from '../../components/useScrollToRow';
import type { Mark, Marks } from '../../domain/documents';
import type { OutboxRefusal } from '../../domain/failure';
import type { Roster, Session } from '../../domain/rows';
import type { LoadState } from '../../utils/loadState';
import { RegisterHeader } from './RegisterHeader';
import { RegisterRow } from './RegisterRow';

type Student = Roster['students'][number];

/** Marks bypass the list's props, so a tap re-renders one row and not every cell. */
export const MarksContext = createContext<Marks>({});

interface RowOptions {
  onMark?: (studentId: string, mark: Mark) => void;
  highlightsUnmarked: boolean;
}

interface RegisterSummaryProps {
  session: Session;
  students: Student[];
  obstacle: OutboxRefusal | null;
}

interface Props extends RowOptions, RegisterSummaryProps {
  load: LoadState;
  listProps: ReturnType<typeof useScrollToRow<Student>>[0];
}

const ConnectedHeader = ({ students, ...props }: RegisterSummaryProps) => {
  const marks = use(MarksContext);
  const unmarkedCount = students.filter(({ id }) => !marks[id]).length;
  return <RegisterHeader {...props} marks={marks} unmarked={unmarkedCount} />;
};

const ConnectedRow = ({
  student,
  onMark,
  highlightsUnmarked,
}: RowOptions & { student: Student }) => {
  const mark = use(MarksContext)[student.id];
  return (
    <RegisterRow
      student={student}
      mark={mark}
      missed={highlightsUnmarked && !mark}
      onMark={onMark}
    />
  );
};

export const RegisterList = memo(
  ({ session, students, obstacle, load, listProps, ...rowOptions }: Props) => {
    const { t } = useTranslation();
    return (
      <FlatList
        {...useScrollProps(load)}
        {...listProps}
        data={students}
        windowSize={5}
        ListHeaderComponent={
          <ConnectedHeader
            session={session}
            students={students}
            obstacle={obstacle}
          />
        }
        ListEmptyComponent={
          <Blank
            icon="account-group-outline"
            title={t('groups.noStudents')}
            hint={t('groups.noStudentsHint')}
          />
        }
        renderItem={({ item }) => (
          <ConnectedRow student={item} {...rowOptions} />
        )}
      />
    );
  },
);
