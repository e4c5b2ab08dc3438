import { Children, isValidElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { Group, type GroupProps } from './Group';
import { Panel } from './Panel';

const rowsIn = (children: ReactNode) => Children.toArray(children).filter(isValidElement);

/** Rows with hairlines between them. */
export function Rows({ children }: { children: ReactNode }) {
  const hairline = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: usePalette().hairline };
  return rowsIn(children).map((row, position) => (
    <View key={row.key} style={position > 0 && hairline}>
      {row}
    </View>
  ));
}

/** A card of rows. With no rows it shows nothing, label included. */
export function RowGroup({ children, ...group }: GroupProps) {
  if (rowsIn(children).length === 0) return null;
  return (
    <Group {...group}>
      <Panel flush>
        <Rows>{children}</Rows>
      </Panel>
    </Group>
  );
}
