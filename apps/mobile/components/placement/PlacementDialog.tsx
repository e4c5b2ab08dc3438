import type { Adopter, Day, DogFile, DogStatus } from '@dogear/domain';
import { AdoptDialog } from './AdoptDialog';
import { ClosureDialog } from './ClosureDialog';
import { EndApplicationDialog } from './EndApplicationDialog';
import { FosterChooser } from './FosterChooser';
import { LeaveAdoptedDialog } from './LeaveAdoptedDialog';
import { RemoveFosterDialog } from './RemoveFosterDialog';

/** What the user set out to do, with what they saw then. It outlives a teammate's change to the file. */
export type Intent =
  | { to: 'adopt'; adopter: Adopter | undefined }
  | { to: 'endApplication'; adopter: Adopter }
  | { to: 'leaveAdopted'; status: DogStatus; adoptedDate: Day }
  | { to: 'removeFoster'; fosterName: string }
  | { to: 'chooseFoster' }
  | { to: 'reopen' };

export interface PlacementPartProps {
  file: DogFile;
  onAsk: (intent: Intent) => void;
}

interface PlacementDialogProps {
  file: DogFile;
  intent: Intent;
  onClose: () => void;
}

export function PlacementDialog({ file, intent, onClose }: PlacementDialogProps) {
  switch (intent.to) {
    case 'adopt':
      return <AdoptDialog file={file} {...intent} onClose={onClose} />;
    case 'endApplication':
      return <EndApplicationDialog file={file} {...intent} onClose={onClose} />;
    case 'leaveAdopted':
      return <LeaveAdoptedDialog dog={file.dog} {...intent} onClose={onClose} />;
    case 'removeFoster':
      return <RemoveFosterDialog dog={file.dog} {...intent} onClose={onClose} />;
    case 'chooseFoster':
      return <FosterChooser dog={file.dog} onClose={onClose} />;
    case 'reopen':
      return <ClosureDialog dog={file.dog} onClose={onClose} />;
  }
}
