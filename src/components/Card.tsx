import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import {
  cardShadow,
  colors,
  radius,
  space,
  tones,
  type Tone,
} from '../utils/theme';

interface Props {
  children: ReactNode;
  /** A screen's lead card has a coloured strip on top. */
  lead?: Tone;
  /** Holds Rows, with a line between them, in place of padded content. */
  rows?: boolean;
  style?: StyleProp<ViewStyle>;
}

export const Card = ({ children, lead, rows, style }: Props) => (
  <View
    style={[
      styles.card,
      !rows && styles.padded,
      lead && [styles.lead, { borderTopColor: tones[lead].ink }],
      style,
    ]}
  >
    {rows
      ? Children.toArray(children).map((child, index) => (
          <Fragment key={index}>
            {index > 0 && <View style={styles.rule} />}
            {child}
          </Fragment>
        ))
      : children}
  </View>
);

const styles = StyleSheet.create({
  card: {
    backgroundColor: colors.card,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.border,
    boxShadow: cardShadow,
  },
  padded: { padding: space.md, gap: space.sm },
  lead: { borderTopWidth: 4 },
  rule: {
    height: 1,
    marginHorizontal: space.md,
    backgroundColor: colors.border,
  },
});
