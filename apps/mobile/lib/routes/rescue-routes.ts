export type RescueRoutes = {
  Run: { runId: string };
  /** `dogId` is a dog that a new run starts with. */
  RunForm: { runId?: string; dogId?: string; entryId?: string } | undefined;
  Partner: { rescueId: string };
  Settings: undefined;
  RescueProfile: undefined;
  Members: undefined;
  ChangePassword: undefined;
  LeaveRescue: undefined;
  DeleteAccount: undefined;
};
