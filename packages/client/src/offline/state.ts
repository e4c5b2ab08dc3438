import type {
  Command,
  Day,
  DogFile,
  DogSummary,
  Foster,
  HistoryEntry,
  Instant,
  Member,
  RawAnswers,
  RefusalBody,
  Run,
  Team,
  UploadRequest,
} from '@dogear/domain';

/** Something that exists only on this phone. `at` is when it was made, and keeps such things in order. */
export interface OwnItem {
  id: string;
  at: Instant;
}

/** An edit on its way to the server. Its id is its idempotency key. */
export interface QueueEntry extends OwnItem {
  command: Command;
  today: Day;
  /** What the dog, foster or run was called, for when it is no longer there to ask. */
  subjectName: string;
  refusal?: RefusalBody;
  /** The server broke on it without judging it, so it is still shown, and tried again at each sync. */
  faulted?: boolean;
}

/** Tells an author that a teammate's change prevailed over theirs. */
export type Notice = OwnItem & { subjectName: string } & (
    | { kind: 'lost'; command: Command; lostFields: string[] }
    | { kind: 'overridden'; dogId: string; move: HistoryEntry }
  );

export interface Upload extends OwnItem, UploadRequest {
  fileName: string;
  failures: number;
  /** Why it stopped trying. */
  failure?: string;
}

export interface LocalDraft extends OwnItem {
  step: number;
  answers: RawAnswers;
  /** The answers changed here since the draft was last queued to the server. */
  unshared: string[];
  /** A teammate discarded it, so it lives on this phone alone until it is finished. */
  discarded?: boolean;
}

export type ServerReach = 'online' | 'offline' | 'troubled';

/** The rescue as this phone shows it: the server's copy, with the queue applied over it. */
export interface RescueState {
  member: Member;
  /** Every dog, drafts and closed files too, in name order. */
  dogs: DogSummary[];
  /** An edit does not copy it, so it gives the latest dogs from an earlier state too. */
  dogsById: Pick<Map<string, DogSummary>, 'get' | 'has'>;
  /** Drafts, dogs with queued edits, and those asked for with `loadFile`. */
  files: ReadonlyMap<string, DogFile>;
  /** In name order. */
  fosters: Foster[];
  /** In date order. */
  runs: Run[];
  team: Team | null;
  /** The first pull has ended, so the phone holds every dog. */
  complete: boolean;
  reach: ServerReach;
  queue: QueueEntry[];
  notices: Notice[];
  uploads: Upload[];
  drafts: LocalDraft[];
}

export type RescueEvent =
  | { type: 'refused' | 'notSent'; entry: QueueEntry }
  | { type: 'notice'; notice: Notice }
  | { type: 'uploadFailed'; upload: Upload }
  | { type: 'signedOut' | 'removed' }
  | { type: 'fault'; error: unknown };
