import { INTAKE_STEPS } from '@dogear/domain';
import { useLayoutEffect, useRef } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { t } from '@/lib/i18n';
import { stepTitle } from '@/lib/wording/intake';
import { space } from '@/theme/tokens';

export function StepHeading({ step, saved }: { step: number; saved: boolean }) {
  const heading = useRef<View>(null);
  const announced = useRef(step);
  // A keyboard or a screen reader starts each new step from its top.
  useLayoutEffect(() => {
    if (announced.current === step) return;
    announced.current = step;
    heading.current?.focus();
    AccessibilityInfo.announceForAccessibility(stepTitle(step));
  }, [step]);

  return (
    <View ref={heading} tabIndex={-1} style={styles.heading}>
      <View style={styles.line}>
        <AppText kind="groupLabel" tone="muted">
          {t('intake.position', { step, steps: INTAKE_STEPS })}
        </AppText>
        {saved && (
          <View style={styles.saved}>
            <Glyph name="check" size={16} />
            <AppText kind="small" tone="muted">
              {t('intake.saved')}
            </AppText>
          </View>
        )}
      </View>
      <AppText kind="title" heading={2}>
        {stepTitle(step)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { outlineWidth: 0, outlineStyle: 'solid' },
  line: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    minHeight: 20,
  },
  saved: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
