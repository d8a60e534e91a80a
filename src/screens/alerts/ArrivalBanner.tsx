import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useAnnounce } from '../../components/useAnnounce';
import { SECOND } from '../../domain/time';
import { useArrivals, useUnread } from '../../hooks/useInbox';
import { useSavedWork } from '../../hooks/useOutbox';
import { floatShadow, radius, space } from '../../utils/theme';
import { AlertCard } from './AlertCard';
import { useOpenAlert } from './useOpenAlert';

const SHOWN_FOR = 5 * SECOND;

/** Shows an alert for a moment as it arrives, over whatever screen is open. */
export const ArrivalBanner = () => {
  const { t } = useTranslation();
  const open = useOpenAlert();
  const saved = useSavedWork();
  const [passed, setPassed] = useState<string>();
  // Someone who has just saved a register was offered its feedback there.
  const latestId = useArrivals(open)?.find(
    ({ kind, itemId }) => kind !== 'feedback' || !saved('register', itemId),
  )?.id;
  const alert = useUnread().find(({ id }) => id === latestId && id !== passed);
  useAnnounce(alert && t(`alerts.kind.${alert.kind}`));

  useEffect(() => {
    if (latestId) {
      const timer = setTimeout(() => setPassed(latestId), SHOWN_FOR);
      return () => clearTimeout(timer);
    }
  }, [latestId]);

  return (
    alert && (
      <Animated.View
        entering={FadeInUp.duration(180)}
        style={styles.banner}
        testID="arrival"
      >
        <AlertCard alert={alert} onPress={() => open(alert)} />
      </Animated.View>
    )
  );
};

const styles = StyleSheet.create({
  banner: {
    position: 'absolute',
    top: space.xs,
    left: space.sm,
    right: space.sm,
    borderRadius: radius.card,
    boxShadow: floatShadow,
  },
});
