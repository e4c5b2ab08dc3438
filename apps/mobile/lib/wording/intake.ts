import {
  intakeSteps,
  traits,
  type Day,
  type IntakeReading,
  type RecordEntry,
} from '@dogear/domain';
import { t } from '@/lib/i18n';
import { spellDay } from './dates';
import { dogFacts, dotted, spellWeight } from './dogs';
import { recordTitle } from './medical';

export const stepTitle = (step: number) =>
  t(`intake.step.${intakeSteps[step - 1] ?? 'identity'}.title`);

function spellEntry({ type, name = null, result, step, dateUnknown }: RecordEntry): string {
  const what = result ? t(`intake.summary.${result}`) : recordTitle({ type, name, step });
  return dateUnknown ? t('intake.summary.undated', { what }) : what;
}

/** One line for each of the first four steps, empty where nothing was answered. */
export function summaryLines({ profile, records }: IntakeReading, today: Day): string[] {
  const { breed = '', sex = 'unknown', birthDate = null, ageText = null } = profile;
  const { microchip, sourceType, intakeDate } = profile;
  const knownTraits = traits.map((trait) => {
    const answer = profile[trait] ?? 'unknown';
    return answer !== 'unknown' && t(`intake.summary.${trait}.${answer}`);
  });
  return [
    dotted(
      profile.name,
      dogFacts({ breed, sex, birthDate, ageText }, today),
      spellWeight(profile.weightLb ?? null),
      profile.color,
      microchip && t('intake.summary.chip', { microchip }),
    ),
    dotted(
      sourceType && t(`dogs.source.${sourceType}`),
      intakeDate && spellDay(intakeDate),
      profile.shelterId,
      profile.sourceNotes && t('medical.type.note'),
    ),
    dotted(...records.map(spellEntry)),
    dotted(...knownTraits, profile.behaviorNotes && t('medical.type.note')),
  ];
}
