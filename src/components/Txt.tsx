import { StyleSheet, Text, type TextProps } from 'react-native';
import { colors, type } from '../utils/theme';

interface Props extends TextProps {
  kind?: keyof typeof type;
  color?: string;
  centered?: boolean;
}

export const Txt = ({
  kind = 'body',
  color,
  centered,
  style,
  ...rest
}: Props) => (
  <Text
    maxFontSizeMultiplier={kind === 'count' ? 1.3 : 2}
    {...rest}
    style={[
      styles.base,
      styles[kind],
      !!color && { color },
      centered && styles.centered,
      style,
    ]}
  />
);

const styles = StyleSheet.create({
  ...type,
  base: { color: colors.text, flexShrink: 1 },
  centered: { textAlign: 'center' },
});
