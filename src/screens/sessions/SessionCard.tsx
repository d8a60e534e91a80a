import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Hours } from '../../components/Hours';
import { Pill } from '../../components/Pill';
import { RowCard } from '../../components/Row';
import { phaseOf } from '../../domain/agenda';
import { marksAhead, tallyOf, whyNoMarks } from '../../domain/register';
import type { Session } from '../../domain/rows';
import { getWorkState } from '../../domain/work';
import { useAccess, useBranchNames } from '../../hooks/useDesk';
import { useDraft } from '../../hooks/useDraft';
import { useFormats } from '../../hooks/useFormats';
import { useNow } from '../../hooks/useNow';
import { useSavedWork } from '../../hooks/useOutbox';
import { briefName, dotted } from '../../utils/names';
import { WorkPill } from '../shared/WorkStatus';

export const SessionCard = memo(({ session }: { session: Session }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const formats = useFormats();
  const { id, branchId, derived } = session;
  const clock = formats.at(branchId);
  const now = useNow();
  const phase = phaseOf(session, now);
  const canMark = !whyNoMarks(useAccess(), session, derived.attendance, now);
  const entry = useSavedWork()('register', id);

  const [draft] = useDraft('register', id);

  const renderRegisterPill = () => {
    if (draft && canMark) {
      return (
        <Pill tone="warn" icon="pencil-outline" label={t('sessions.unsaved')} />
      );
    }
    if (entry && getWorkState(entry) !== 'sent') {
      return <WorkPill entry={entry} />;
    }
    const marks = marksAhead(entry, derived.attendance);
    const tally = marks ? tallyOf(marks) : derived.attendance;
    if (tally) {
      const came = tally.present + tally.late;
      return (
        <Pill
          tone="good"
          icon="check"
          label={t('common.nOfTotal', { n: came, total: came + tally.absent })}
        />
      );
    }
    return (
      (phase === 'now' || phase === 'earlier') && (
        <Pill tone="warn" label={t('sessions.notTaken')} />
      )
    );
  };

  return (
    <RowCard
      leading={
        <Hours
          from={clock.time(session.startsAt)}
          to={clock.time(session.endsAt)}
        />
      }
      title={derived.groupName}
      detail={dotted(
        formats.room(session.room),
        briefName(derived.mentorName),
        useBranchNames().onRow(branchId),
      )}
      trailing={renderRegisterPill()}
      onPress={() => navigation.navigate('Session', { id })}
    />
  );
});
