export type MedicalRoutes = {
  RecordEditor: { dogId: string; recordId?: string; entryId?: string };
};
