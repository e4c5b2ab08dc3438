import type { Aged, Day } from '@dogear/domain';
import { Panel } from '@/components/ui/Panel';
import { useToday } from '@/hooks/use-today';
import { useTypedAge } from '@/hooks/use-typed-age';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { spellAge } from '@/lib/wording/dogs';
import { AnswerChips, AnswerText } from './AnswerFields';
import { sexChoices } from './choices';
import { MicrochipAnswer } from './MicrochipAnswer';
import { LooksAnswer } from './SuggestedAnswer';
import { WeightAnswer } from './WeightAnswer';

function ageHint({ ageText, birthDate }: Aged, today: Day): string {
  if (!birthDate) return t(ageText ? 'intake.identity.ageAsWritten' : 'intake.identity.ageHint');
  return ageText
    ? t('intake.identity.bornAbout', { day: spellDay(birthDate) })
    : t('intake.identity.ageToday', { age: spellAge({ ageText, birthDate }, today) });
}

function AgeAnswer() {
  return (
    <AnswerText
      dated
      name="ageText"
      next="weightLb"
      label={t('intake.identity.age')}
      placeholder=""
      hint={ageHint(useTypedAge(), useToday())}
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
