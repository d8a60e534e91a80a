import { StyleSheet, View } from 'react-native';
import { Txt } from '../../components/Txt';
import { colors, radius, space } from '../../utils/theme';

interface Props {
  text: string;
  /** Who wrote it and when. */
  caption: string;
  fromStaff: boolean;
}

export const Bubble = ({ text, caption, fromStaff }: Props) => (
  <View
    testID="message"
    style={[styles.bubble, fromStaff ? styles.staff : styles.student]}
  >
    <Txt selectable color={fromStaff ? colors.onDark : colors.text}>
      {text}
    </Txt>
    <Txt
      kind="pill"
      color={fromStaff ? colors.secondOnDark : colors.second}
      style={styles.caption}
    >
      {caption}
    </Txt>
  </View>
);

const styles = StyleSheet.create({
  bubble: {
    maxWidth: '82%',
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    gap: 4,
    borderRadius: radius.tile,
  },
  student: {
    alignSelf: 'flex-start',
    borderBottomLeftRadius: 4,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  staff: {
    alignSelf: 'flex-end',
    borderBottomRightRadius: 4,
    backgroundColor: colors.primary,
  },
  caption: { alignSelf: 'flex-end', fontWeight: '400' },
});
