import type { Day } from '@dogear/domain';

/** A heartworm step or a reminder. `recordId` is the record that holds its date. */
export interface DueItem {
  dogId: string;
  dogName: string;
  recordId: string;
  dueDate: Day;
  what: string;
}

export interface DueDialogProps {
  due: DueItem;
  onClose: () => void;
  onSaved: () => void;
}
