import type { ClosureKind, Day, DogStatus, EndReason } from '@dogear/domain';
import {
  stampOn,
  type Entry,
  type Person,
  type Profile,
  type SampleCall,
  type SampleDog,
} from './calls.ts';
import { daysBefore } from './records.ts';

interface Arrival {
  id: string;
  today: Day;
  daysAgo: number;
  profile: Profile;
  records: Entry[];
}

/** A dog's time with the rescue as API calls. Each move says how many days ago it was. */
export class Story implements SampleDog {
  readonly id: string;
  readonly name: string;
  readonly calls: SampleCall[] = [];

  constructor(readonly arrival: Arrival) {
    const { id, daysAgo, profile, records } = arrival;
    this.id = id;
    this.name = profile.name;
    this.add({ name: 'finishIntake', request: this.request(daysAgo, { ...profile, records }) });
  }

  private request<const Body>(daysAgo: number, body: Body) {
    const stamp = stampOn(daysBefore(this.arrival.today, daysAgo));
    return { dogId: this.id, body: { ...body, ...stamp } };
  }

  private add(call: SampleCall) {
    this.calls.push(call);
    return this;
  }

  becomes(daysAgo: number, status: DogStatus) {
    return this.add({ name: 'updateDog', request: this.request(daysAgo, { status }) });
  }

  fostered(daysAgo: number, fosterId: string) {
    const { body } = this.request(daysAgo, { dogId: this.id });
    return this.add({ name: 'placeDog', request: { fosterId, body } });
  }

  appliedFor(daysAgo: number, applicant: Person) {
    return this.add({ name: 'addAdopter', request: this.request(daysAgo, applicant) });
  }

  applicationEnded(daysAgo: number, reason: EndReason, note = '') {
    return this.add({ name: 'endApplication', request: this.request(daysAgo, { reason, note }) });
  }

  adopted(daysAgo: number) {
    return this.add({ name: 'markAdopted', request: this.request(daysAgo, {}) });
  }

  returned(daysAgo: number, note: string) {
    const body = { status: 'Available', leavingAdopted: { reason: 'returned', note } } as const;
    return this.add({ name: 'updateDog', request: this.request(daysAgo, body) });
  }

  closed(daysAgo: number, kind: ClosureKind, note = '') {
    return this.add({ name: 'closeFile', request: this.request(daysAgo, { kind, note }) });
  }
}
