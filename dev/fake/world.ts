import {
  derivedId,
  Refusal,
  type DogSlot,
  type Foster,
  type Instant,
  type KeptPictures,
  type Link,
  type Rescue,
  type Role,
  type Run,
  type Slot,
  type SubjectKind,
} from '@dogear/domain';

export interface FakeAccount {
  uid: string;
  email: string;
  password: string;
  displayName: string;
  membership?: { rescueId: string; role: Role };
  reset?: { code: string; expiresAt: Instant };
}

export interface Subject {
  kind: SubjectKind;
  id: string;
}

export interface FakeRescue {
  profile: Required<Rescue>;
  teamRevision: number;
  /** The last change to each subject, by its id. */
  changes: Map<string, Subject & { revision: number }>;
}

export interface Owned<Held> {
  rescueId: string;
  slot: Held;
}

/** All that the fake backend stores. */
export class World {
  readonly accounts = new Map<string, FakeAccount>();
  /** The account's uid, by token. */
  readonly signIns = new Map<string, string>();
  readonly rescues = new Map<string, FakeRescue>();
  readonly dogs = new Map<string, Owned<DogSlot>>();
  /** The dog's id, by the id of each record, document and adopter that it has ever had. */
  readonly dogOfPart = new Map<string, string>();
  /** By the id of the draft that was discarded. */
  readonly keptPictures = new Map<string, KeptPictures>();
  readonly fosters = new Map<string, Owned<Slot<Foster>>>();
  readonly runs = new Map<string, Slot<Run>>();
  readonly links = new Map<string, Link>();
  /** What came of each write, by its author, route and idempotency key. */
  readonly receipts = new Map<string, unknown>();
  /** What each sync cursor has covered, and what it still has to bring. */
  readonly cursors = new Map<string, { revision: number; waiting: Subject[] }>();
  revision = 0;
  private minted = 0;

  constructor(
    readonly now: () => Instant,
    readonly filesPerPage: number,
  ) {}

  readonly newId = () => derivedId('fake backend', String(this.minted++));

  readonly newCode = () => this.newId().slice(0, 8).toUpperCase();

  rescue(rescueId: string): FakeRescue {
    const rescue = this.rescues.get(rescueId);
    if (!rescue) throw new Refusal('notFound', 'There is no such rescue.');
    return rescue;
  }

  noteChange(rescueId: string, subject: Subject): void {
    this.rescues.get(rescueId)?.changes.set(subject.id, { ...subject, revision: ++this.revision });
  }

  noteTeamChange(...rescueIds: string[]): void {
    for (const rescueId of rescueIds) this.rescue(rescueId).teamRevision = ++this.revision;
  }
}

/** What a rescue holds under an id. Another rescue's id is refused. */
export function ownSlot<Held>(held: Map<string, Owned<Held>>, id: string, rescueId: string) {
  const owned = held.get(id);
  if (owned && owned.rescueId !== rescueId) {
    throw new Refusal('forbidden', 'This belongs to another rescue.');
  }
  return owned?.slot;
}

/** All that a rescue holds, without the marks of what it deleted. */
export const ownItems = <Held>(held: Map<string, Owned<Held>>, rescueId: string) =>
  [...held.values()]
    .filter((owned) => owned.rescueId === rescueId)
    .map(({ slot }) => slot)
    .filter((slot): slot is Extract<Held, object> => typeof slot === 'object');
