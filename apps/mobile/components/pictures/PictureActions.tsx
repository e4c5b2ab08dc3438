import { documentLabels, type DocumentLabel } from '@dogear/domain';
import { useState } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { AskDialog } from '@/components/ui/AskDialog';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAction } from '@/hooks/use-action';
import { useStack } from '@/hooks/use-go';
import { useLocalRescue } from '@/hooks/use-rescue';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import type { DogPicture } from '@/lib/pictures/dog-pictures';
import { deletePicture, relabelPicture } from '@/lib/pictures/picture-edits';
import { LabelChips } from './LabelChips';

export function PictureActions({ picture, isFirst }: { picture: DogPicture; isFirst: boolean }) {
  const rescue = useLocalRescue();
  const stack = useStack();
  const [open, setOpen] = useState<'label' | 'delete' | null>(null);
  const close = () => setOpen(null);
  const kind = picture.label === 'photo' ? 'photo' : 'document';

  const makeFirst = useAction(async () => {
    const { dogId, id: firstPhotoId } = picture;
    await rescue.submit({ type: 'updateDog', dogId, body: { firstPhotoId } });
    toastDone(t('pictures.madeFirst'));
  });
  const relabel = useAction(async (label: DocumentLabel) => {
    close();
    if (label !== picture.label) await relabelPicture(rescue, picture, label);
  });
  async function remove() {
    await deletePicture(rescue, picture);
    stack.goBack();
    toastDone(t(`pictures.delete.done.${kind}`));
  }

  return (
    <>
      <ButtonRow>
        {kind === 'photo' && !isFirst && (
          <ActionButton compact label={t('pictures.makeFirst')} onPress={makeFirst.run} />
        )}
        <ActionButton compact label={t('pictures.relabel')} onPress={() => setOpen('label')} />
        <ActionButton compact danger label={t('common.delete')} onPress={() => setOpen('delete')} />
      </ButtonRow>
      {open === 'label' && (
        <AppDialog title={t('pictures.relabel')} onClose={close}>
          <LabelChips labels={documentLabels} value={picture.label} onChange={relabel.run} />
        </AppDialog>
      )}
      {open === 'delete' && (
        <AskDialog
          danger
          title={t(`pictures.delete.title.${kind}`)}
          body={t('pictures.delete.body')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={close}
        />
      )}
    </>
  );
}
