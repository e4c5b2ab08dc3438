export type PlacementRoutes = {
  AdopterForm: { dogId: string; adopterId?: string; entryId?: string };
  Foster: { fosterId: string };
  FosterForm: { fosterId?: string; entryId?: string } | undefined;
};
