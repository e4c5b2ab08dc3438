import { useRef, useState } from 'react';
import { reportFailure } from '@/lib/feedback/failure';

/** Most work ends sooner, and drawing a spinner for it would only flicker and slow it down. */
const BUSY_AFTER_MS = 200;

/** Runs a tap's work once at a time. A failure shows a toast, unless `explain` shows it elsewhere. */
export function useAction<Args extends unknown[]>(
  work: (...args: Args) => unknown,
  explain?: (error: unknown) => boolean,
) {
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  async function run(...args: Args): Promise<void> {
    if (running.current) return;
    running.current = true;
    const lasting = setTimeout(() => setBusy(true), BUSY_AFTER_MS);
    try {
      await work(...args);
    } catch (error) {
      if (!explain?.(error)) reportFailure(error, () => void run(...args));
    }
    running.current = false;
    clearTimeout(lasting);
    setBusy(false);
  }
  return { run, busy, isRunning: () => running.current };
}
