import { useRef } from 'react';
import type { FlatList } from 'react-native';

/** Brings a row of a long list into view, even one that has not been drawn yet. */
export const useScrollToRow = <Item>() => {
  const ref = useRef<FlatList<Item>>(null);
  const scrollTo = (index: number) =>
    ref.current?.scrollToIndex({ index, viewPosition: 0.3 });
  const onScrollToIndexFailed = (miss: {
    index: number;
    averageItemLength: number;
  }) => {
    ref.current?.scrollToOffset({
      offset: miss.index * miss.averageItemLength,
      animated: false,
    });
    setTimeout(() => scrollTo(miss.index), 50);
  };
  return [{ ref, onScrollToIndexFailed }, scrollTo] as const;
};
