import { Wizard } from '@/components/intake/Wizard';
import { useDogFile } from '@/hooks/use-dog-file';
import type { ScreenProps } from '@/lib/routes/routes';

/** If the other dog's file is out of reach, the intake still starts, with step 2 empty. */
function SameSourceWizard({ draftId, dogId }: { draftId: string; dogId: string }) {
  const { file, missing } = useDogFile(dogId);
  if (!file && missing === 'loading') return null;
  return <Wizard draftId={draftId} sameSourceAs={file?.dog} />;
}

export function IntakeScreen({ route }: ScreenProps<'Intake'>) {
  const { draftId, sameSourceAs } = route.params;
  return sameSourceAs ? (
    <SameSourceWizard key={draftId} draftId={draftId} dogId={sameSourceAs} />
  ) : (
    <Wizard key={draftId} draftId={draftId} />
  );
}
