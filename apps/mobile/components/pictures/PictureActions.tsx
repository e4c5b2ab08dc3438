import { documentLabels, type DocumentLabel } from '@dogear/domain';
import { useState } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppDialog } from '@/components/ui/AppDialog';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { useAction } from '@/hooks/use-action';
import { useLocalRescue } from '@/hooks/use-rescue';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import type { DogPicture } from '@/lib/pictures/dog-pictures';
import { relabelPicture } from '@/lib/pictures/picture-edits';
import { LabelChips } from './LabelChips';

export function PictureActions({ picture, isFirst }: { picture: DogPicture; isFirst: boolean }) {
  const rescue = useLocalRescue();
  const [relabelling, setRelabelling] = useState(false);
  const close = () => setRelabelling(false);

  const makeFirst = useAction(async () => {
    const { dogId, id: firstPhotoId } = picture;
    await rescue.submit({ type: 'updateDog', dogId, body: { firstPhotoId } });
    toastDone(t('pictures.madeFirst'));
  });
  const relabel = useAction(async (label: DocumentLabel) => {
    close();
    if (label !== picture.label) await relabelPicture(rescue, picture, label);
  });

  return (
    <>
      <ButtonRow>
        {picture.label === 'photo' && !isFirst && (
          <ActionButton compact label={t('pictures.makeFirst')} onPress={makeFirst.run} />
        )}
        <ActionButton compact label={t('pictures.relabel')} onPress={() => setRelabelling(true)} />
      </ButtonRow>
      {relabelling && (
        <AppDialog title={t('pictures.relabel')} onClose={close}>
          <LabelChips labels={documentLabels} value={picture.label} onChange={relabel.run} />
        </AppDialog>
      )}
    </>
  );
}
