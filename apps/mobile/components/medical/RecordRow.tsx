import type { MedicalRecord } from '@dogear/domain';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { recordDay, recordDetail, recordTitle } from '@/lib/wording/medical';
import { typeIcons } from './looks';

export const RecordRow = memo(function RecordRow({ record }: { record: MedicalRecord }) {
  const stack = useStack();
  const { id: recordId, dogId, notes, documentId, enteredBy } = record;
  return (
    <ListRow
      icon={typeIcons[record.type]}
      title={recordTitle(record)}
      detail={dotted(recordDay(record), recordDetail(record))}
      style={styles.row}
      onPress={() => stack.navigate('RecordEditor', { dogId, recordId })}
    >
      {notes ? <AppText kind="detail">{notes}</AppText> : null}
      <AppText kind="small" tone="muted">
        {dotted(
          t('medical.enteredBy', { name: enteredBy.displayName }),
          documentId && t('medical.history.picture'),
        )}
      </AppText>
    </ListRow>
  );
});

const styles = StyleSheet.create({ row: { alignItems: 'flex-start' } });
