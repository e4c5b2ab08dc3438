import { newestFirst, recordTypes, type MedicalRecord, type RecordType } from '@dogear/domain';
import { memo, useState } from 'react';
import { View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Chips } from '@/components/ui/Chips';
import { Group } from '@/components/ui/Group';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useIsWide } from '@/hooks/use-is-wide';
import { t } from '@/lib/i18n';
import { RecordRow } from './RecordRow';

const AT_FIRST = 5;
const AT_A_TIME = 50;

export const RecordHistory = memo(function RecordHistory({
  records,
}: {
  records: MedicalRecord[];
}) {
  const [chosen, setChosen] = useState<RecordType | 'all'>('all');
  const [limit, setLimit] = useState(AT_FIRST);
  const wide = useIsWide();
  const types = recordTypes.filter((type) => records.some((record) => record.type === type));
  // The last record of the chosen type may have been deleted.
  const filter = types.find((type) => type === chosen) ?? 'all';
  const listed = records
    .filter(({ type }) => filter === 'all' || type === filter)
    .sort(newestFirst);
  const older = listed.length - limit;
  return (
    <View role="group" aria-label={t('medical.history.title')}>
      <Group label={t('medical.history.title')}>
        {types.length > 1 && (
          <Chips
            scrolls={!wide}
            label={t('medical.history.filter')}
            value={filter}
            onChange={setChosen}
            choices={[
              { value: 'all', label: t('medical.history.all') },
              ...types.map((value) => ({ value, label: t(`medical.type.${value}`) })),
            ]}
          />
        )}
        <RowGroup>
          {listed.slice(0, limit).map((record) => (
            <RecordRow key={record.id} record={record} />
          ))}
          {listed.length === 0 && (
            <ListRow title={t('medical.history.none')} detail={t('medical.history.noneBody')} />
          )}
        </RowGroup>
        {older > 0 && (
          <ActionButton
            compact
            label={t('medical.history.older', { count: Math.min(older, AT_A_TIME) })}
            onPress={() => setLimit(limit + AT_A_TIME)}
          />
        )}
      </Group>
    </View>
  );
});
