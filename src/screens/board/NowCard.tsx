import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Line, Stack } from '../../components/Stack';
import { Txt } from '../../components/Txt';
import { phaseOf, upNext } from '../../domain/agenda';
import { sessionsOn } from '../../domain/lists';
import { whyNoMarks } from '../../domain/register';
import type { Session } from '../../domain/rows';
import { nextMidnight } from '../../domain/time';
import { may, zoneOf } from '../../domain/viewer';
import { useAccess, useBranchNames } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useList } from '../../hooks/useList';
import { useNow } from '../../hooks/useNow';
import { useSavedWork } from '../../hooks/useOutbox';
import { dotted } from '../../utils/names';
import { colors, radius, space } from '../../utils/theme';

const ACTIONS = {
  take: 'check-all',
  review: 'clipboard-check-outline',
  preview: 'account-group-outline',
} as const;

const useOwnNextSession = () => {
  const access = useAccess();
  const now = useNow();
  const isManager = may(access, 'branch.oversee');
  const findOwnSession = (sessions: Session[]) =>
    upNext(
      sessions.filter(({ mentorId }) => mentorId === access.userId),
      now,
    );
  const today = useList(sessionsOn(access, now), { isSecondary: true });
  const tomorrow = useList(
    sessionsOn(access, nextMidnight(now, zoneOf(access))),
    {
      isSecondary: true,
      enabled:
        today.load.savedAt !== null &&
        !findOwnSession(today.rows) &&
        !isManager,
    },
  );
  const { savedAt, freshness } = today.load;
  return {
    session: findOwnSession(today.rows) ?? findOwnSession(tomorrow.rows),
    // A manager rarely has a session of their own, so no space is reserved for one.
    isLoading: !isManager && savedAt === null && freshness === 'refreshing',
  };
};

/** The user's own running or next session. */
export const NowCard = () => {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const access = useAccess();
  const now = useNow();
  const formats = useFormats();
  const branches = useBranchNames();
  const saved = useSavedWork();
  const { session, isLoading } = useOwnNextSession();
  if (isLoading) {
    return (
      <View
        accessible
        role="progressbar"
        aria-busy
        aria-label={t('common.loading')}
        style={styles.skeleton}
      />
    );
  }
  if (!session) {
    return null;
  }
  const { id, branchId, derived } = session;
  const clock = formats.at(branchId);
  const untaken = whyNoMarks(access, session, null, now) ? 'preview' : 'take';
  const action =
    derived.attendance || saved('register', id) ? 'review' : untaken;

  return (
    <Stack gap="md" style={styles.card}>
      <Line spread wrap gap="xs">
        <Pill
          tone="solid"
          label={
            phaseOf(session, now) === 'now'
              ? t('board.now', { time: clock.time(session.endsAt) })
              : t('board.next', { time: clock.stamp(session.startsAt) })
          }
        />
        <Txt kind="second" color={colors.secondOnDark}>
          {dotted(formats.room(session.room), branches.onRow(branchId))}
        </Txt>
      </Line>
      <Stack>
        <Txt kind="title" color={colors.onDark}>
          {derived.groupName}
        </Txt>
        <Txt color={colors.secondOnDark}>
          {dotted(
            ...derived.topics,
            t('groups.students', { count: derived.rosterSize }),
          )}
        </Txt>
      </Stack>
      <Button
        look="onDark"
        icon={ACTIONS[action]}
        label={t(`board.${action}`)}
        onPress={() => navigation.navigate('Session', { id })}
      />
    </Stack>
  );
};

const styles = StyleSheet.create({
  card: {
    padding: space.lg,
    borderRadius: radius.hero,
    backgroundColor: colors.hero,
  },
  // The card's height at the default font scale, so that the tiles do not shift.
  skeleton: {
    height: 189,
    borderRadius: radius.hero,
    backgroundColor: colors.border,
  },
});
