import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';
import { AppText } from './AppText';

export interface GroupProps {
  label?: string;
  footnote?: string;
  children: ReactNode;
}

/** Content under a small grey label. */
export function Group({ label, footnote, children }: GroupProps) {
  return (
    <View style={styles.group}>
      {label ? (
        <AppText kind="groupLabel" tone="muted" heading={2} style={styles.inset}>
          {label}
        </AppText>
      ) : null}
      {children}
      {footnote ? (
        <AppText kind="small" tone="muted" style={styles.inset}>
          {footnote}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  inset: { paddingHorizontal: space.xs },
});
