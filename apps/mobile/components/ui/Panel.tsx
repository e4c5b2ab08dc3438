import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';
import { Card } from 'react-native-paper';
import { usePaint } from '@/hooks/use-palette';
import { cardShadow, corner, space } from '@/theme/tokens';

interface PanelProps {
  children: ReactNode;
  /** No padding or gaps, for rows that reach the edges. */
  flush?: boolean;
  contentStyle?: StyleProp<ViewStyle>;
}

/** The ground of a card, for one that is itself a button. */
export function useCardStyle() {
  return [styles.card, usePaint().ground.card];
}

export function Panel({ children, flush, contentStyle }: PanelProps) {
  return (
    // iOS would read an accessible card as one item, and skip the controls inside it.
    <Card mode="contained" accessible={false} style={useCardStyle()}>
      <View style={[!flush && styles.padded, contentStyle]}>{children}</View>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { borderRadius: corner.card, boxShadow: cardShadow },
  padded: { padding: space.lg, gap: space.lg },
});
