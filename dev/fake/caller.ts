import {
  derivedId,
  latestDayOnEarth,
  Refusal,
  type Access,
  type ApiAnswer,
  type EndpointName,
  type Member,
  type ParsedRequest,
  type WriteContext,
} from '@dogear/domain';
import type { FakeAccount, World } from './world.ts';

export const notSignedIn = () => new Refusal('notSignedIn', 'Sign in to go on.');

export const memberOf = ({ uid, displayName, membership }: FakeAccount): Member | undefined =>
  membership && { uid, displayName, ...membership };

/** One request's view of the world. */
export class Caller {
  constructor(
    readonly world: World,
    readonly token: string,
    private readonly idempotencyKey?: string,
  ) {}

  get account(): FakeAccount {
    const account = this.world.accounts.get(this.world.signIns.get(this.token) ?? '');
    if (!account) throw notSignedIn();
    return account;
  }

  get member(): Member {
    const member = memberOf(this.account);
    if (!member) throw new Refusal('noRescue', 'Create a rescue or join one first.');
    return member;
  }

  get rescueId(): string {
    return this.member.rescueId;
  }

  get context(): WriteContext {
    const now = this.world.now();
    return { actor: this.member, now, latestDay: latestDayOnEarth(now), newId: this.world.newId };
  }

  /** Whoever passed the check, which throws if the caller may not. */
  admit(access: Access = 'member'): FakeAccount | Member | null {
    if (access === 'anyone') return null;
    if (access === 'account') return this.account;
    if (access === 'admin' && this.member.role !== 'admin') {
      throw new Refusal('adminOnly', 'Only an admin can do this.');
    }
    return this.member;
  }

  /** The id for a create that brings none. A repeat gets the same one. */
  idOfCreation(): string {
    const key = this.idempotencyKey;
    return key ? derivedId(this.account.uid, key) : this.world.newId();
  }

  /** Writes, unless this request's key has been seen. A repeat gets the first time's result. */
  once<Result>(write: () => Result): Result {
    if (!this.idempotencyKey) return write();
    const { receipts } = this.world;
    const receipt = `${this.account.uid} ${this.idempotencyKey}`;
    if (!receipts.has(receipt)) receipts.set(receipt, write());
    return receipts.get(receipt) as Result;
  }

  /** As `once`, for a command, whose result is the fields that it lost. */
  writeOnce(write: () => string[] | undefined): { lostFields?: string[] } {
    const lostFields = this.once(write) ?? [];
    return lostFields.length > 0 ? { lostFields } : {};
  }
}

export type Handler<Name extends EndpointName> = (
  request: ParsedRequest<Name>,
  caller: Caller,
) => ApiAnswer<Name> extends undefined ? void : ApiAnswer<Name>;

export type Handlers = { [Name in EndpointName]: Handler<Name> };

export const pageOf = <Item>(items: Item[], { offset, limit }: { offset: number; limit: number }) =>
  items.slice(offset, offset + limit);
