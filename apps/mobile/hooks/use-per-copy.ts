import type { LocalRescue } from '@dogear/client';
import { useState } from 'react';
import { useLocalRescue } from './use-rescue';

/** What `open` makes of the phone's copy: once, and again when a tab takes back and reopens it. */
export function usePerCopy<Opened>(open: (rescue: LocalRescue) => Opened): Opened {
  const rescue = useLocalRescue();
  const [held, setHeld] = useState(() => ({ rescue, opened: open(rescue) }));
  if (held.rescue !== rescue) setHeld({ rescue, opened: open(rescue) });
  return held.opened;
}
