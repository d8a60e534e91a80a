import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, tones, type Tone } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Txt } from './Txt';

interface Props {
  label: string;
  tone?: Tone | 'solid';
  icon?: IconName;
}

export const Pill = memo(({ label, tone = 'plain', icon }: Props) => {
  const { ink, tint } =
    tone === 'solid'
      ? { ink: colors.onDark, tint: colors.primary }
      : tones[tone];
  return (
    <View style={[styles.pill, { backgroundColor: tint }]}>
      {icon && <Icon name={icon} size={14} color={ink} />}
      <Txt kind="pill" color={ink}>
        {label}
      </Txt>
    </View>
  );
});

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: space.sm,
    paddingVertical: 4,
    borderRadius: radius.card,
  },
});
