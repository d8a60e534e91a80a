import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Row } from '../../components/Row';
import { phaseOf } from '../../domain/agenda';
import { groupSessions, lessonsOn } from '../../domain/lists';
import type { Group } from '../../domain/rows';
import { DAY } from '../../domain/time';
import { atBranch, may } from '../../domain/viewer';
import { useAccess } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useList } from '../../hooks/useList';
import { useNow } from '../../hooks/useNow';
import type { LoadState } from '../../utils/loadState';
import { dotted } from '../../utils/names';

/** A group's running and next session, and today's lessons. */
export const GroupAgenda = ({ group }: { group: Group }) => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useAccess();
  const formats = useFormats();
  const now = useNow();
  const seesSessions = may(access, 'session.read');
  const viewer = atBranch(access, group.branchId);
  const sessions = useList(groupSessions(viewer, group.id, now), {
    enabled: seesSessions,
    // Yesterday's query also returned today's sessions, and may be the only one cached.
    parent: groupSessions(viewer, group.id, now - DAY),
  });
  const lessons = useList(lessonsOn(access, now));
  const topics = lessons.rows
    .filter(
      ({ groupId, derived }) => groupId === group.id && !derived.slot.cancelled,
    )
    .map(({ topic }) => topic);

  const none = ({ savedAt, freshness }: LoadState) => {
    const unknown =
      freshness === 'refreshing' ? 'common.loading' : 'load.offline';
    return t(savedAt === null ? unknown : 'groups.nonePlanned');
  };

  const sessionRow = (phase: 'now' | 'later') => {
    const session = sessions.rows.find(one => phaseOf(one, now) === phase);
    return (
      (session || (phase === 'later' && seesSessions)) && (
        <Row
          leading={
            <Badge
              icon="calendar-clock"
              tone={phase === 'now' ? 'good' : 'brand'}
            />
          }
          label={t(`groups.session.${phase}`)}
          title={
            session
              ? dotted(
                  formats.at(group.branchId).dayTime(session.startsAt),
                  formats.room(session.room),
                )
              : none(sessions.load)
          }
          onPress={
            session &&
            (() => navigation.navigate('Session', { id: session.id }))
          }
        />
      )
    );
  };
  const [running, next] = [sessionRow('now'), sessionRow('later')];

  return (
    <Card rows lead="brand">
      {running}
      {next}
      <Row
        leading={<Badge icon="book-open-variant" />}
        label={t(topics.length > 1 ? 'groups.lessons' : 'groups.lesson')}
        title={topics.join('\n') || none(lessons.load)}
      />
    </Card>
  );
};
