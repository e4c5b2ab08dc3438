import { RunPage } from '@/components/transport/RunPage';
import type { ScreenProps } from '@/lib/routes/routes';

export const RunScreen = ({ route }: ScreenProps<'Run'>) => <RunPage runId={route.params.runId} />;
