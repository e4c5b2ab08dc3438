import {
  byDogName,
  compareText,
  foldText,
  isDogCommand,
  summarize,
  type DogFile,
  type DogSummary,
  type Foster,
} from '@dogear/domain';
import { compact } from 'es-toolkit/array';
import { memoize } from 'es-toolkit/function';
import { mapValues } from 'es-toolkit/object';
import { isEqual } from 'es-toolkit/predicate';
import type { Phone } from './phone.ts';
import { Projection } from './projection.ts';
import type { QueueEntry, RescueState } from './state.ts';

/** The old value where nothing changed, so that screens which read it do not draw again. */
const unlessEqual = <Value>(shown: Value, next: Value) => (isEqual(shown, next) ? shown : next);

/** Likewise part by part, so that a new weight does not draw a dog's records again. */
const keepingEqualParts = (shown: DogFile, next: DogFile) =>
  unlessEqual(shown, mapValues(next, (part, name) => unlessEqual(shown[name], part)) as DogFile);

const foldName = memoize(foldText);

export const dogIdsIn = (entries: Pick<QueueEntry, 'command'>[]) =>
  entries.flatMap(({ command }) => (isDogCommand(command) ? [command.dogId] : []));

/** The list of dogs, in name order, once some have come, changed or gone. */
function listWith(changed: Map<string, DogSummary | undefined>, { dogs, dogsById }: RescueState) {
  const arrived = compact([...changed.values()]);
  const [only] = changed.size === 1 ? arrived : [];
  // The list is in order but for its tail, so this sort is one pass.
  if (!only) return [...dogs.filter(({ id }) => !changed.has(id)), ...arrived].sort(byDogName);

  const list = dogs.slice();
  const before = dogsById.get(only.id);
  const from = before ? list.indexOf(before) : -1;
  if (before) list.splice(from, 1);
  const stays = before && byDogName(before, only) === 0;
  const to = stays ? from : list.findLastIndex((dog) => byDogName(dog, only) < 0) + 1;
  list.splice(to, 0, only);
  return list;
}

function projectDogs({ store, copy, shownDogs }: Phone, projection: Projection, dogIds: string[]) {
  const shown = store.getState();
  const files = new Map(shown.files);
  const changed = new Map<string, DogSummary | undefined>();
  for (const id of new Set(dogIds)) {
    const slot = projection.dog(id);
    let summary: DogSummary | undefined = copy.dogs.get(id);
    if (typeof slot === 'object') {
      files.set(id, keepingEqualParts(files.get(id) ?? slot, slot));
      summary = summarize(slot);
    } else {
      files.delete(id);
      if (slot) summary = undefined;
    }
    const before = shown.dogsById.get(id);
    if (!isEqual(before, summary && before ? { ...before, ...summary } : summary)) {
      changed.set(id, summary);
    }
  }
  if (changed.size === 0) return { files };

  const dogs = listWith(changed, shown);
  for (const [id, summary] of changed) {
    if (summary) shownDogs.set(id, summary);
    else shownDogs.delete(id);
  }
  const dogsById = { get: shownDogs.get.bind(shownDogs), has: shownDogs.has.bind(shownDogs) };
  return { files, dogs, dogsById };
}

function inNameOrder(fosters: Foster[], shown: Foster[]): Foster[] {
  const shownById = new Map(shown.map((foster) => [foster.id, foster]));
  const isShown = (foster: Foster) => isEqual(foster, shownById.get(foster.id));
  if (fosters.length === shown.length && fosters.every(isShown)) return shown;
  return fosters
    .map((foster) => ({ foster, key: `${foldName(foster.name)} ${foster.id}` }))
    .sort((a, b) => compareText(a.key, b.key))
    .map(({ foster }) => foster);
}

/** Shows the server's copy with the queue over it. Of the dogs, only those named are looked at again. */
export function publish(phone: Phone, dogIds: string[], queue = phone.queue.all()): void {
  const shown = phone.store.getState();
  const team = phone.copy.team();
  const projection = new Projection(phone).replay(queue);
  const runs = projection.allRuns().sort((a, b) => compareText(a.date + a.id, b.date + b.id));
  const member = team?.members.find(({ uid }) => uid === shown.member.uid) ?? shown.member;

  phone.store.setState({
    ...(dogIds.length > 0 && projectDogs(phone, projection, dogIds)),
    fosters: inNameOrder(projection.allFosters(), shown.fosters),
    runs: unlessEqual(shown.runs, runs),
    member: unlessEqual(shown.member, member),
    team,
  });
}
