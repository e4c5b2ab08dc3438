import type { TreatmentPlan, TreatmentStep } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';

interface SettledStepProps {
  plan: TreatmentPlan;
  step: TreatmentStep;
  onChange?: () => void;
}

export const SettledStep = ({ plan, step, onChange }: SettledStepProps) => (
  <View style={styles.row}>
    <View style={styles.text}>
      <AppText kind="title" heading={2}>
        {t(`medical.step.${step}`)}
      </AppText>
      <AppText kind="detail" tone="muted">
        {t(`medical.plan.${plan}`)}
      </AppText>
    </View>
    {onChange && (
      <ActionButton
        compact
        label={t('medical.editor.change')}
        spokenLabel={t('medical.editor.changePlan')}
        onPress={onChange}
      />
    )}
  </View>
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  text: { flexGrow: 1, flexBasis: 150 },
});
