import { isChipRepeated, microchipSchema } from '@dogear/domain';
import { ActionButton } from '@/components/ui/ActionButton';
import { Callout } from '@/components/ui/Callout';
import { useAllDogs } from '@/hooks/use-rescue';
import { useAnswer, useSheet } from '@/hooks/use-answer';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import { AnswerText } from './AnswerFields';

interface MicrochipAnswerProps {
  name?: string;
  /** The dog whose chip this is, if it has a file already. */
  dogId?: string;
}

export function MicrochipAnswer({ name = 'microchip', dogId }: MicrochipAnswerProps) {
  const stack = useStack();
  const typed = useAnswer(name);
  const value = microchipSchema.safeParse(typed).data;
  const cleaned = value && value !== typed;
  const dogs = useAllDogs();
  const holder = value
    ? dogs.find((dog) => dog.keys.chip === value && dog.id !== dogId && !dog.draft)
    : null;
  const repeated = useSheet(({ answers }) => (value ? isChipRepeated(answers, value) : false));
  return (
    <>
      <AnswerText
        name={name}
        label={t('dogs.field.microchip')}
        keyboard="figures"
        moreBeneath={Boolean(holder) || repeated}
        hint={cleaned ? t('intake.identity.readAs', { value }) : t('intake.identity.chipHint')}
      />
      {repeated && <Callout text={t('intake.litter.chipRepeated')} />}
      {holder && (
        <Callout text={t('intake.identity.chipTaken', { name: holder.name })}>
          {/* On a page of its own, on a tablet too, so that Back returns to this form. */}
          <ActionButton
            compact
            look="plain"
            label={t('intake.openDog', { name: holder.name })}
            onPress={() => stack.push('Dog', { dogId: holder.id })}
          />
        </Callout>
      )}
    </>
  );
}
