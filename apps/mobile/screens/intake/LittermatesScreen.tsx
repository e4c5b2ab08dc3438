import { filledRows, LITTERMATES_AT_ONCE, type DogFile } from '@dogear/domain';
import { range } from 'es-toolkit/math';
import { useRef } from 'react';
import type { ScrollView } from 'react-native';
import { useStore } from 'zustand';
import { useShallow } from 'zustand/shallow';
import { WithDogFile } from '@/components/dogs/WithDogFile';
import { LitterFacts } from '@/components/intake/LitterFacts';
import { LittermateRow } from '@/components/intake/LittermateRow';
import { SheetBody } from '@/components/intake/SheetBody';
import { ActionButton } from '@/components/ui/ActionButton';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/hooks/use-action';
import { useStack } from '@/hooks/use-go';
import { useLittermates } from '@/hooks/use-littermates';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import type { ScreenProps } from '@/lib/routes/routes';

function LitterForm({ file }: { file: DogFile }) {
  const stack = useStack();
  const scroll = useRef<ScrollView>(null);
  const { sheet, addAll } = useLittermates(file);
  const filled = useStore(
    sheet.store,
    useShallow(({ answers }) => filledRows(answers)),
  );
  const spareRow = (filled.at(-1) ?? -1) + 1;
  const full = spareRow === LITTERMATES_AT_ONCE;
  const add = useAction(async () => {
    const count = await addAll();
    if (count === 0) return;
    toastDone(t('intake.litter.added', { count }));
    stack.goBack();
  });

  const label = t('intake.litter.add', { count: filled.length });
  return (
    <Page
      scrollRef={scroll}
      title={t('intake.litter.title')}
      footer={<ActionButton look="filled" label={label} busy={add.busy} onPress={add.run} />}
    >
      <SheetBody sheet={sheet} scrollRef={scroll}>
        <LitterFacts file={file} />
        <RowGroup footnote={t(full ? 'intake.litter.full' : 'intake.litter.grows')}>
          {range(full ? spareRow : spareRow + 1).map((row) => (
            <LittermateRow key={row} row={row} />
          ))}
        </RowGroup>
      </SheetBody>
    </Page>
  );
}

export const LittermatesScreen = ({ route: { params } }: ScreenProps<'Littermates'>) => (
  <WithDogFile key={params.dogId} dogId={params.dogId}>
    {(file) => <LitterForm file={file} />}
  </WithDogFile>
);
