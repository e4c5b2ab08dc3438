import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { space } from '@/theme/tokens';

interface CardButtonsProps {
  /** They belong to the row above, with no hairline between. */
  underRow?: boolean;
  children: ReactNode;
}

/** Buttons among the rows of a person's card. */
export function CardButtons({ underRow, children }: CardButtonsProps) {
  return (
    <View style={[styles.buttons, underRow && styles.underRow]}>
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  buttons: { paddingHorizontal: space.lg, paddingVertical: space.xs },
  underRow: { paddingTop: 0, paddingBottom: space.md },
});
