import { readProfile, type Day, type RawAnswers } from '@dogear/domain';
import { Panel } from '@/components/ui/Panel';
import { useAnswer } from '@/hooks/use-answer';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { spellAge } from '@/lib/wording/dogs';
import { AnswerChips, AnswerText } from './AnswerFields';
import { sexChoices } from './choices';
import { MicrochipAnswer } from './MicrochipAnswer';
import { LooksAnswer } from './SuggestedAnswer';
import { WeightAnswer } from './WeightAnswer';

function ageHint(answers: RawAnswers, today: Day): string {
  const { ageText = null, birthDate = null } = readProfile(answers, today).profile;
  if (!birthDate) return t(ageText ? 'intake.identity.ageAsWritten' : 'intake.identity.ageHint');
  return ageText
    ? t('intake.identity.bornAbout', { day: spellDay(birthDate) })
    : t('intake.identity.ageToday', { age: spellAge({ ageText, birthDate }, today) });
}

function AgeAnswer() {
  const answers = { ageText: useAnswer('ageText'), bornAbout: useAnswer('bornAbout') };
  return (
    <AnswerText
      dated
      name="ageText"
      next="weightLb"
      label={t('intake.identity.age')}
      placeholder=""
      hint={ageHint(answers, useToday())}
    />
  );
}

export function IdentityFields({ dogId }: { dogId: string }) {
  return (
    <Panel>
      <AnswerText
        name="name"
        next="breed"
        label={t('dogs.field.name')}
        keyboard="name"
        hint={t('intake.identity.onlyName')}
      />
      <LooksAnswer field="breed" next="ageText" />
      <AnswerChips name="sex" label={t('dogs.field.sex')} choices={sexChoices} />
      <AgeAnswer />
      <WeightAnswer next="color" />
      <LooksAnswer field="color" next="microchip" />
      <MicrochipAnswer dogId={dogId} />
    </Panel>
  );
}
