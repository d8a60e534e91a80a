import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space } from '../utils/theme';
import { Line, Stack } from './Stack';

/** A screen's main actions, under the thumb. `note` stands over them. */
export const Dock = ({
  note,
  children,
}: {
  note?: ReactNode;
  children: ReactNode;
}) => (
  <Stack gap="sm" style={styles.dock}>
    {note}
    <Line wrap>{children}</Line>
  </Stack>
);

const styles = StyleSheet.create({
  dock: {
    paddingHorizontal: space.gutter,
    paddingVertical: 12,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.card,
  },
});
