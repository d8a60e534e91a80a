import { useDeferredValue, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import Animated, { LinearTransition } from 'react-native-reanimated';
import type { LoadState } from '../utils/loadState';
import { space } from '../utils/theme';
import { Blank, type BlankProps } from './Blank';
import { Button } from './Button';
import { Heading } from './Heading';
import { NotLoaded } from './NotLoaded';
import { useScrollProps } from './Scroll';
import { Stack } from './Stack';

export interface ListFrameProps<Item> {
  list: {
    rows: Item[];
    load: LoadState;
    more?: (() => void) | null;
    loadingMore?: boolean;
  };
  renderRow: (row: Item) => ReactElement;
  /** A heading stands over each run of rows that share it. */
  headingOf?: (row: Item) => string;
  header?: ReactNode;
  /** Shown only when the server said that there are no rows. */
  empty: BlankProps;
}

const ROW_TRANSITION = LinearTransition.duration(180);

/** One cell of a list, with the space that follows it. */
export const Cell = ({
  children,
  testID,
}: {
  children: ReactNode;
  testID?: string;
}) => (
  <Stack gap="sm" style={styles.cell} testID={testID}>
    {children}
  </Stack>
);

export const ListFrame = <Item extends { id: string }>({
  list: { rows, load, more, loadingMore },
  renderRow,
  headingOf,
  header,
  empty,
}: ListFrameProps<Item>) => {
  const { t } = useTranslation();
  // A removal renders after the toast and navigation that accompany it, so its animation delays neither.
  const previousRows = useDeferredValue(rows);
  const visibleRows = previousRows.length > rows.length ? previousRows : rows;
  return (
    <Animated.FlatList
      {...useScrollProps(load)}
      data={visibleRows}
      itemLayoutAnimation={ROW_TRANSITION}
      initialNumToRender={8}
      windowSize={7}
      renderItem={({ item, index }) => {
        const previousRow = visibleRows[index - 1];
        const heading = headingOf?.(item);
        return (
          <Cell testID="row">
            {!!heading &&
              heading !== (previousRow && headingOf?.(previousRow)) && (
                <Heading title={heading} />
              )}
            {renderRow(item)}
          </Cell>
        );
      }}
      ListHeaderComponent={header ? <Cell>{header}</Cell> : null}
      ListEmptyComponent={
        load.savedAt === null ? (
          <NotLoaded load={load} />
        ) : more ? null : (
          <Blank {...empty} />
        )
      }
      ListFooterComponent={
        more && (
          <Button
            look="link"
            label={t('common.more')}
            busy={loadingMore}
            onPress={more}
          />
        )
      }
      onEndReached={load.freshness === 'fresh' ? more : null}
    />
  );
};

const styles = StyleSheet.create({ cell: { paddingBottom: space.sm } });
