import type { DogSummary } from '@dogear/domain';
import { Initial } from '@/components/ui/Initial';

export const DogAvatar = ({ dog, diameter }: { dog: DogSummary; diameter?: number }) => (
  <Initial name={dog.name} diameter={diameter} />
);
