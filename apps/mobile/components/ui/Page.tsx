import type { ReactNode, Ref } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { space } from '@/theme/tokens';
import { Column } from './Column';
import { LargeTitle, PageBar } from './PageBar';
import { PageFrame } from './PageFrame';

export interface PageProps {
  title?: string;
  /** `bar` has Back; `large` scrolls with the page, as on a tab. */
  header?: 'bar' | 'large' | 'none';
  actions?: ReactNode;
  closeLabel?: string;
  /** Stays at the foot, above the keyboard. */
  footer?: ReactNode;
  wide?: boolean;
  hideSyncLine?: boolean;
  /** The content may hold no control, so a keyboard needs to stop on the page itself to scroll it. */
  mostlyText?: boolean;
  scrollRef?: Ref<ScrollView>;
  children: ReactNode;
}

export function Page({
  title,
  header = 'bar',
  actions,
  closeLabel,
  footer,
  wide,
  hideSyncLine = Boolean(footer),
  mostlyText,
  scrollRef,
  children,
}: PageProps) {
  const borderColor = usePalette().hairline;
  return (
    <PageFrame hideSyncLine={hideSyncLine}>
      {header === 'bar' && <PageBar title={title} actions={actions} closeLabel={closeLabel} />}
      <ScrollView
        ref={scrollRef}
        tabIndex={mostlyText ? 0 : undefined}
        keyboardShouldPersistTaps="handled"
      >
        <Column wide={wide} style={styles.content}>
          {header === 'large' && <LargeTitle title={title} actions={actions} />}
          {children}
        </Column>
      </ScrollView>
      {footer && (
        <View style={[styles.footer, { borderColor }]}>
          <Column style={styles.footerContent}>{footer}</Column>
        </View>
      )}
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { paddingTop: space.sm, paddingBottom: space.xxl },
  footer: { borderTopWidth: StyleSheet.hairlineWidth, paddingVertical: space.md },
  footerContent: { gap: space.sm },
});
