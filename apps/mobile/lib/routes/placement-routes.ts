export type PlacementRoutes = {
  AdopterForm: { dogId: string; adopterId?: string; entryId?: string };
  Foster: { fosterId: string };
  /** A new foster starts from `name`, and takes the dog `dogId` as it is saved. */
  FosterForm: { fosterId?: string; entryId?: string; dogId?: string; name?: string } | undefined;
};
