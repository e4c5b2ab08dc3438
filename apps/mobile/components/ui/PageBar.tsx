import { useContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import { size, space } from '@/theme/tokens';
import { AppText } from './AppText';
import { GlyphButton } from './GlyphButton';
import { DetailPane } from './SplitPanes';

interface PageBarProps {
  title?: string;
  actions?: ReactNode;
  /** Makes Back a cross with this label, for a page that has a Back of its own. */
  closeLabel?: string;
}

/** The top of a page that was opened from another. Unlike a native header, its title wraps. */
export function PageBar({ title, actions, closeLabel }: PageBarProps) {
  const stack = useStack();
  const { besideList, onBack = stack.goBack } = useContext(DetailPane);
  return (
    <View style={styles.bar}>
      <View style={styles.side}>
        {!besideList && (
          <GlyphButton
            icon={closeLabel ? 'close' : 'chevron-left'}
            label={closeLabel ?? t('common.back')}
            onPress={() => onBack()}
          />
        )}
      </View>
      {title ? (
        <AppText kind="strong" heading={1} centered>
          {title}
        </AppText>
      ) : null}
      <View style={styles.side}>{actions}</View>
    </View>
  );
}

/** The top of a tab. Where its buttons would leave no room for a long word, it goes beneath them. */
export function LargeTitle({ title, actions }: Omit<PageBarProps, 'closeLabel'>) {
  return (
    <View style={styles.large}>
      <AppText kind="largeTitle" heading={1} maxFontSizeMultiplier={1.3} style={styles.roomy}>
        {title}
      </AppText>
      {actions && <View style={[styles.side, styles.atEnd]}>{actions}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.sm,
    paddingHorizontal: space.lg,
    paddingVertical: space.sm,
    pointerEvents: 'box-none',
  },
  large: {
    flexDirection: 'row',
    flexWrap: 'wrap-reverse',
    alignItems: 'center',
    columnGap: space.md,
    // Yoga mirrors padding along with the lines.
    marginTop: space.md,
    paddingLeft: space.xs,
  },
  // Yoga ignores the basis of a lone child that both grows and shrinks.
  roomy: { flexGrow: 1, flexShrink: 0, flexBasis: 210 },
  atEnd: { marginLeft: 'auto' },
  side: { flexDirection: 'row', gap: space.sm, minWidth: size.target, minHeight: size.target },
});
