import type { Ref } from 'react';
import {
  RefreshControl,
  ScrollView,
  StyleSheet,
  type ScrollViewProps,
} from 'react-native';
import type { LoadState } from '../utils/loadState';
import { colors, space } from '../utils/theme';
import { useBusy } from './useBusy';

/** What every scrolling body shares: its margins, pull to refresh, and taps that act with the keyboard open. */
export const useScrollProps = (load?: LoadState) => {
  const [pulling, pull] = useBusy(async () => load?.refresh());
  return {
    keyboardShouldPersistTaps: 'handled',
    contentContainerStyle: styles.content,
    refreshControl: load && (
      <RefreshControl
        refreshing={pulling}
        onRefresh={pull}
        colors={[colors.primary]}
        tintColor={colors.primary}
      />
    ),
  } as const;
};

interface Props extends ScrollViewProps {
  load?: LoadState;
  ref?: Ref<ScrollView>;
}

export const Scroll = ({ load, ...rest }: Props) => (
  <ScrollView
    {...useScrollProps(load)}
    {...rest}
    contentContainerStyle={[styles.content, styles.spaced]}
  />
);

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: space.gutter },
  spaced: { gap: space.sm },
});
