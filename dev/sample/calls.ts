import type { ApiRequest, Day, EndpointName } from '@dogear/domain';

export type SampleCall<Names extends EndpointName = EndpointName> = {
  [Name in Names]: { name: Name; request: ApiRequest<Name> };
}[Names];

export interface SampleDog {
  id: string;
  name: string;
  /** To be made in order. The first is the intake. */
  calls: SampleCall[];
}

export interface SampleRescue {
  /** To be made before any dog's calls. */
  fosters: SampleCall[];
  dogs: SampleDog[];
}

type Intake = ApiRequest<'finishIntake'>['body'];
export type Profile = Omit<Intake, 'updatedAt' | 'today' | 'records'> & { name: string };
export type Entry = NonNullable<Intake['records']>[number];
export type Person = Pick<
  ApiRequest<'createFoster'>['body'],
  'name' | 'phone' | 'email' | 'address' | 'notes'
>;

/** The stamp of a write made on a day. */
export const stampOn = (today: Day) => ({ today, updatedAt: `${today}T00:00:00.000Z` });
