import type { MedicalRecord } from '@dogear/domain';
import { useState } from 'react';
import { AskDialog } from '@/components/ui/AskDialog';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { t } from '@/lib/i18n';
import { spellInstant } from '@/lib/wording/dates';

interface DeleteRecordProps {
  record: MedicalRecord;
  onDelete: (record: MedicalRecord) => Promise<void>;
}

export function DeleteRecord({ record, onDelete }: DeleteRecordProps) {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <RowGroup>
        <ListRow
          icon="account-outline"
          title={t('medical.enteredBy', { name: record.enteredBy.displayName })}
          detail={spellInstant(record.createdAt)}
        />
        <ListRow
          icon="trash-can-outline"
          tone="danger"
          title={t('medical.remove.action')}
          trailing={null}
          onPress={() => setAsking(true)}
        />
      </RowGroup>
      {asking && (
        <AskDialog
          danger
          title={t('medical.remove.title')}
          body={t(record.followsRecordId ? 'medical.remove.reopens' : 'medical.remove.body')}
          confirmLabel={t('common.delete')}
          onConfirm={() => onDelete(record)}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
