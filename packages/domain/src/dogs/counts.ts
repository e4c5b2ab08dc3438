import { z } from 'zod';
import { dogStatuses, isCounted, type DogStatus, type Standing } from './dog.ts';

export const statusCountsSchema = z.record(z.enum(dogStatuses), z.number());
export type StatusCounts = Record<DogStatus, number>;

export function countStatuses(dogs: Iterable<Standing>): StatusCounts {
  const counts = { Available: 0, Pending: 0, Adopted: 0, InFoster: 0, OnHold: 0 };
  for (const dog of dogs) if (isCounted(dog)) counts[dog.status] += 1;
  return counts;
}
