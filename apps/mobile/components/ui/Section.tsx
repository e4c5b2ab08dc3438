import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme/tokens';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';

interface SectionProps {
  title: string;
  action?: ActionButtonProps;
  children: ReactNode;
}

/** A main part of a page, under a bold title with its action. */
export function Section({ title, action, children }: SectionProps) {
  return (
    <View role="region" aria-label={title}>
      <View style={styles.head}>
        <AppText kind="title" heading={2}>
          {title}
        </AppText>
        {action && <ActionButton look="plain" compact {...action} />}
      </View>
      <View style={styles.body}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  head: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: size.target,
    paddingLeft: space.xs,
    marginBottom: space.xs,
  },
  body: { gap: space.lg },
});
