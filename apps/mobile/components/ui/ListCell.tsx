import type { FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, type RefObject } from 'react';
import { View, type ViewProps } from 'react-native';

type MeasuredList = Pick<FlashListRef<unknown>, 'getLayout'>;

export const ListOfCells = createContext<RefObject<MeasuredList | null>>({ current: null });

/** A row's size can arrive after its list has shrunk, and FlashList throws if it is told then. */
export function ListCell({ index, onLayout, ...cell }: ViewProps & { index: number }) {
  const list = useContext(ListOfCells);
  return (
    <View {...cell} onLayout={(event) => list.current?.getLayout(index) && onLayout?.(event)} />
  );
}
