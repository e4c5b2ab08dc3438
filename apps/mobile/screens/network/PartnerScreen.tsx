import { PartnerPage } from '@/components/network/PartnerPage';
import type { ScreenProps } from '@/lib/routes/routes';

export const PartnerScreen = ({ route }: ScreenProps<'Partner'>) => (
  <PartnerPage rescueId={route.params.rescueId} />
);
