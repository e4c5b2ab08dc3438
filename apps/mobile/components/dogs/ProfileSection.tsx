import { traits, type Dog } from '@dogear/domain';
import { FactRow } from '@/components/ui/FactRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { spellBirthDate, spellSex } from '@/lib/wording/dogs';
import type dogWords from '@/lib/i18n/locales/en/dogs.json';

const fact = (field: keyof typeof dogWords.field, value: string | null | false) =>
  value ? <FactRow key={field} label={t(`dogs.field.${field}`)} value={value} /> : null;

export function ProfileSection({ dog }: { dog: Dog }) {
  const stack = useStack();
  const edit = {
    label: t('common.edit'),
    spokenLabel: t('dogs.detail.editProfile'),
    onPress: () => stack.navigate('EditProfile', { dogId: dog.id }),
  };
  return (
    <Section title={t('dogs.detail.profile')} action={edit}>
      <RowGroup>
        {fact('breed', dog.breed)}
        {fact('sex', spellSex(dog.sex))}
        {fact('birthDate', spellBirthDate(dog))}
        {fact('color', dog.color)}
        {fact('microchip', dog.microchip)}
        {fact('intakeDate', spellDay(dog.intakeDate))}
        {fact('sourceType', dog.sourceType && t(`dogs.source.${dog.sourceType}`))}
        {fact('shelterId', dog.shelterId)}
        {fact('sourceNotes', dog.sourceNotes)}
      </RowGroup>
      <RowGroup label={t('dogs.detail.behavior')}>
        {traits.map((trait) =>
          fact(trait, dog[trait] !== 'unknown' && t(`dogs.answer.${dog[trait]}`)),
        )}
        {fact('behaviorNotes', dog.behaviorNotes)}
      </RowGroup>
    </Section>
  );
}
