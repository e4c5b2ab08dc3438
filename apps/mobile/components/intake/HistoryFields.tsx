import {
  coreVaccines,
  historyTap,
  parasiteProducts,
  recordKinds,
  type HistorySlot,
} from '@dogear/domain';
import { Fragment } from 'react';
import { StyleSheet, View } from 'react-native';
import { useShallow } from 'zustand/shallow';
import { ToggleChip } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { Panel } from '@/components/ui/Panel';
import { useAnswer, useAnswerSheet, useSheet } from '@/hooks/use-answer';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';
import { AnswerChips, AnswerText } from './AnswerFields';
import { yesNoChoices } from './choices';
import { HeartwormFields } from './HeartwormFields';
import { HistoryDate } from './HistoryDate';
import { SuggestedAnswer } from './SuggestedAnswer';

interface Dose {
  slot: HistorySlot;
  what: string;
  products?: readonly string[];
}

const vaccines = coreVaccines.map((slot) => ({ slot, what: slot }));
const parasiteDoses = parasiteProducts.map((slot) => ({
  slot,
  what: t(`medical.type.${slot}`),
  products: recordKinds[slot].commonNames,
}));

/** One tap for each thing that the dog was given, and then its date. */
function GivenPanel({ label, doses }: { label: string; doses: Dose[] }) {
  const sheet = useAnswerSheet();
  const given = useSheet(
    useShallow(({ answers }) => doses.filter(({ slot }) => answers[slot] === 'yes')),
  );
  const toggle = (dose: Dose) =>
    sheet.pick(historyTap(sheet.answers(), dose.slot, given.includes(dose) ? '' : 'yes'));
  return (
    <Panel>
      <Field label={label}>
        <View role="group" aria-label={label} style={styles.chips}>
          {doses.map((dose) => (
            <ToggleChip
              key={dose.slot}
              label={dose.what}
              checked={given.includes(dose)}
              onPress={() => toggle(dose)}
            />
          ))}
        </View>
      </Field>
      {given.map(({ slot, what, products }) => (
        <Fragment key={slot}>
          {products && (
            <SuggestedAnswer
              name={`${slot}Name`}
              label={t('intake.medical.product', { what })}
              hint={t('intake.medical.productHint', { example: products[0] })}
              values={products}
            />
          )}
          <HistoryDate expires slot={slot} what={what} />
        </Fragment>
      ))}
    </Panel>
  );
}

function SpayNeuterPanel() {
  const done = useAnswer('spayNeuter') === 'yes';
  return (
    <Panel>
      <AnswerChips
        name="spayNeuter"
        label={t('intake.medical.spayNeuter')}
        choices={yesNoChoices}
        changes={(choice, answers) => historyTap(answers, 'spayNeuter', choice)}
      />
      {done && <HistoryDate slot="spayNeuter" what={t('medical.type.spayNeuter')} />}
    </Panel>
  );
}

export function HistoryFields() {
  return (
    <View style={styles.panels}>
      <GivenPanel label={t('intake.medical.vaccines')} doses={vaccines} />
      <HeartwormFields />
      <SpayNeuterPanel />
      <GivenPanel label={t('intake.medical.products')} doses={parasiteDoses} />
      <Panel>
        <AnswerText name="medicalNotes" label={t('intake.medical.notes')} keyboard="notes" />
      </Panel>
    </View>
  );
}

const styles = StyleSheet.create({
  panels: { gap: space.md },
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
});
