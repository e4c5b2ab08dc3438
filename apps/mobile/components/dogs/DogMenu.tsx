import type { Dog } from '@dogear/domain';
import { useState } from 'react';
import { ClosureDialog } from '@/components/placement/ClosureDialog';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { MenuDialog } from '@/components/ui/MenuDialog';
import { useGo, useStack } from '@/hooks/use-go';
import { useIsAdmin } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { DeleteDogDialogs } from './DeleteDogDialogs';

export function DogMenu({ dog }: { dog: Dog }) {
  const [open, setOpen] = useState<'menu' | 'closure' | 'delete' | null>(null);
  const stack = useStack();
  const go = useGo();
  const isAdmin = useIsAdmin();
  const { id: dogId, name, closed } = dog;
  const close = () => setOpen(null);

  return (
    <>
      <GlyphButton
        icon="dots-horizontal"
        label={t('common.more')}
        onPress={() => setOpen('menu')}
      />
      {open === 'menu' && (
        <MenuDialog
          title={name}
          onClose={close}
          choices={[
            {
              icon: 'pencil-outline',
              label: t('common.edit'),
              onPress: () => stack.navigate('EditProfile', { dogId }),
            },
            {
              icon: 'paw-outline',
              label: t('dogs.detail.addLittermates'),
              onPress: () => stack.navigate('Littermates', { dogId }),
            },
            {
              icon: 'content-copy',
              label: t('dogs.detail.sameSource'),
              onPress: () => go.toNewIntake(dogId),
            },
            {
              icon: 'archive-outline',
              label: t(closed ? 'dogs.detail.reopenFile' : 'dogs.detail.closeFile'),
              onPress: () => setOpen('closure'),
            },
            isAdmin && {
              icon: 'trash-can-outline',
              danger: true,
              label: t('common.delete'),
              onPress: () => setOpen('delete'),
            },
          ]}
        />
      )}
      {open === 'closure' && <ClosureDialog dog={dog} onClose={close} />}
      {open === 'delete' && <DeleteDogDialogs dog={dog} onClose={close} />}
    </>
  );
}
