import { DogPage } from '@/components/dogs/DogPage';
import type { ScreenProps } from '@/lib/routes/routes';

export const DogScreen = ({ route }: ScreenProps<'Dog'>) => <DogPage dogId={route.params.dogId} />;
