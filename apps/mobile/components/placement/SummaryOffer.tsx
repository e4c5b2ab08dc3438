import { markedAdoptedOn, type DogFile } from '@dogear/domain';
import { SummaryButton } from '@/components/summary/SummaryButton';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { StatusCard } from './StatusCard';

/** Offers the medical summary for the rest of the day on which a dog was marked adopted. */
export function SummaryOffer({ file }: { file: DogFile }) {
  if (!markedAdoptedOn(file, useToday())) return null;
  return (
    <StatusCard
      icon="home-heart"
      title={t('placement.adopt.sendHome')}
      detail={t('placement.adopt.sendHomeBody')}
    >
      <SummaryButton file={file} />
    </StatusCard>
  );
}
