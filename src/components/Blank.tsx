import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { colors, space, type Tone } from '../utils/theme';
import { Badge } from './Badge';
import type { IconName } from './Icon';
import { Stack } from './Stack';
import { Txt } from './Txt';

export interface BlankProps {
  icon: IconName;
  tone?: Tone;
  title: string;
  hint: string;
  children?: ReactNode;
}

/** What stands in a screen that has nothing to show: why, and what to do next. */
export const Blank = ({ icon, tone, title, hint, children }: BlankProps) => (
  <Stack gap="md" style={styles.blank}>
    <Badge large icon={icon} tone={tone} />
    <Stack gap="xs">
      <Txt kind="title" centered>
        {title}
      </Txt>
      <Txt color={colors.second} centered>
        {hint}
      </Txt>
    </Stack>
    {children}
  </Stack>
);

const styles = StyleSheet.create({
  blank: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: space.lg,
    paddingVertical: space.xl,
  },
});
