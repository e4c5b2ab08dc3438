import { intakeSteps, stepAsking, type IntakeStep } from '@dogear/domain';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { Touchable } from '@/components/ui/Touchable';
import { useSheet } from '@/hooks/use-answer';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/lib/i18n';
import { stepTitle } from '@/lib/wording/intake';
import { shownError } from '@/stores/answer-sheet';
import { corner, size, space } from '@/theme/tokens';

interface StepBarProps {
  step: number;
  onJump: (step: number) => void;
}

function Segment({ name, step: current, onJump }: StepBarProps & { name: IntakeStep }) {
  const palette = usePalette();
  const step = intakeSteps.indexOf(name) + 1;
  const faulty = useSheet((sheet) =>
    Object.keys(sheet.errors).some((key) => stepAsking(key) === step && shownError(sheet, key)),
  );
  const here = step === current;
  const backgroundColor = palette[faulty ? 'danger' : step <= current ? 'action' : 'hairline'];
  const wording = faulty ? 'intake.stepButtonFaulty' : 'intake.stepButton';
  return (
    <Touchable
      aria-label={t(wording, { step, title: stepTitle(step) })}
      aria-current={here ? 'step' : undefined}
      onPress={() => onJump(step)}
      style={styles.segment}
    >
      <View style={styles.track}>
        <View style={[styles.line, { backgroundColor }]} />
        {faulty && <Glyph name="alert-circle" tone="danger" size={14} />}
      </View>
      <AppText
        kind="badge"
        tone={faulty ? 'danger' : here ? 'action' : 'muted'}
        maxFontSizeMultiplier={1}
      >
        {t(`intake.step.${name}.short`)}
      </AppText>
    </Touchable>
  );
}

/** The progress bar, each part of which leads to its step, above the step's heading. */
export function StepBar({ children, ...bar }: StepBarProps & { children: ReactNode }) {
  return (
    <View style={styles.head}>
      <View role="navigation" aria-label={t('intake.progress')} style={styles.bar}>
        {intakeSteps.map((name) => (
          <Segment key={name} name={name} {...bar} />
        ))}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  head: { gap: space.md, marginVertical: -space.sm, paddingHorizontal: space.xs },
  bar: { flexDirection: 'row', gap: space.xs },
  segment: { flex: 1, alignItems: 'center', justifyContent: 'center', minHeight: size.target },
  track: { alignSelf: 'stretch', flexDirection: 'row', alignItems: 'center', gap: 2, height: 16 },
  line: { flex: 1, height: 5, borderRadius: corner.pill },
});
