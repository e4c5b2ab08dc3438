import { paperworkLabels, type DocumentLabel } from '@dogear/domain';
import { useState } from 'react';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Panel } from '@/components/ui/Panel';
import { Section } from '@/components/ui/Section';
import { useStack } from '@/hooks/use-go';
import { usePictures } from '@/hooks/use-pictures';
import { t } from '@/lib/i18n';
import { paperworkOf } from '@/lib/pictures/dog-pictures';
import { AddPictureDialog } from './AddPictureDialog';
import { LabelChips } from './LabelChips';
import { PictureTile, TileGrid } from './Tiles';

const SHOWN_AT_FIRST = 6;

export function DocumentsSection({ dogId }: { dogId: string }) {
  const stack = useStack();
  const [adding, setAdding] = useState<DocumentLabel | null>(null);
  const [showsAll, setShowsAll] = useState(false);
  const documents = paperworkOf(usePictures(dogId));
  const shown = showsAll ? documents : documents.slice(0, SHOWN_AT_FIRST);
  const add = {
    label: t('common.add'),
    spokenLabel: t('pictures.documents.add'),
    onPress: () => setAdding(paperworkLabels[0]),
  };

  return (
    <Section title={t('pictures.documents.title')} action={{ ...add, icon: 'plus' }}>
      {documents.length === 0 ? (
        <Panel>
          <AppText kind="detail" tone="muted">
            {t('pictures.documents.none')}
          </AppText>
        </Panel>
      ) : (
        <TileGrid>
          {shown.map((picture) => (
            <PictureTile
              key={picture.id}
              picture={picture}
              label={t(`pictures.label.${picture.label}`)}
              caption={t(`pictures.label.${picture.label}`)}
              onPress={() => stack.navigate('Picture', { dogId, documentId: picture.id })}
            />
          ))}
        </TileGrid>
      )}
      {shown.length < documents.length && (
        <ActionButton
          compact
          label={t('common.showAll', { count: documents.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
      {adding && (
        <AddPictureDialog
          title={add.spokenLabel}
          target={{ dogId, label: adding }}
          onClose={() => setAdding(null)}
        >
          <LabelChips labels={paperworkLabels} value={adding} onChange={setAdding} />
        </AddPictureDialog>
      )}
    </Section>
  );
}
