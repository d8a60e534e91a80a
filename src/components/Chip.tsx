import { ScrollView, StyleSheet } from 'react-native';
import { colors, radius, size, space } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';

interface Props {
  label: string;
  onPress: () => void;
  icon?: IconName;
  /** Given when the chip is one of several choices. */
  chosen?: boolean;
}

export const Chip = ({ label, onPress, icon, chosen }: Props) => {
  const ink = chosen ? colors.onDark : colors.text;
  return (
    <Tap
      role={chosen === undefined ? 'button' : 'radio'}
      aria-checked={chosen}
      onPress={() => onPress()}
      style={[styles.chip, chosen && styles.chosen]}
    >
      {icon && <Icon name={icon} size={16} color={ink} />}
      <Txt kind="label" color={ink} style={styles.label}>
        {label}
      </Txt>
    </Tap>
  );
};

interface ChoiceProps<T> {
  label: string;
  options: readonly T[];
  labelOf: (option: T) => string;
  value: T;
  onChange: (option: T) => void;
}

/** One choice among a few, in a row that scrolls to the screen's edges. */
export const ChipChoice = <T extends string | null>({
  label,
  options,
  labelOf,
  value,
  onChange,
}: ChoiceProps<T>) => (
  <ScrollView
    horizontal
    role="radiogroup"
    aria-label={label}
    showsHorizontalScrollIndicator={false}
    style={styles.scroller}
    contentContainerStyle={styles.choices}
  >
    {options.map(option => (
      <Chip
        key={option}
        label={labelOf(option)}
        chosen={option === value}
        onPress={() => onChange(option)}
      />
    ))}
  </ScrollView>
);

const styles = StyleSheet.create({
  chip: {
    minHeight: size.target,
    minWidth: size.target,
    flexShrink: 1,
    paddingHorizontal: space.md,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  chosen: { backgroundColor: colors.primary, borderColor: colors.primary },
  label: { fontSize: 14, fontWeight: '500' },
  scroller: { flexGrow: 0, marginHorizontal: -space.gutter },
  choices: { gap: 8, paddingHorizontal: space.gutter },
});
