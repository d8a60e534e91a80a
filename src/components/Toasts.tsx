import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';
import { SECOND } from '../domain/time';
import { colors, radius, space } from '../utils/theme';
import { currentToast, say, type Toast } from '../utils/toasts';
import { Icon } from './Icon';
import { Stack } from './Stack';
import { Tap } from './Tap';
import { Txt } from './Txt';

const announceToast = (toast: Toast | null) => {
  if (toast) {
    const text = [toast.title, toast.detail].join(' ').trim();
    AccessibilityInfo.announceForAccessibility(text);
  }
};

/** Announces each toast once, however many screens render it. Call it once, at the root. */
export const useToastAnnouncements = (): void =>
  useEffect(() => currentToast.subscribe(announceToast), []);

/** Renders the current toast above this element. A tap dismisses it, so it never reaches a covered control. */
export const Toasts = () => {
  const toast = useStore(currentToast);

  useEffect(() => {
    if (toast) {
      const timer = setTimeout(() => say(null), (toast.done ? 3 : 6) * SECOND);
      return () => clearTimeout(timer);
    }
  }, [toast]);

  return (
    <View role="status" style={styles.anchor}>
      {toast && (
        <Tap style={styles.toast} onPress={() => say(null)}>
          <Icon
            name={toast.done ? 'check-circle-outline' : 'information-outline'}
            color={colors.onDark}
          />
          <Stack grow>
            <Txt color={colors.onDark}>{toast.title}</Txt>
            {!!toast.detail && (
              <Txt kind="second" color={colors.secondOnDark}>
                {toast.detail}
              </Txt>
            )}
          </Stack>
        </Tap>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  anchor: { zIndex: 1 },
  toast: {
    position: 'absolute',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    left: space.gutter,
    right: space.gutter,
    bottom: space.md,
    padding: space.md,
    borderRadius: radius.card,
    backgroundColor: colors.text,
  },
});
