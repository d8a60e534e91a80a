import { StyleSheet, View } from 'react-native';
import { radius, size, space, tones, type Tone } from '../utils/theme';
import { Icon, type IconName } from './Icon';
import { Tap } from './Tap';
import { Txt } from './Txt';
import { useAnnounce } from './useAnnounce';

interface Props {
  text: string;
  icon: IconName;
  tone: Tone;
  onPress?: () => void;
  /** For the answer to something that the user just did. */
  spoken?: boolean;
}

export const Notice = ({ text, icon, tone, onPress, spoken }: Props) => {
  useAnnounce(spoken && text);
  const { ink, tint } = tones[tone];
  const style = [styles.notice, { backgroundColor: tint }];
  const content = (
    <>
      <Icon name={icon} size={20} color={ink} />
      <Txt kind="label" color={ink} style={styles.text}>
        {text}
      </Txt>
    </>
  );
  return onPress ? (
    <Tap onPress={() => onPress()} style={style}>
      {content}
      <Icon name="chevron-right" size={20} color={ink} />
    </Tap>
  ) : (
    <View style={style}>{content}</View>
  );
};

const styles = StyleSheet.create({
  notice: {
    minHeight: size.target,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    borderRadius: radius.card,
  },
  text: { flex: 1, fontWeight: '500' },
});
