import { isInCare, pastAdopters, type DogFile } from '@dogear/domain';
import { useState } from 'react';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import { AdopterCard } from './AdopterCard';
import { FosterStay } from './FosterStay';
import { PastAdopters } from './PastAdopters';
import { PlacementDialog, type Intent } from './PlacementDialog';
import { SummaryOffer } from './SummaryOffer';
import { Timeline } from './Timeline';

export function PlacementSection({ file }: { file: DogFile }) {
  const stack = useStack();
  const [intent, setIntent] = useState<Intent | null>(null);
  const { dog } = file;
  const part = { file, onAsk: setIntent };
  const past = pastAdopters(file);
  return (
    <Section title={t('placement.title')}>
      <FosterStay {...part} />
      <AdopterCard {...part} />
      {!dog.closed && <SummaryOffer file={file} />}
      {isInCare(dog) && (
        <RowGroup>
          {!dog.fosterId && (
            <ListRow
              icon="home-plus-outline"
              tone="action"
              title={t('fosters.place.action')}
              onPress={() => setIntent({ to: 'chooseFoster' })}
            />
          )}
          <ListRow
            icon="account-plus-outline"
            tone="action"
            title={t(dog.adopterId ? 'placement.anotherApplicant' : 'placement.addAdopter')}
            onPress={() => stack.navigate('AdopterForm', { dogId: dog.id })}
          />
        </RowGroup>
      )}
      <PastAdopters label={t('placement.pastApplicants')} adopters={past.applicants} {...part} />
      <PastAdopters label={t('placement.pastAdoptions')} adopters={past.adoptions} {...part} />
      <Timeline file={file} />
      {intent && <PlacementDialog file={file} intent={intent} onClose={() => setIntent(null)} />}
    </Section>
  );
}
