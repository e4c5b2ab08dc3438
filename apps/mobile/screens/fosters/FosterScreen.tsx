import { FosterPage } from '@/components/fosters/FosterPage';
import type { ScreenProps } from '@/lib/routes/routes';

export const FosterScreen = ({ route, navigation }: ScreenProps<'Foster'>) => (
  <FosterPage fosterId={route.params.fosterId} onDeleted={() => navigation.goBack()} />
);
