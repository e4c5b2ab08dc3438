import { useRef, useState } from 'react';
import { reportFailure } from '@/lib/feedback/failure';

/** Runs a tap's work once at a time. A failure shows a toast, unless `explain` shows it elsewhere. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => unknown,
  explain?: (error: unknown) => boolean,
) {
  const [busy, setBusy] = useState(false);
  // State would come too late for a double tap.
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await work(...args);
    } catch (error) {
      if (!explain?.(error)) reportFailure(error, () => void run(...args));
    }
    running.current = false;
    setBusy(false);
  }
  return { run, busy };
}
