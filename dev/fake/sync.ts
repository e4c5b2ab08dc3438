import { isInCare, rescuesOnRun, type DogFile, type SyncPage } from '@dogear/domain';
import type { Caller, Handler } from './caller.ts';
import { connectionsOf } from './network.ts';
import { membersOf, rescueOf } from './team.ts';
import type { Subject } from './world.ts';

/** What became of each subject, as the caller may see it. */
function readSubjects({ world, rescueId }: Caller, subjects: Subject[]) {
  const found: Pick<SyncPage, 'files' | 'fosters' | 'runs' | 'gone'> = {
    files: [],
    fosters: [],
    runs: [],
    gone: [],
  };
  for (const { kind, id } of subjects) {
    const file = kind === 'dog' && world.dogs.get(id)?.slot;
    const foster = kind === 'foster' && world.fosters.get(id)?.slot;
    const run = kind === 'run' && world.runs.get(id);
    if (typeof file === 'object') found.files.push(file);
    else if (typeof foster === 'object') found.fosters.push(foster);
    else if (typeof run === 'object' && rescuesOnRun(run).includes(rescueId)) found.runs.push(run);
    else found.gone.push({ kind, id });
  }
  return found;
}

const isPast = ({ dog }: DogFile) => !dog.draft && !isInCare(dog);

/** The first page holds everything but the files that do not fit, which later pages bring. */
export const sync: Handler<'sync'> = ({ query }, caller) => {
  const { world, rescueId } = caller;
  const { changes, teamRevision } = world.rescue(rescueId);
  const known = world.cursors.get(`${rescueId} ${query.since}`);
  const since = known?.revision ?? 0;
  const resumed = known && known.waiting.length > 0;

  const changed = [...changes.values()].filter(({ revision }) => revision > since);
  const { files, gone, ...others } = readSubjects(caller, resumed ? known.waiting : changed);
  files.sort((a, b) => Number(isPast(a)) - Number(isPast(b)));
  const waiting = files
    .splice(world.filesPerPage)
    .map(({ dog }): Subject => ({ kind: 'dog', id: dog.id }));

  const revision = resumed ? since : world.revision;
  const cursor = waiting.length > 0 ? world.newId() : String(revision);
  world.cursors.set(`${rescueId} ${cursor}`, { revision, waiting });
  const changedMeanwhile = Boolean(resumed) && (changed.length > 0 || teamRevision > since);
  const team = () => ({
    rescue: rescueOf(caller),
    members: membersOf(caller),
    connections: connectionsOf(caller),
  });
  return {
    cursor,
    more: waiting.length > 0 || changedMeanwhile,
    reset: !known,
    now: world.now(),
    files,
    ...others,
    gone: known ? gone : [],
    team: !resumed && teamRevision > since ? team() : undefined,
  };
};
