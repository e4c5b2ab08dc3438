import { adoptionCautions, type Adopter, type DogFile } from '@dogear/domain';
import { Callout } from '@/components/ui/Callout';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { taskName } from '@/lib/wording/medical';
import { spellNewStatus } from '@/lib/wording/placement';
import { MoveDialog } from './MoveDialog';

interface AdoptDialogProps {
  file: DogFile;
  /** Whom the user saw when they asked for this. A teammate's newer applicant never takes their place. */
  adopter: Adopter | undefined;
  onClose: () => void;
}

export function AdoptDialog({ file: { dog, records }, adopter, onClose }: AdoptDialogProps) {
  return (
    <MoveDialog
      title={t('placement.adopt.title', { dog: dog.name })}
      body={
        adopter ? t('placement.adopt.body', { name: adopter.name }) : t('placement.adopt.nobody')
      }
      dayLabel={t('placement.adopt.day')}
      noteLabel={null}
      intakeDate={dog.intakeDate}
      confirmLabel={t('placement.adopt.action')}
      editsOf={({ date }) => ({
        type: 'markAdopted',
        dogId: dog.id,
        body: { adoptedDate: date, adopterId: adopter?.id ?? null },
      })}
      done={spellNewStatus(dog.name, 'Adopted')}
      onClose={onClose}
    >
      {adoptionCautions(records).map(({ kind, due }) => (
        <Callout
          key={kind}
          tone="warning"
          icon="alert-outline"
          text={t(`placement.caution.${kind}`, {
            dog: dog.name,
            ...(due && { step: taskName(due.task), day: spellDay(due.dueDate) }),
          })}
        />
      ))}
    </MoveDialog>
  );
}
