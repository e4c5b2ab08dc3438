import { contactFacts } from '@/components/contact/contact-facts';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { useFosterHome } from '@/hooks/use-fosters';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import { DeleteFoster } from './DeleteFoster';
import { FosterDogs } from './FosterDogs';
import { FosterHead } from './FosterHead';
import { MissingFoster } from './MissingFoster';

export function FosterPage({ fosterId, onDeleted }: { fosterId: string; onDeleted: () => void }) {
  const stack = useStack();
  const home = useFosterHome(fosterId);
  if (!home) return <MissingFoster />;
  return (
    <Page
      title={t('fosters.foster')}
      actions={
        <GlyphButton
          icon="pencil-outline"
          label={t('fosters.edit')}
          onPress={() => stack.navigate('FosterForm', { fosterId })}
        />
      }
    >
      <RowGroup>
        <FosterHead foster={home} />
        {contactFacts(home)}
      </RowGroup>
      <FosterDogs home={home} />
      <DeleteFoster foster={home} onDeleted={onDeleted} />
    </Page>
  );
}
