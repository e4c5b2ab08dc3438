import type { FosterHome } from '@dogear/domain';
import { isEqual } from 'es-toolkit/predicate';
import { memo } from 'react';
import { Initial } from '@/components/ui/Initial';
import { Pill } from '@/components/ui/Pill';
import { RowCard } from '@/components/ui/RowCard';
import { t } from '@/lib/i18n';
import { spellFosteredDogs } from '@/lib/wording/placement';

interface FosterCardProps {
  home: FosterHome;
  selected: boolean;
  onOpen: (fosterId: string) => void;
}

/** Compared by value, since an edit to any dog makes every home anew. */
export const FosterCard = memo(function FosterCard({ home, selected, onOpen }: FosterCardProps) {
  const count = home.dogs.length;
  return (
    <RowCard
      title={home.name}
      detail={spellFosteredDogs(home) || home.phone || home.email}
      leading={<Initial name={home.name} />}
      badges={
        <Pill label={t('fosters.dogCount', { count })} tone={count > 0 ? 'action' : 'muted'} />
      }
      selected={selected}
      onPress={() => onOpen(home.id)}
    />
  );
}, isEqual);
