import { firstStepFor } from '@dogear/domain';
import { WithDogFile } from '@/components/dogs/WithDogFile';
import { RecordEditor } from '@/components/medical/editor/RecordEditor';
import type { ScreenProps } from '@/lib/routes/routes';

export const StartTreatmentScreen = ({ route: { params } }: ScreenProps<'StartTreatment'>) => (
  <WithDogFile key={params.dogId} dogId={params.dogId}>
    {(file) => (
      <RecordEditor file={file} job={{ purpose: 'startPlan', start: firstStepFor(file.records) }} />
    )}
  </WithDogFile>
);
