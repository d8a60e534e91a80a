import { useTranslation } from 'react-i18next';
import { inPhaseOrder, phaseOf } from '../../domain/agenda';
import { sessionsOn } from '../../domain/lists';
import { useBranchList } from '../../hooks/useList';
import { useNow } from '../../hooks/useNow';
import { ListPage } from '../shared/ListPage';
import { SessionCard } from './SessionCard';

export const SessionsScreen = () => {
  const { t } = useTranslation();
  const now = useNow();
  const list = useBranchList(sessionsOn);
  return (
    <ListPage
      title={t('queue.sessions')}
      list={{ ...list, rows: inPhaseOrder(list.rows, now) }}
      headingOf={session => t(`sessions.phase.${phaseOf(session, now)}`)}
      renderRow={session => <SessionCard session={session} />}
      empty={{
        icon: 'calendar-blank-outline',
        title: t('sessions.empty'),
        hint: t('sessions.emptyHint'),
      }}
    />
  );
};
