import { useState, type ReactNode } from 'react';
import { t } from '@/lib/i18n';
import { AddPictureDialog } from './AddPictureDialog';

interface AddPhotoProps {
  dogId: string;
  children: (add: { label: string; onPress: () => void }) => ReactNode;
}

/** Holds the dialog outside its button, which moves or changes when the first photo arrives. */
export function AddPhoto({ dogId, children }: AddPhotoProps) {
  const [adding, setAdding] = useState(false);
  const label = t('pictures.addPhoto');
  return (
    <>
      {children({ label, onPress: () => setAdding(true) })}
      {adding && (
        <AddPictureDialog
          title={label}
          target={{ dogId, label: 'photo' }}
          onClose={() => setAdding(false)}
        />
      )}
    </>
  );
}
