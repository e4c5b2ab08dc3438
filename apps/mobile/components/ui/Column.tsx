import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { size, space } from '@/theme/tokens';

interface ColumnProps {
  children: ReactNode;
  wide?: boolean;
  style?: StyleProp<ViewStyle>;
}

/** A page's content: centred, padded at the sides, and no wider than reads well. */
export function Column({ children, wide, style }: ColumnProps) {
  return <View style={[styles.column, wide && styles.wide, style]}>{children}</View>;
}

const styles = StyleSheet.create({
  column: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: size.form,
    gap: space.xl,
    paddingHorizontal: space.lg,
  },
  wide: { maxWidth: size.page },
});
