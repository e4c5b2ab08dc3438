import { closureKinds, type Dog } from '@dogear/domain';
import { useState } from 'react';
import { t } from '@/lib/i18n';
import { spellNewStatus } from '@/lib/wording/placement';
import { MoveDialog } from './MoveDialog';

/** Closes an open file, or reopens a closed one. */
export function ClosureDialog({
  dog: { id: dogId, name: dog, status, closed, intakeDate },
  onClose,
}: {
  dog: Dog;
  onClose: () => void;
}) {
  // The question must not turn into its opposite when a teammate gets there first.
  const [reopens] = useState(closed !== null);
  return reopens ? (
    <MoveDialog
      title={t('placement.closure.reopenTitle', { dog })}
      body={t('placement.closure.reopenBody', { dog, status: t(`dogs.status.${status}`) })}
      intakeDate={intakeDate}
      confirmLabel={t('dogs.detail.reopenFile')}
      editsOf={({ date, note }) => ({ type: 'reopenFile', dogId, body: { date, note } })}
      done={spellNewStatus(dog, status)}
      onClose={onClose}
    />
  ) : (
    <MoveDialog
      title={t('placement.closure.title', { dog })}
      body={t('placement.closure.body')}
      choices={closureKinds.map((value) => ({ value, label: t(`dogs.closure.${value}`) }))}
      intakeDate={intakeDate}
      confirmLabel={t('dogs.detail.closeFile')}
      editsOf={({ answer: kind, ...told }) => ({
        type: 'closeFile',
        dogId,
        body: { kind, ...told },
      })}
      done={t('placement.closure.done', { dog })}
      onClose={onClose}
    />
  );
}
