import {
  isTreatmentRecord,
  owesAnswer,
  stepsOfPlan,
  treatmentPlans,
  withPlan,
  withStep,
} from '@dogear/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Chips } from '@/components/ui/Chips';
import { Dropdown } from '@/components/ui/Dropdown';
import { Field } from '@/components/ui/Field';
import type { EditorProps } from '@/hooks/use-record-editor';
import { t } from '@/lib/i18n';
import { SettledStep } from './SettledStep';

export function PlanFields({ editor: { control, job, setting, change } }: EditorProps) {
  const [type, plan, step, followsRecordId] = useWatch({
    control,
    name: ['type', 'plan', 'step', 'followsRecordId'],
  });
  const [choosing, setChoosing] = useState(job.purpose === 'startPlan');
  if (owesAnswer({ type, followsRecordId }, setting)) return null;
  if (!isTreatmentRecord({ type })) return plan && step && <SettledStep plan={plan} step={step} />;
  if (plan && step && !choosing) {
    return <SettledStep plan={plan} step={step} onChange={() => setChoosing(true)} />;
  }

  // A treatment on no plan is one whose dates the vet sets.
  const shownPlan = plan ?? 'vetDates';
  const steps = stepsOfPlan(plan);
  return (
    <>
      <Field label={t('medical.field.plan')} hint={t(`medical.planHint.${shownPlan}`)}>
        <Chips
          label={t('medical.field.plan')}
          value={shownPlan}
          choices={treatmentPlans.map((value) => ({ value, label: t(`medical.plan.${value}`) }))}
          onChange={(picked) => {
            setChoosing(true);
            change((form) => withPlan(form, picked, setting.records));
          }}
        />
      </Field>
      {step && steps.includes(step) && (
        <Field
          label={t('medical.field.step')}
          hint={job.purpose === 'startPlan' ? t('medical.hint.step') : undefined}
        >
          <Dropdown
            label={t('medical.field.step')}
            value={step}
            choices={steps.map((value) => ({ value, label: t(`medical.step.${value}`) }))}
            onChange={(picked) => change((form) => withStep(form, picked))}
          />
        </Field>
      )}
    </>
  );
}
