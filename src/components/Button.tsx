import { ActivityIndicator, PixelRatio, StyleSheet } from 'react-native';
import { colors, radius, size, space, tones } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Line } from './Stack';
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
      aria-label={label}
      aria-busy={busy}
      onPress={() => busy || onPress()}
      style={[styles.button, inRow && styles.inRow, { backgroundColor: tint }]}
    >
      <Line gap="xs" style={[styles.content, busy && styles.hidden]}>
        {icon && <Icon name={icon} size={20} color={ink} />}
        <Txt kind="button" color={ink} centered>
          {label}
        </Txt>
      </Line>
      {busy && (
        <ActivityIndicator
          color={ink}
          aria-hidden
          style={StyleSheet.absoluteFill}
        />
      )}
    </Tap>
  );
};

const styles = StyleSheet.create({
  button: {
    minHeight: size.button,
    borderRadius: radius.pill,
    paddingHorizontal: space.sm,
    paddingVertical: 4,
    justifyContent: 'center',
  },
  content: { justifyContent: 'center' },
  hidden: { opacity: 0 },
  // Equal widths. With large text, the minimum width stacks the buttons.
  inRow: { flex: 1, minWidth: 120 * Math.min(PixelRatio.getFontScale(), 1.9) },
});
