import type { DogFile } from '@dogear/domain';
import { useDeferredValue, useState } from 'react';
import { WithDogFile } from '@/components/dogs/WithDogFile';
import { RecordEditor } from '@/components/medical/editor/RecordEditor';
import { Page } from '@/components/ui/Page';
import { Signpost } from '@/components/ui/Signpost';
import { useRefusedCommand } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { editorJobOf } from '@/lib/medical/editor-job';
import type { Routes, ScreenProps } from '@/lib/routes/routes';

function OpenedRecord({ file, params }: { file: DogFile; params: Routes['RecordEditor'] }) {
  const refused = useRefusedCommand(params.entryId);
  const [job] = useState(() => editorJobOf(file, params, refused));
  // Saving changes the file, and a form that is closing need not be drawn again for that.
  const settledFile = useDeferredValue(file);
  if (job) return <RecordEditor file={settledFile} job={job} />;
  return (
    <Page title={file.dog.name}>
      <Signpost
        icon="file-remove-outline"
        title={t('medical.editor.gone')}
        body={t('medical.editor.goneBody')}
      />
    </Page>
  );
}

export const RecordEditorScreen = ({ route: { params } }: ScreenProps<'RecordEditor'>) => (
  <WithDogFile dogId={params.dogId}>
    {(file) => <OpenedRecord key={JSON.stringify(params)} file={file} params={params} />}
  </WithDogFile>
);
