import { useTranslation } from 'react-i18next';
import { Cell } from '../../components/ListFrame';
import { MARK_LOOKS } from '../../components/MarkPill';
import { Notice } from '../../components/Notice';
import { Pill } from '../../components/Pill';
import { Line } from '../../components/Stack';
import { phaseOf } from '../../domain/agenda';
import { MARKS, type Marks } from '../../domain/documents';
import type { OutboxRefusal } from '../../domain/failure';
import { tallyOf } from '../../domain/register';
import type { Session } from '../../domain/rows';
import { may } from '../../domain/viewer';
import { useAccess } from '../../hooks/useDesk';
import { useNow } from '../../hooks/useNow';
import { RoomPicker } from './RoomPicker';

interface Props {
  session: Session;
  marks: Marks;
  unmarked: number;
  obstacle: OutboxRefusal | null;
}

export const RegisterHeader = ({
  session,
  marks,
  unmarked,
  obstacle,
}: Props) => {
  const { t } = useTranslation();
  const access = useAccess();
  const phase = phaseOf(session, useNow());
  const { attendance, mentorName } = session.derived;
  const tally = tallyOf(marks);

  const note = () => {
    switch (obstacle) {
      case 'register-taken':
        return t('register.takenBy', {
          name: attendance?.markedByName ?? t('common.colleague'),
        });
      case 'session-cancelled':
      case 'later-day':
        return t(`failure.${obstacle}`);
      default:
        return (
          session.mentorId !== access.userId &&
          mentorName &&
          t('register.mentor', { name: mentorName })
        );
    }
  };
  const text = note();

  return (
    <Cell>
      {may(access, 'room.change') && (phase === 'now' || phase === 'later') && (
        <RoomPicker session={session} />
      )}
      {!!text && <Notice tone="info" icon="information-outline" text={text} />}
      {(!obstacle || obstacle === 'register-taken') && (
        <Line wrap gap="xs">
          {MARKS.map(mark => (
            <Pill
              key={mark}
              tone={MARK_LOOKS[mark].tone}
              label={t(`register.tally.${mark}`, { n: tally[mark] })}
            />
          ))}
          {!obstacle && (
            <Pill label={t('register.tally.left', { n: unmarked })} />
          )}
        </Line>
      )}
    </Cell>
  );
};
