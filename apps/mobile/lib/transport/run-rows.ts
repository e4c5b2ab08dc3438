import { isRunOver, runStatuses, type Run, type RunStatus } from '@dogear/domain';
import { partition } from 'es-toolkit/array';

export type RunRow = { id: string } & (
  | { kind: 'heading'; status: RunStatus }
  | { kind: 'fold'; count: number }
  | { kind: 'run'; run: Run }
);

/** From runs in date order: those still to come, soonest first, then past ones, latest first. */
export function nearestFirst(runs: Run[]): Run[] {
  const [over, coming] = partition(runs, isRunOver);
  return [...coming, ...over.reverse()];
}

/** The Transport tab's list: each status under its heading, and cancelled runs behind a fold. */
export function runRows(runs: Run[], showCancelled: boolean): RunRow[] {
  const ordered = nearestFirst(runs);
  return runStatuses.flatMap((status): RunRow[] => {
    const rows = ordered
      .filter((run) => run.status === status)
      .map((run): RunRow => ({ id: run.id, kind: 'run', run }));
    if (rows.length === 0) return [];
    if (status !== 'cancelled') return [{ id: status, kind: 'heading', status }, ...rows];
    return [{ id: status, kind: 'fold', count: rows.length }, ...(showCancelled ? rows : [])];
  });
}
