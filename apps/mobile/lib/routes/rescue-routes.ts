export type RescueRoutes = {
  Run: { runId: string };
  RunForm: { runId?: string; entryId?: string } | undefined;
  Partner: { rescueId: string };
  Settings: undefined;
};
