import { areLittermates, isInCare, recordKinds } from '@dogear/domain';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { DogChooser } from '@/components/dogs/DogChooser';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import type { EditorProps } from '@/hooks/use-record-editor';
import { useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';

export function AlsoGiveTo({ editor: { dog, control, change } }: EditorProps) {
  const [type, dogIds] = useWatch({ control, name: ['type', 'alsoDogIds'] });
  const [choosing, setChoosing] = useState(false);
  const names = useRescue(({ dogsById }) =>
    dogIds.flatMap((id) => dogsById.get(id)?.name ?? []).join(', '),
  );
  const { forSeveralDogs, fields } = recordKinds[type];
  if (!forSeveralDogs) return null;

  const title = t('medical.also.title');
  const note = t(fields.includes('doseMg') ? 'medical.also.sameDose' : 'medical.also.ownDates', {
    name: dog.name,
  });
  return (
    <>
      <RowGroup footnote={names && note}>
        <ListRow
          icon="paw-outline"
          title={title}
          detail={names}
          onPress={() => setChoosing(true)}
        />
      </RowGroup>
      {choosing && (
        <DogChooser
          title={title}
          ticked={dogIds}
          offers={(other) => other.id !== dog.id && (isInCare(other) || areLittermates(other, dog))}
          leads={(other) => areLittermates(other, dog)}
          onChoose={(alsoDogIds) => change(() => ({ alsoDogIds }))}
          onClose={() => setChoosing(false)}
        />
      )}
    </>
  );
}
