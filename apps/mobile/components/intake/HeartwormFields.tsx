import {
  chosenFrom,
  heartwormAnswers,
  historyTap,
  scheduledPlans,
  stepAfter,
  stepsOfPlan,
} from '@dogear/domain';
import { Callout } from '@/components/ui/Callout';
import { Panel } from '@/components/ui/Panel';
import { useAnswer, useSheet } from '@/hooks/use-answer';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { AnswerChips, AnswerText } from './AnswerFields';
import { HistoryDate } from './HistoryDate';

const notSure = { value: '', label: t('intake.medical.notSure') };
const statuses = heartwormAnswers.map((value) => ({
  value,
  label: t(`intake.medical.status.${value}`),
}));
const plans = scheduledPlans.map((value) => ({ value, label: t(`medical.plan.${value}`) }));

const WillAlert = () => <Callout tone="danger" icon="alert" text={t('intake.medical.willAlert')} />;

function TreatmentSoFar() {
  const plan = chosenFrom(scheduledPlans, useAnswer('plan'));
  const steps = stepsOfPlan(plan);
  const next = stepAfter({ plan, step: chosenFrom(steps, useAnswer('treatment')) });
  const nextDue = useSheet(({ history }) => history?.treatment?.nextDue);
  const stepChoices = steps.map((value) => ({ value, label: t(`medical.step.${value}`) }));
  const outlook =
    next && nextDue
      ? t('intake.medical.nextStep', {
          step: t(`medical.task.${next.step}`),
          day: spellDay(nextDue),
        })
      : undefined;
  return (
    <>
      <AnswerChips name="plan" label={t('intake.medical.plan')} choices={[...plans, notSure]} />
      {plan && (
        <AnswerChips
          name="treatment"
          label={t('intake.medical.lastStep')}
          choices={[...stepChoices, notSure]}
        />
      )}
      {next ? (
        <AnswerText
          dated
          name="treatmentDate"
          label={t('intake.medical.lastStepDate')}
          hint={outlook}
        />
      ) : (
        <WillAlert />
      )}
    </>
  );
}

export function HeartwormFields() {
  const status = chosenFrom(heartwormAnswers, useAnswer('heartworm')) ?? 'notTested';
  return (
    <Panel>
      <AnswerChips
        name="heartworm"
        label={t('intake.medical.heartworm')}
        choices={statuses}
        changes={(choice, answers) => historyTap(answers, 'heartworm', choice)}
      />
      {status !== 'notTested' && (
        <HistoryDate
          slot="heartworm"
          what={t('medical.type.hwTest')}
          expires={status === 'negative'}
        />
      )}
      {status === 'positive' && <WillAlert />}
      {status === 'inTreatment' && <TreatmentSoFar />}
    </Panel>
  );
}
