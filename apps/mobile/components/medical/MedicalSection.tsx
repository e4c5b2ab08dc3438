import type { DogFile } from '@dogear/domain';
import { SummaryButton } from '@/components/summary/SummaryButton';
import { Section } from '@/components/ui/Section';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import { AtAGlance } from './AtAGlance';
import { RecordHistory } from './RecordHistory';
import { TreatmentTimeline } from './timeline/TreatmentTimeline';

export function MedicalSection({ file }: { file: DogFile }) {
  const stack = useStack();
  return (
    <Section
      title={t('medical.title')}
      action={{
        icon: 'plus',
        label: t('medical.editor.title.add'),
        onPress: () => stack.navigate('RecordEditor', { dogId: file.dog.id }),
      }}
    >
      <AtAGlance file={file} />
      <TreatmentTimeline file={file} />
      <RecordHistory records={file.records} />
      <SummaryButton file={file} />
    </Section>
  );
}
