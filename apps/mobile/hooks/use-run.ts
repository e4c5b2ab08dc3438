import { useRescue } from './use-rescue';

export const useRun = (runId: string | undefined) =>
  useRescue(({ runs }) => runs.find(({ id }) => id === runId));
