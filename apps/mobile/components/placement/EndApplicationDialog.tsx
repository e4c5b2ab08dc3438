import { endReasons, statusBeforePending, type Adopter, type DogFile } from '@dogear/domain';
import { t } from '@/lib/i18n';
import { MoveDialog } from './MoveDialog';

interface EndApplicationDialogProps {
  file: DogFile;
  adopter: Adopter;
  onClose: () => void;
}

export function EndApplicationDialog({ file, adopter, onClose }: EndApplicationDialogProps) {
  const { dog } = file;
  const goesBack = dog.status === 'Pending' && dog.adopterId === adopter.id;
  const status = t(`dogs.status.${statusBeforePending(file)}`);
  return (
    <MoveDialog
      title={t('placement.end.title', { name: adopter.name })}
      body={
        goesBack
          ? t('placement.end.bodyPending', { dog: dog.name, status })
          : t('placement.end.body')
      }
      choices={endReasons.map((value) => ({ value, label: t(`placement.end.${value}`) }))}
      intakeDate={dog.intakeDate}
      confirmLabel={t('placement.end.action')}
      editsOf={({ answer: reason, ...told }) => ({
        type: 'endApplication',
        dogId: dog.id,
        body: { reason, adopterId: adopter.id, ...told },
      })}
      done={t('placement.end.done')}
      onClose={onClose}
    />
  );
}
