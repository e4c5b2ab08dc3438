import type { DogSummary } from '@dogear/domain';
import { memo } from 'react';
import { DogAvatar } from '@/components/pictures/DogAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { useGo } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import { size } from '@/theme/tokens';

export const UnscheduledRow = memo(function UnscheduledRow({ dog }: { dog: DogSummary }) {
  const go = useGo();
  return (
    <ListRow
      title={dog.name}
      detail={t('medical.list.unscheduledDog')}
      leading={<DogAvatar dog={dog} diameter={size.target} />}
      onPress={() => go.toDog(dog.id)}
    />
  );
});
