import { useEffect, type ReactNode } from 'react';
import {
  KeyboardAvoidingView,
  Platform,
  ScrollView,
  StyleSheet,
  View,
} from 'react-native';
import Modal from 'react-native-modal';
import { useReducedMotion } from 'react-native-reanimated';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { create } from 'zustand';
import { colors, radius, space } from '../utils/theme';
import { Toasts } from './Toasts';
import { Txt } from './Txt';
import { useKeyboardVisible } from './useKeyboardVisible';

/** A sheet covers the screen, so while one is open it shows the toasts. */
export const useOpenSheets = create(() => 0);

interface Props {
  open: boolean;
  /** Also called by Android's back button. */
  onClose: () => void;
  title: string;
  subtitle?: string;
  /** For a sheet whose content says what it is. */
  titleHidden?: boolean;
  children: ReactNode;
}

export const Sheet = ({
  open,
  onClose,
  title,
  subtitle,
  titleHidden,
  children,
}: Props) => {
  const insets = useSafeAreaInsets();
  const frame = useSafeAreaFrame();
  const isKeyboardVisible = useKeyboardVisible();
  const duration = useReducedMotion() ? 1 : 180;

  useEffect(() => {
    if (open) {
      useOpenSheets.setState(count => count + 1);
      return () => useOpenSheets.setState(count => count - 1);
    }
  }, [open]);

  return (
    <Modal
      isVisible={open}
      aria-label={title}
      onBackdropPress={onClose}
      onBackButtonPress={onClose}
      animationInTiming={duration}
      animationOutTiming={duration}
      backdropTransitionInTiming={duration}
      backdropTransitionOutTiming={duration}
      backdropColor={colors.backdrop}
      backdropOpacity={0.4}
      deviceHeight={frame.height}
      statusBarTranslucent
      useNativeDriverForBackdrop
      style={styles.modal}
    >
      <KeyboardAvoidingView
        // On edge-to-edge Android, the hide event leaves a padding equal to the system bars' height.
        enabled={Platform.OS === 'ios' || isKeyboardVisible}
        behavior="padding"
        style={[styles.frame, { paddingTop: insets.top + space.xl }]}
      >
        {open && <Toasts />}
        <View
          style={[styles.sheet, { paddingBottom: insets.bottom }]}
          onAccessibilityEscape={onClose}
        >
          <View style={styles.grip} />
          <ScrollView
            keyboardShouldPersistTaps="handled"
            contentContainerStyle={styles.content}
          >
            {!titleHidden && (
              <View>
                <Txt kind="header" role="heading">
                  {title}
                </Txt>
                {!!subtitle && (
                  <Txt kind="second" numberOfLines={2}>
                    {subtitle}
                  </Txt>
                )}
              </View>
            )}
            {children}
          </ScrollView>
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
};

const styles = StyleSheet.create({
  modal: { margin: 0 },
  frame: { flex: 1, justifyContent: 'flex-end', pointerEvents: 'box-none' },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: radius.hero,
    borderTopRightRadius: radius.hero,
    backgroundColor: colors.card,
  },
  grip: {
    alignSelf: 'center',
    width: 40,
    height: 4,
    marginTop: space.sm,
    borderRadius: radius.pill,
    backgroundColor: colors.fieldBorder,
  },
  content: { padding: space.lg, paddingTop: space.md, gap: space.md },
});
