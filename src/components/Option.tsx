import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, size, tones, type Tone } from '../utils/theme';
import { Tap } from './Tap';

interface Props {
  label: string;
  chosen: boolean;
  /** Its colours when chosen. With none it fills with the primary colour, and stretches. */
  tone?: Tone;
  onPress: () => void;
  children: ReactNode;
}

/** One square of a row of choices: a mark or a rating. */
export const Option = ({ label, chosen, tone, onPress, children }: Props) => (
  <Tap
    role="radio"
    aria-label={label}
    aria-checked={chosen}
    onPress={onPress}
    style={[
      styles.option,
      !tone && styles.stretched,
      chosen &&
        (tone
          ? { backgroundColor: tones[tone].tint, borderColor: tones[tone].ink }
          : styles.filled),
    ]}
  >
    {children}
  </Tap>
);

const styles = StyleSheet.create({
  option: {
    minWidth: size.target + 2,
    minHeight: size.target + 4,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.square,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.page,
  },
  stretched: { flex: 1 },
  filled: { backgroundColor: colors.primary, borderColor: colors.primary },
});
