import type { Dog } from '@dogear/domain';
import { t } from '@/lib/i18n';
import { spellNewStatus } from '@/lib/wording/placement';
import { MoveDialog } from './MoveDialog';

interface RemoveFosterDialogProps {
  dog: Pick<Dog, 'id' | 'name' | 'intakeDate'>;
  fosterName: string;
  onClose: () => void;
}

export function RemoveFosterDialog({ dog, fosterName, onClose }: RemoveFosterDialogProps) {
  return (
    <MoveDialog
      title={t('fosters.remove.title', { dog: dog.name, name: fosterName })}
      body={t('fosters.remove.body', { dog: dog.name })}
      intakeDate={dog.intakeDate}
      confirmLabel={t('common.remove')}
      editsOf={({ date, note }) => ({ type: 'removeFoster', dogId: dog.id, body: { date, note } })}
      done={spellNewStatus(dog.name, 'OnHold')}
      onClose={onClose}
    />
  );
}
