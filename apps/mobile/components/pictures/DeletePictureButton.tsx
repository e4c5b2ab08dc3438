import { useState } from 'react';
import { AskDialog } from '@/components/ui/AskDialog';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { useStack } from '@/hooks/use-go';
import { useLocalRescue } from '@/hooks/use-rescue';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import type { DogPicture } from '@/lib/pictures/dog-pictures';
import { deletePicture } from '@/lib/pictures/picture-edits';

export function DeletePictureButton({ picture }: { picture: DogPicture }) {
  const rescue = useLocalRescue();
  const stack = useStack();
  const [asking, setAsking] = useState(false);
  const kind = picture.label === 'photo' ? 'photo' : 'document';

  async function remove() {
    await deletePicture(rescue, picture);
    stack.goBack();
    toastDone(t(`pictures.delete.done.${kind}`));
  }

  return (
    <>
      <GlyphButton
        danger
        icon="trash-can-outline"
        label={t('common.delete')}
        onPress={() => setAsking(true)}
      />
      {asking && (
        <AskDialog
          danger
          title={t(`pictures.delete.title.${kind}`)}
          body={t('pictures.delete.body')}
          confirmLabel={t('common.delete')}
          onConfirm={remove}
          onClose={() => setAsking(false)}
        />
      )}
    </>
  );
}
