import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { space } from '@/theme/tokens';

interface ChangeCardProps {
  title: string;
  /** What happened to the change. */
  story: string;
  /** What was typed into it. */
  values?: string[];
  /** Its buttons. */
  children: ReactNode;
}

export function ChangeCard({ title, story, values = [], children }: ChangeCardProps) {
  return (
    <View role="group" aria-label={title} style={styles.card}>
      <AppText kind="strong">{title}</AppText>
      <AppText kind="detail">{story}</AppText>
      {values.length > 0 && (
        <AppText kind="detail" tone="muted" selectable>
          {values.join('\n')}
        </AppText>
      )}
      <ButtonRow>{children}</ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ card: { gap: space.sm, padding: space.lg } });
