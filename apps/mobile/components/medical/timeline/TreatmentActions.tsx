import { awaitsResult, type ComingStep, type Dog, type MedicalRecord } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import type { Routes } from '@/lib/routes/routes';
import { taskName } from '@/lib/wording/medical';
import { space } from '@/theme/tokens';
import { DueActions } from '../due/DueActions';
import { StartTreatmentButton } from '../due/StartTreatmentButton';

interface TreatmentActionsProps {
  dog: Dog;
  done: MedicalRecord[];
  coming: ComingStep[];
  needsPlan: boolean;
}

export function TreatmentActions({ dog, done, coming, needsPlan }: TreatmentActionsProps) {
  const stack = useStack();
  const { id: dogId, name: dogName } = dog;
  const open = (params: Omit<Routes['RecordEditor'], 'dogId'>) => () =>
    stack.navigate('RecordEditor', { dogId, ...params });
  const waiting = done.find(awaitsResult);
  const monthly = coming.find(({ endsWithTest }) => endsWithTest);
  return (
    <View style={styles.actions}>
      {coming.map((step) => (
        <View key={step.recordId} style={styles.actions}>
          <AppText kind="detailStrong">
            {t('medical.timeline.nextUp', { step: taskName(step.task) })}
          </AppText>
          <DueActions
            look="quiet"
            due={{ ...step, dogId, dogName, what: taskName(step.task) }}
            onDone={open({ follows: step.recordId })}
          />
        </View>
      ))}
      {waiting && (
        <ActionButton
          compact
          label={t('medical.action.enterResult')}
          onPress={open({ recordId: waiting.id })}
        />
      )}
      {needsPlan && <StartTreatmentButton dogId={dogId} dogName={dogName} />}
      {(monthly || needsPlan) && !waiting && (
        <ActionButton
          compact
          look="plain"
          icon="test-tube"
          label={t('medical.action.recordTest')}
          onPress={open({ follows: monthly?.recordId, type: 'hwTest' })}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({ actions: { gap: space.sm } });
