import type { LocalRescue } from '@dogear/client';
import { useEffect } from 'react';
import { reportFailure } from '@/lib/feedback/failure';
import { resumeInterruptedPick } from '@/lib/pictures/interrupted-pick';

export function useInterruptedPick(rescue: LocalRescue): void {
  useEffect(() => void resumeInterruptedPick(rescue).catch(reportFailure), [rescue]);
}
