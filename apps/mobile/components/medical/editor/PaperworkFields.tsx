import type { DocumentLabel, RecordType } from '@dogear/domain';
import { useWatch } from 'react-hook-form';
import { AttachedPicture } from '@/components/pictures/AttachedPicture';
import { FormText } from '@/components/ui/FormFields';
import { Panel } from '@/components/ui/Panel';
import type { EditorProps } from '@/hooks/use-record-editor';
import { t } from '@/lib/i18n';

const pictureLabels: Partial<Record<RecordType, DocumentLabel>> = {
  vaccine: 'vaccine label',
  healthCert: 'certificate',
  spayNeuter: 'certificate',
};

export function PaperworkFields({ editor: { dog, control, change } }: EditorProps) {
  const [type, documentId] = useWatch({ control, name: ['type', 'documentId'] });
  return (
    <Panel>
      <FormText control={control} name="notes" label={t('medical.field.notes')} keyboard="notes" />
      <FormText control={control} name="clinic" label={t('medical.field.clinic')} keyboard="name" />
      <AttachedPicture
        dogId={dog.id}
        label={pictureLabels[type] ?? 'other'}
        documentId={documentId}
        onChange={(id) => change(() => ({ documentId: id }))}
      />
    </Panel>
  );
}
