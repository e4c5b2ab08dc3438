import { littermateKey } from '@dogear/domain';
import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chips } from '@/components/ui/Chips';
import { useAnswer, useAnswerSheet, useSheet } from '@/hooks/use-answer';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';
import { AnswerText } from './AnswerFields';
import { sexChoices } from './choices';
import { MicrochipAnswer } from './MicrochipAnswer';
import { LooksAnswer } from './SuggestedAnswer';
import { WeightAnswer } from './WeightAnswer';

const EXTRAS = ['weightLb', 'color', 'microchip'] as const;
const knownSexes = sexChoices.filter(({ value }) => value !== 'unknown');

export const LittermateRow = memo(function LittermateRow({ row }: { row: number }) {
  const sheet = useAnswerSheet();
  const number = row + 1;
  const sexKey = littermateKey(row, 'sex');
  const sex = useAnswer(sexKey);
  const hasExtras = useSheet(({ answers }) =>
    EXTRAS.some((field) => littermateKey(row, field) in answers),
  );
  const [opened, setOpened] = useState(false);
  const expanded = opened || hasExtras;

  function expand() {
    setOpened(true);
    sheet.focus(littermateKey(row, 'weightLb'));
  }

  return (
    <View role="group" aria-label={t('intake.litter.about', { number })} style={styles.row}>
      <AnswerText
        name={littermateKey(row, 'name')}
        label={t('intake.litter.row', { number })}
        placeholder={t('dogs.field.name')}
        keyboard="name"
        next={littermateKey(row + 1, 'name')}
      />
      <View style={styles.line}>
        <Chips
          label={t('dogs.field.sex')}
          choices={knownSexes}
          value={sex}
          onChange={(choice) => sheet.pick({ [sexKey]: choice === sex ? '' : choice })}
        />
        {!expanded && (
          <ActionButton
            compact
            look="plain"
            icon="plus"
            label={t('intake.litter.more')}
            spokenLabel={t('intake.litter.moreFor', { number })}
            onPress={expand}
          />
        )}
      </View>
      {expanded && (
        <View style={styles.extras}>
          <WeightAnswer name={littermateKey(row, 'weightLb')} />
          <LooksAnswer field="color" name={littermateKey(row, 'color')} />
          <MicrochipAnswer name={littermateKey(row, 'microchip')} />
        </View>
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { gap: space.xs, padding: space.lg, paddingBottom: space.sm },
  line: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'space-between' },
  extras: { gap: space.lg, paddingVertical: space.sm },
});
