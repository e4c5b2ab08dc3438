import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/lib/i18n';
import { corner } from '@/theme/tokens';

interface StepperProps {
  index: number;
  total: number;
  onStep: (index: number) => void;
}

/** Pages through pictures without a swipe. It goes round, so that neither button is ever dead. */
export function Stepper({ index, total, onStep }: StepperProps) {
  const backgroundColor = usePalette().card;
  if (total < 2) return null;
  return (
    <View style={[styles.stepper, { backgroundColor }]}>
      <GlyphButton
        look="plain"
        icon="chevron-left"
        label={t('pictures.previous')}
        onPress={() => onStep((index + total - 1) % total)}
      />
      <AppText aria-live="polite" kind="badge" maxFontSizeMultiplier={1.5} style={styles.count}>
        {t('pictures.position', { number: index + 1, total })}
      </AppText>
      <GlyphButton
        look="plain"
        icon="chevron-right"
        label={t('pictures.next')}
        onPress={() => onStep((index + 1) % total)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: {
    flexDirection: 'row',
    alignItems: 'center',
    marginRight: 'auto',
    borderRadius: corner.pill,
  },
  count: { fontVariant: ['tabular-nums'] },
});
