import { StyleSheet, View } from 'react-native';
import { monogramOf } from '../utils/names';
import { colors, radius, size, tones, type Tone } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  icon: IconName;
  tone?: Tone;
  /** White, for a tinted ground. */
  raised?: boolean;
  /** The round one that heads an empty screen or a sheet. */
  large?: boolean;
}

export const Badge = ({ icon, tone = 'brand', raised, large }: Props) => (
  <View
    style={[
      styles.badge,
      large && styles.large,
      { backgroundColor: raised ? colors.card : tones[tone].tint },
    ]}
  >
    <Icon name={icon} color={tones[tone].ink} size={large ? 40 : 22} />
  </View>
);

export const Monogram = ({ name }: { name: string }) => (
  <View aria-hidden style={[styles.badge, styles.monogram]}>
    <Txt kind="strong" color={tones.brand.ink} maxFontSizeMultiplier={1.2}>
      {monogramOf(name)}
    </Txt>
  </View>
);

const styles = StyleSheet.create({
  badge: {
    width: size.badge,
    height: size.badge,
    borderRadius: radius.square,
    alignItems: 'center',
    justifyContent: 'center',
  },
  large: {
    width: 80,
    height: 80,
    borderRadius: radius.pill,
    alignSelf: 'center',
  },
  monogram: {
    width: size.target,
    height: size.target,
    borderRadius: radius.pill,
    backgroundColor: tones.brand.tint,
  },
});
