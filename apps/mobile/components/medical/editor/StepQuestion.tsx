import {
  answerableSteps,
  heartwormTypes,
  taskAfter,
  withAnswer,
  type OpenRecord,
} from '@dogear/domain';
import { useState } from 'react';
import { useController, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Field } from '@/components/ui/Field';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import type { EditorProps } from '@/hooks/use-record-editor';
import { t } from '@/lib/i18n';
import { spellDue, taskName } from '@/lib/wording/medical';
import { space } from '@/theme/tokens';

/** Asks which open step a heartworm record answers, since nothing closes one by guesswork. */
export function StepQuestion({ editor: { control, job, setting, change } }: EditorProps) {
  const type = useWatch({ control, name: 'type' });
  const { field, fieldState } = useController({ control, name: 'followsRecordId' });
  const [openedLinked] = useState(Boolean(job.start.followsRecordId));
  const steps = answerableSteps(setting.records, job.saved);
  if (openedLinked || steps.length === 0 || !heartwormTypes.includes(type)) return null;

  function choice(step: OpenRecord | null) {
    const checked = field.value === (step?.id ?? null);
    return (
      <ListRow
        key={step?.id}
        role="radio"
        aria-checked={checked}
        title={step ? taskName(taskAfter(step)) : t('medical.editor.answersNone')}
        detail={step && spellDue(step.nextDue, setting.today)}
        leading={
          <Glyph
            name={checked ? 'radiobox-marked' : 'radiobox-blank'}
            tone={checked ? 'action' : 'muted'}
          />
        }
        trailing={null}
        style={styles.choice}
        onPress={() => change((form) => withAnswer(form, step))}
      />
    );
  }

  const label = t('medical.field.answers');
  return (
    <Field label={label} error={fieldState.error?.message}>
      <View role="radiogroup" aria-label={label}>
        {steps.map(choice)}
        {choice(null)}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({ choice: { paddingHorizontal: 0, paddingVertical: space.xs } });
