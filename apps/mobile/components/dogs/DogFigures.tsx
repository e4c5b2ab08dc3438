import { ageOn, daysInCare, type DogFile } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { spellWeight } from '@/lib/wording/dogs';
import { space } from '@/theme/tokens';

export function DogFigures({ file }: { file: DogFile }) {
  const today = useToday();
  const { dog } = file;
  const age = ageOn(dog, today);
  const figures = [
    [
      t(age?.estimated ? 'dogs.detail.estimatedAge' : 'dogs.field.ageText'),
      age ? t(`dogs.age.${age.unit}`, { count: age.count }) : dog.ageText,
    ],
    [t('dogs.field.weightLb'), spellWeight(dog.weightLb)],
    [t('dogs.detail.daysInCare'), String(daysInCare(file, today))],
  ];
  return (
    <Panel contentStyle={styles.figures}>
      {figures.map(([label, value]) => (
        <View key={label} accessible style={styles.figure}>
          <AppText kind="strong" tone={value ? 'text' : 'muted'} centered>
            {value ?? t('dogs.answer.unknown')}
          </AppText>
          <AppText kind="small" tone="muted" centered>
            {label}
          </AppText>
        </View>
      ))}
    </Panel>
  );
}

const styles = StyleSheet.create({
  figures: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  figure: { flexGrow: 1, minWidth: '28%', maxWidth: '100%', gap: 2 },
});
