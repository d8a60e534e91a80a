import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../../components/Icon';
import { Cell } from '../../components/ListFrame';
import { MARK_LOOKS, MarkPill } from '../../components/MarkPill';
import { Option } from '../../components/Option';
import { RowCard } from '../../components/Row';
import { Line } from '../../components/Stack';
import { MARKS, type Mark } from '../../domain/documents';
import type { Roster } from '../../domain/rows';
import { dotted } from '../../utils/names';
import { colors, tones } from '../../utils/theme';

interface Props {
  student: Roster['students'][number];
  mark: Mark | undefined;
  /** Left out, the row is read-only. */
  onMark?: (studentId: string, mark: Mark) => void;
  /** Save was tried while this student had no mark. */
  missed: boolean;
}

export const RegisterRow = memo(({ student, mark, onMark, missed }: Props) => {
  const { t } = useTranslation();
  const booked = student.booked && t('register.booked');
  if (!onMark) {
    return (
      <Cell testID="row">
        <RowCard
          title={student.fullName}
          detail={dotted(booked)}
          trailing={mark && <MarkPill mark={mark} />}
        />
      </Cell>
    );
  }
  return (
    <Cell testID="row">
      <RowCard
        dense
        title={student.fullName}
        detail={dotted(t(`mark.${mark ?? 'none'}`), booked)}
        alarming={missed}
        trailing={
          <Line
            gap="xs"
            role="radiogroup"
            aria-label={student.fullName}
            style={styles.marks}
          >
            {MARKS.map(option => {
              const { tone, icon } = MARK_LOOKS[option];
              const chosen = option === mark;
              return (
                <Option
                  key={option}
                  label={dotted(t(`mark.${option}`), student.fullName)}
                  chosen={chosen}
                  tone={tone}
                  onPress={() => onMark(student.id, option)}
                >
                  <Icon
                    name={icon}
                    color={chosen ? tones[tone].ink : colors.second}
                  />
                </Option>
              );
            })}
          </Line>
        }
      />
    </Cell>
  );
});

const styles = StyleSheet.create({ marks: { marginLeft: 'auto' } });
