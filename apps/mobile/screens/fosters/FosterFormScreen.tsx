import { useState } from 'react';
import { FosterForm } from '@/components/fosters/FosterForm';
import { MissingFoster } from '@/components/fosters/MissingFoster';
import { useFoster } from '@/hooks/use-fosters';
import type { ScreenProps } from '@/lib/routes/routes';

export function FosterFormScreen({ route }: ScreenProps<'FosterForm'>) {
  const params = route.params ?? {};
  const foster = useFoster(params.fosterId);
  // The form keeps the foster that it opened with, whatever a teammate does meanwhile.
  const [opened, setOpened] = useState(foster);
  const awaited = params.fosterId && !params.entryId && !opened;
  if (awaited && foster) setOpened(foster);
  return awaited ? <MissingFoster /> : <FosterForm opened={opened} {...params} />;
}
