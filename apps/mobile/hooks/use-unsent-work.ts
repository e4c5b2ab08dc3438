import { spellUnsentWork } from '@/lib/changes/unsent';
import { useRescue } from './use-rescue';

export const useUnsentWork = () => useRescue(spellUnsentWork);
