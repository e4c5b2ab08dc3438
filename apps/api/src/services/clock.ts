import type { Instant } from '@dogear/domain';

export const HOUR_MS = 60 * 60 * 1000;
export const DAY_MS = 24 * HOUR_MS;

export const instantIn = (milliseconds: number): Instant =>
  new Date(Date.now() + milliseconds).toISOString();

export const thisInstant = () => instantIn(0);
