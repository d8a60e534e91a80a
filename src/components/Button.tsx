import { ActivityIndicator, StyleSheet } from 'react-native';
import { colors, radius, size, space, tones } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

const LOOKS = {
  main: { ink: colors.onDark, tint: colors.primary },
  soft: tones.brand,
  danger: { ink: colors.onDark, tint: tones.bad.ink },
  softDanger: tones.bad,
  onDark: { ink: colors.hero, tint: colors.card },
  link: { ink: colors.primary, tint: undefined },
};

interface Props {
  label: string;
  onPress: () => void;
  look?: keyof typeof LOOKS;
  icon?: IconName;
  /** Shows that it is at work, and takes no more taps. */
  busy?: boolean;
  /** Shares a row with other buttons. */
  inRow?: boolean;
}

export const Button = ({
  label,
  onPress,
  look = 'main',
  icon,
  busy,
  inRow,
}: Props) => {
  const { ink, tint } = LOOKS[look];
  return (
    <Tap
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, inRow && styles.inRow, { backgroundColor: tint }]}
    >
      {busy ? (
        <ActivityIndicator color={ink} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} color={ink} />
      )}
      <Txt kind="button" color={ink} centered>
        {label}
      </Txt>
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    borderRadius: radius.pill,
    paddingHorizontal: space.md,
    paddingVertical: 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
  },
  // Side by side where the words fit, else one under the other.
  inRow: { flexGrow: 1, minWidth: '38%', maxWidth: '100%' },
});
