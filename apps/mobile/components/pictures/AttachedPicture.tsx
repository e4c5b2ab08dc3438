import type { DocumentLabel } from '@dogear/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { useAction } from '@/hooks/use-action';
import { useStack } from '@/hooks/use-go';
import { usePictures } from '@/hooks/use-pictures';
import { useLocalRescue, useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { deletePicture } from '@/lib/pictures/picture-edits';
import { space } from '@/theme/tokens';
import { AddPictureDialog } from './AddPictureDialog';
import { PictureTile, TileGrid } from './Tiles';

interface AttachedPictureProps {
  dogId: string;
  label: DocumentLabel;
  documentId: string | null;
  onChange: (documentId: string | null) => void;
}

/** A record's label or certificate. It is one of the dog's documents from the moment it is taken. */
export function AttachedPicture({ dogId, label, documentId, onChange }: AttachedPictureProps) {
  const rescue = useLocalRescue();
  const stack = useStack();
  const [adding, setAdding] = useState(false);
  const [addedHere, setAddedHere] = useState<string>();
  const picture = usePictures(dogId).find(({ id }) => id === documentId);
  const deleted = useRescue(({ files }) =>
    files.get(dogId)?.deletedIds.some((id) => id === documentId),
  );
  const onAnotherPhone = documentId !== null && documentId !== addedHere && !deleted;

  function attach(id: string) {
    setAddedHere(id);
    onChange(id);
  }
  // One that was saved with the record earlier stays under Documents.
  const remove = useAction(async () => {
    if (picture && picture.id === addedHere) await deletePicture(rescue, picture);
    onChange(null);
  });

  return (
    <>
      {picture || onAnotherPhone ? (
        <TileGrid>
          {picture && (
            <PictureTile
              picture={picture}
              label={t('pictures.attached.open')}
              onPress={() => stack.navigate('Picture', { dogId, documentId: picture.id })}
            />
          )}
          <View style={styles.beside}>
            <AppText kind="detail">
              {t(picture ? `pictures.label.${picture.label}` : 'pictures.attached.notHere')}
            </AppText>
            <ActionButton compact danger label={t('pictures.removePhoto')} onPress={remove.run} />
          </View>
        </TileGrid>
      ) : (
        <ActionButton
          icon="camera-plus-outline"
          label={t('pictures.attached.add')}
          onPress={() => setAdding(true)}
        />
      )}
      {adding && (
        <AddPictureDialog
          title={t('pictures.attached.add')}
          target={{ dogId, label }}
          onlyOne={attach}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  beside: {
    flex: 1,
    alignItems: 'flex-start',
    justifyContent: 'center',
    gap: space.sm,
    padding: space.sm,
  },
});
