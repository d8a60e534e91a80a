import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { MarkPill } from '../../components/MarkPill';
import { Option } from '../../components/Option';
import { RowCard } from '../../components/Row';
import { Line } from '../../components/Stack';
import { Txt } from '../../components/Txt';
import { RATINGS, type Mark, type Rating } from '../../domain/documents';
import type { Pupil } from '../../domain/rows';
import { dotted } from '../../utils/names';
import { colors, tones } from '../../utils/theme';

interface ScaleProps {
  label: string;
  rating?: Rating;
  onRate: (rating: Rating) => void;
}

export const Scale = ({ label, rating, onRate }: ScaleProps) => (
  <Line gap="xs" role="radiogroup" aria-label={label}>
    {RATINGS.map(option => (
      <Option
        key={option}
        label={dotted(String(option), label)}
        chosen={option === rating}
        onPress={() => onRate(option)}
      >
        <Txt
          kind="strong"
          color={option === rating ? colors.onDark : colors.secondOnTint}
        >
          {option}
        </Txt>
      </Option>
    ))}
  </Line>
);

interface Props {
  student: Pupil;
  mark: Mark | undefined;
  rating: Rating | undefined;
  /** Submit was tried while this student had no rating. */
  missed: boolean;
  /** Null takes an absent student's rating back. */
  onRate: (studentId: string, rating: Rating | null) => void;
}

export const RatingCard = memo(
  ({ student, mark, rating, missed, onRate }: Props) => {
    const { t } = useTranslation();
    const [opened, setOpened] = useState(false);
    const absent = mark === 'absent';
    const pill = mark && <MarkPill mark={mark} />;
    if (absent && !rating && !opened) {
      return (
        <RowCard
          title={student.fullName}
          detail={t('feedback.optional')}
          hint={t('feedback.rateAnyway')}
          trailing={pill}
          onPress={() => setOpened(true)}
        />
      );
    }
    return (
      <Card>
        <Line spread>
          <Txt kind="strong">{student.fullName}</Txt>
          {pill}
        </Line>
        <Scale
          label={student.fullName}
          rating={rating}
          onRate={chosen =>
            onRate(student.id, absent && chosen === rating ? null : chosen)
          }
        />
        {missed && (
          <Txt kind="label" color={tones.bad.ink}>
            {t('feedback.notRated')}
          </Txt>
        )}
      </Card>
    );
  },
);
