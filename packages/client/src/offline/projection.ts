import {
  applyDogCommand,
  applyFosterCommand,
  applyRunCommand,
  isDogCommand,
  isFosterCommand,
  Refusal,
  runWithoutDeletedDog,
  runWithRenamedDog,
  type DogCommand,
  type DogSlot,
  type Foster,
  type Run,
  type Slot,
  type WriteContext,
} from '@dogear/domain';
import type { Phone } from './phone.ts';
import type { QueueEntry } from './state.ts';

// Stamps are already by the server's clock, so none is cut back on the phone.
const END_OF_TIME = '9999-12-31T00:00:00.000Z';

/** What each queued command made of its dog, so that an edit does not redo a whole offline day. */
const lastApplied = new WeakMap<DogCommand, { before: DogSlot; after: DogSlot }>();

const itemIn = <Item extends object>(slot: Item | string | undefined) =>
  typeof slot === 'object' ? slot : undefined;

/** What the server's copy becomes once some queued commands reach it. It changes nothing itself. */
export class Projection {
  private readonly dogs = new Map<string, DogSlot>();
  private readonly fosters = new Map<string, Slot<Foster>>();
  private readonly runs = new Map<string, Slot<Run>>();

  constructor(private readonly phone: Phone) {}

  /** Undefined also for a dog whose file is not in memory. */
  dog(id: string): DogSlot {
    return this.dogs.get(id) ?? this.phone.copy.files.get(id);
  }

  foster(id: string): Slot<Foster> {
    return this.fosters.get(id) ?? this.phone.copy.fosters.get(id);
  }

  run(id: string): Slot<Run> {
    return this.runs.get(id) ?? this.phone.copy.runs.get(id);
  }

  allFosters(): Foster[] {
    return over(this.phone.copy.fosters.values(), this.fosters);
  }

  allRuns(): Run[] {
    return over(this.phone.copy.runs.values(), this.runs);
  }

  private listedDog(id: string) {
    const slot = this.dogs.get(id);
    return slot ? itemIn(slot)?.dog : this.phone.copy.dogs.get(id);
  }

  private dogCountOf(fosterId: string): number {
    const ids = new Set([
      ...this.phone.copy.dogs.values().map(({ id }) => id),
      ...this.dogs.keys(),
    ]);
    return [...ids].filter((id) => this.listedDog(id)?.fosterId === fosterId).length;
  }

  private carryToRuns(command: DogCommand, rescueId: string): void {
    const { dogId } = command;
    const renames = command.type === 'updateDog' && command.body.name !== undefined;
    if (!renames && command.type !== 'deleteDog') return;
    const name = this.listedDog(dogId)?.name;
    for (const run of this.allRuns()) {
      if (!run.dogRefs.some((ref) => ref.dogId === dogId)) continue;
      const next = name
        ? runWithRenamedDog(run, dogId, name)
        : runWithoutDeletedDog(run, dogId, rescueId);
      this.runs.set(run.id, next ?? 'deleted');
    }
  }

  private dogAfter(command: DogCommand, context: WriteContext): DogSlot {
    const before = this.dog(command.dogId);
    const last = lastApplied.get(command);
    if (last && last.before === before) return last.after;

    let dependsOnFosters = false;
    const fosterName = (id: string) => {
      dependsOnFosters = true;
      return itemIn(this.foster(id))?.name;
    };
    const { file: after } = applyDogCommand(before, command, { ...context, fosterName });
    if (!dependsOnFosters) lastApplied.set(command, { before, after });
    return after;
  }

  /** Applies one command by the server's own rules, or throws their `Refusal`. */
  apply({ command, today }: Pick<QueueEntry, 'command' | 'today'>): void {
    const { copy, store, device } = this.phone;
    const actor = store.getState().member;
    const context = { actor, now: END_OF_TIME, latestDay: today, newId: device.newId };

    if (isDogCommand(command)) {
      this.dogs.set(command.dogId, this.dogAfter(command, context));
      this.carryToRuns(command, actor.rescueId);
    } else if (isFosterCommand(command)) {
      const { fosterId } = command;
      const dogCount = command.type === 'deleteFoster' ? this.dogCountOf(fosterId) : 0;
      const { foster } = applyFosterCommand(this.foster(fosterId), command, {
        ...context,
        dogCount,
      });
      this.fosters.set(fosterId, foster);
    } else {
      const { run } = applyRunCommand(this.run(command.runId), command, {
        ...context,
        dogName: (id) => (this.listedDog(id)?.draft ? undefined : this.listedDog(id)?.name),
        isPartner: (id) =>
          Boolean(
            copy
              .team()
              ?.connections.some((link) => link.rescue.id === id && link.status === 'accepted'),
          ),
      });
      this.runs.set(command.runId, run);
    }
  }

  /** Applies those of the entries that still apply. The server has the last word on the others. */
  replay(entries: QueueEntry[]): this {
    for (const entry of entries) {
      try {
        if (!entry.refusal) this.apply(entry);
      } catch (error) {
        if (!(error instanceof Refusal)) throw error;
      }
    }
    return this;
  }
}

function over<Item extends { id: string }>(stored: Item[], changed: Map<string, Slot<Item>>) {
  const unchanged = stored.filter(({ id }) => !changed.has(id));
  return unchanged.concat([...changed.values()].flatMap((slot) => itemIn(slot) ?? []));
}
