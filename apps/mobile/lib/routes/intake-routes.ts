/** `entryId` names a refused change whose values the form opens with, and which saving replaces. */
export type IntakeRoutes = {
  Intake: { draftId: string; sameSourceAs?: string };
  Littermates: { dogId: string };
  EditProfile: { dogId: string; entryId?: string };
};
