import { noop } from 'es-toolkit/function';

// A browser can only buzz the whole phone.
export const feelChoice = noop;
export const feelOutcome = noop;
