import type { CareReminder } from '@dogear/domain';
import { memo } from 'react';
import { DogAvatar } from '@/components/pictures/DogAvatar';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useStack } from '@/hooks/use-go';
import { useRescue } from '@/hooks/use-rescue';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { careName, spellDue } from '@/lib/wording/medical';
import { size } from '@/theme/tokens';
import { alertLooks } from '../looks';

/** A reminder, which opens its next dose filled in. */
export const CareRow = memo(function CareRow(reminder: CareReminder) {
  const { dogId, recordId, dueDate } = reminder;
  const stack = useStack();
  const today = useToday();
  const dog = useRescue(({ dogsById }) => dogsById.get(dogId));
  if (!dog) return null;
  return (
    <ListRow
      title={dog.name}
      detail={dotted(careName(reminder), spellDue(dueDate, today))}
      badge={dueDate < today && <Pill {...alertLooks.overdue} label={t('medical.state.overdue')} />}
      leading={<DogAvatar dog={dog} diameter={size.target} />}
      onPress={() => stack.navigate('RecordEditor', { dogId, follows: recordId })}
    />
  );
});
