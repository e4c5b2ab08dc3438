import type { DogFile } from '@dogear/domain';
import { useState } from 'react';
import { ClosedFile } from './ClosedFile';
import { MissingPerson } from './MissingPerson';
import { PlacementDialog, type Intent } from './PlacementDialog';
import { StatusLine } from './StatusLine';
import { SummaryOffer } from './SummaryOffer';
import { Whereabouts } from './Whereabouts';

interface StatusPickerProps {
  file: DogFile;
  onShowPlacement: () => void;
}

/** The top of a dog's page: its status, and the next step, so that an adoption needs no scrolling. */
export function StatusPicker({ file, onShowPlacement }: StatusPickerProps) {
  const [intent, setIntent] = useState<Intent | null>(null);
  const { closed } = file.dog;
  return (
    <>
      {closed ? (
        <ClosedFile closed={closed} onReopen={() => setIntent({ to: 'reopen' })} />
      ) : (
        <>
          <StatusLine file={file} onAsk={setIntent} />
          <Whereabouts file={file} onPress={onShowPlacement} />
          <MissingPerson file={file} onAsk={setIntent} />
          <SummaryOffer file={file} />
        </>
      )}
      {intent && <PlacementDialog file={file} intent={intent} onClose={() => setIntent(null)} />}
    </>
  );
}
