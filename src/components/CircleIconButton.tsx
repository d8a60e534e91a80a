import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { colors, radius, size, tones } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

const LOOKS = {
  plain: {
    ink: colors.text,
    backgroundColor: colors.card,
    borderColor: colors.border,
  },
  soft: {
    ink: tones.brand.ink,
    backgroundColor: tones.brand.tint,
    borderColor: tones.brand.tint,
  },
  bare: {
    ink: colors.second,
    backgroundColor: undefined,
    borderColor: 'transparent',
  },
  main: {
    ink: colors.onDark,
    backgroundColor: colors.primary,
    borderColor: colors.primary,
  },
};

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  badge?: string;
  busy?: boolean;
}

export const CircleIconButton = ({
  icon,
  label,
  onPress,
  look = 'plain',
  badge,
  busy,
}: Props) => {
  const { ink, ...ground } = LOOKS[look];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, ground]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        <Icon name={icon} color={ink} />
      )}
      {!!badge && (
        <View style={styles.badge}>
          <Txt kind="pill" color={colors.onDark} maxFontSizeMultiplier={1.2}>
            {badge}
          </Txt>
        </View>
      )}
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    borderWidth: 1,
    alignItems: 'center',
    justifyContent: 'center',
  },
  badge: {
    position: 'absolute',
    top: -3,
    right: -4,
    minWidth: 18,
    paddingHorizontal: 5,
    paddingVertical: 1,
    alignItems: 'center',
    borderRadius: radius.pill,
    backgroundColor: tones.bad.ink,
  },
});
