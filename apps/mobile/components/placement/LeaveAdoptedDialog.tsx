import type { Day, Dog, DogStatus } from '@dogear/domain';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { spellNewStatus } from '@/lib/wording/placement';
import { MoveDialog } from './MoveDialog';

interface LeaveAdoptedDialogProps {
  dog: Dog;
  adoptedDate: Day;
  /** The one that was picked. */
  status: DogStatus;
  onClose: () => void;
}

const choices = (['returned', 'mistake'] as const).map((value) => ({
  value,
  label: t(`placement.leave.${value}`),
  hint: t(`placement.leave.${value}Hint`),
  dayless: value === 'mistake',
}));

export function LeaveAdoptedDialog({ dog, adoptedDate, status, onClose }: LeaveAdoptedDialogProps) {
  return (
    <MoveDialog
      title={t('placement.leave.title')}
      body={t('placement.leave.body', {
        dog: dog.name,
        day: spellDay(adoptedDate),
        status: t(`dogs.status.${status}`),
      })}
      choices={choices}
      dayLabel={t('placement.leave.day')}
      noteLabel={t('placement.reason')}
      intakeDate={dog.intakeDate}
      confirmLabel={t('placement.leave.action')}
      editsOf={({ answer: reason, ...told }) => ({
        type: 'updateDog',
        dogId: dog.id,
        body: { status, leavingAdopted: { reason, ...told } },
      })}
      done={spellNewStatus(dog.name, status)}
      onClose={onClose}
    />
  );
}
