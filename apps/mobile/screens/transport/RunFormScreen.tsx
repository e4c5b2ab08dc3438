import { MissingRun } from '@/components/transport/MissingRun';
import { RunForm } from '@/components/transport/RunForm';
import { useRun } from '@/hooks/use-run';
import type { ScreenProps } from '@/lib/routes/routes';

export function RunFormScreen({ route: { params } }: ScreenProps<'RunForm'>) {
  const run = useRun(params?.runId);
  // A new run that the server refused has an id, and is in nobody's copy.
  if (params?.runId && !run && !params.entryId) return <MissingRun />;
  return <RunForm run={run} params={params} />;
}
