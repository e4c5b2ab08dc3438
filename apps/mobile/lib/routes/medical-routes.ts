import type { RecordType } from '@dogear/domain';

export type DueList = 'alerts' | 'unscheduled' | 'care';

export type MedicalRoutes = {
  /** `follows` is the record whose due date a new one answers. `type` and `name` fill a new one in. */
  RecordEditor: {
    dogId: string;
    recordId?: string;
    entryId?: string;
    follows?: string;
    type?: RecordType;
    name?: string;
  };
  StartTreatment: { dogId: string };
  Due: { list: DueList };
};
