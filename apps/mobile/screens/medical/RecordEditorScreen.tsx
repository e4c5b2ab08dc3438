import type { DogFile } from '@dogear/domain';
import { useState } from 'react';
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
  if (job) return <RecordEditor file={file} job={job} />;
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
