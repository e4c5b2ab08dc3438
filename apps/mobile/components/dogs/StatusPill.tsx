import type { DogFilter } from '@dogear/domain';
import { Pill } from '@/components/ui/Pill';
import { t } from '@/lib/i18n';
import { statusLooks } from './status-looks';

export const StatusPill = ({ status }: { status: DogFilter }) => (
  <Pill label={t(`dogs.status.${status}`)} {...statusLooks[status]} />
);
