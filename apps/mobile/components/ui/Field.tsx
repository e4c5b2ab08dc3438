import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from './AppText';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
}

/** A control with its label above, and its hint or error beneath. `noteId` is that line's id. */
export function Field({
  label,
  hint,
  error,
  noteId,
  children,
}: FieldProps & { noteId?: string; children: ReactNode }) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(`${label}. ${error}`);
  }, [label, error]);

  return (
    <View style={styles.field}>
      <AppText kind="detailStrong">{label}</AppText>
      {children}
      {error ? (
        <AppText key="error" id={noteId} role="alert" kind="detail" tone="danger">
          {error}
        </AppText>
      ) : hint ? (
        <AppText id={noteId} kind="small" tone="muted">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
