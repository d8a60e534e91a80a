import { useMemo, useRef } from 'react';
import type { FlatList } from 'react-native';

const RETRY_DELAY_MS = 50;

/** Returns stable FlatList props and a function that scrolls to a row, even an unmounted one. */
export const useScrollToRow = <Item>() => {
  const ref = useRef<FlatList<Item>>(null);
  return useMemo(() => {
    const scrollToRow = (index: number) =>
      ref.current?.scrollToIndex({ index, viewPosition: 0.3 });
    const onScrollToIndexFailed = ({
      index,
      averageItemLength,
    }: {
      index: number;
      averageItemLength: number;
    }) => {
      ref.current?.scrollToOffset({
        offset: index * averageItemLength,
        animated: false,
      });
      setTimeout(() => scrollToRow(index), RETRY_DELAY_MS);
    };
    return [{ ref, onScrollToIndexFailed }, scrollToRow] as const;
  }, []);
};
