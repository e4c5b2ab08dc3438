import type { Progress } from '../backup/site.ts';

const REPEAT_AFTER_MS = 2_000;

let last = { doing: '', at: 0 };

/** A line for each stage, and another every few seconds while it counts. */
export const showProgress: Progress = (doing, done, total) => {
  if (doing === last.doing && (!total || Date.now() - last.at < REPEAT_AFTER_MS)) return;
  const count = doing === last.doing ? `: ${done} of ${total}` : '';
  console.error(`▸ ${doing}${count}`);
  last = { doing, at: Date.now() };
};
