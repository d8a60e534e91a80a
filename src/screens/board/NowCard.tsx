import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Line, Stack } from '../../components/Stack';
import { Txt } from '../../components/Txt';
import { phaseOf, upNext } from '../../domain/agenda';
import { sessionsOn } from '../../domain/lists';
import { whyNoMarks } from '../../domain/register';
import { nextMidnight } from '../../domain/time';
import { may, zoneOf } from '../../domain/viewer';
import { useAccess, useBranchNames } from '../../hooks/useDesk';
import { useFormats } from '../../hooks/useFormats';
import { useList } from '../../hooks/useList';
import { useNow } from '../../hooks/useNow';
import { useSavedWork } from '../../hooks/useOutbox';
import { dotted } from '../../utils/names';
import { colors, radius, space } from '../../utils/theme';
import type { Session } from '../../domain/rows';

const ACTIONS = {
  take: 'check-all',
  review: 'clipboard-check-outline',
  preview: 'account-group-outline',
} as const;

const useOwnNextSession = () => {
  const access = useAccess();
  const now = useNow();
  const own = (sessions: Session[]) =>
    upNext(
      sessions.filter(({ mentorId }) => mentorId === access.userId),
      now,
    );
  const today = useList(sessionsOn(access, now), { aside: true });
  const tomorrow = useList(
    sessionsOn(access, nextMidnight(now, zoneOf(access))),
    {
      aside: true,
      enabled:
        today.load.savedAt !== null &&
        !own(today.rows) &&
        !may(access, 'branch.oversee'),
    },
  );
  return own(today.rows) ?? own(tomorrow.rows);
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
  const session = useOwnNextSession();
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
});
