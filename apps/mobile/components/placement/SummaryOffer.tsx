import { markedAdoptedOn, type DogFile } from '@dogear/domain';
import { SummaryButton } from '@/components/summary/SummaryButton';
import { Callout } from '@/components/ui/Callout';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';

/** Offers the medical summary for the rest of the day on which a dog was marked adopted. */
export function SummaryOffer({ file }: { file: DogFile }) {
  if (!markedAdoptedOn(file, useToday())) return null;
  return (
    <Callout
      tone="adopted"
      icon="heart"
      text={t('placement.adopt.summary', { dog: file.dog.name })}
    >
      <SummaryButton file={file} />
    </Callout>
  );
}
