import { StyleSheet, View, type ViewProps } from 'react-native';
import { space } from '../utils/theme';

interface Props extends ViewProps {
  gap?: keyof typeof space;
  /** Takes the room that its neighbours leave. */
  grow?: boolean;
}

/** Children one under another. */
export const Stack = ({ gap, grow, style, ...rest }: Props) => (
  <View
    {...rest}
    style={[gap && { gap: space[gap] }, grow && styles.grow, style]}
  />
);

/** Children side by side. */
export const Line = ({
  gap = 'sm',
  wrap,
  spread,
  style,
  ...rest
}: Props & { wrap?: boolean; spread?: boolean }) => (
  <Stack
    {...rest}
    gap={gap}
    style={[styles.line, wrap && styles.wrap, spread && styles.spread, style]}
  />
);

const styles = StyleSheet.create({
  grow: { flex: 1 },
  line: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
