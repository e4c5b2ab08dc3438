import type { z } from 'zod';
import type { DocumentLabel, DogDocument } from '../documents/document.ts';
import { accountEndpoints } from './account-endpoints.ts';
import { dogEndpoints } from './dog-endpoints.ts';
import { networkEndpoints } from './network-endpoints.ts';
import { placementEndpoints } from './placement-endpoints.ts';

/** Every JSON route. The server, its OpenAPI document, the HTTP client and the fake all read it. */
export const endpoints = {
  ...accountEndpoints,
  ...dogEndpoints,
  ...placementEndpoints,
  ...networkEndpoints,
};

type Endpoints = typeof endpoints;
export type EndpointName = keyof Endpoints;

type IdsIn<Route> = Route extends `${string}:${infer Rest}`
  ? Rest extends `${infer Id}/${infer Tail}`
    ? Id | IdsIn<Tail>
    : Rest
  : never;

type PathIds<Name extends EndpointName> = Record<IdsIn<Endpoints[Name]['route']>, string>;

/** A request as a caller writes it: the ids of its path, with its `body` or `query`. */
export type ApiRequest<Name extends EndpointName> = PathIds<Name> &
  (Endpoints[Name] extends { body: infer Body } ? { body: z.input<Body> } : unknown) &
  (Endpoints[Name] extends { query: infer Query } ? { query?: z.input<Query> } : unknown);

/** A request once its schemas have read it. */
export type ParsedRequest<Name extends EndpointName> = PathIds<Name> &
  (Endpoints[Name] extends { body: infer Body } ? { body: z.output<Body> } : unknown) &
  (Endpoints[Name] extends { query: infer Query } ? { query: z.output<Query> } : unknown);

export type ApiAnswer<Name extends EndpointName> = Endpoints[Name] extends { answer: infer Answer }
  ? z.output<Answer>
  : undefined;

export interface CallOptions {
  idempotencyKey?: string;
}

export interface UploadRequest {
  /** The document's id, minted by the sender so that a repeat stores nothing twice. */
  id: string;
  dogId: string;
  label: DocumentLabel;
  /** Where the device keeps the picture until it is sent. */
  localUri: string;
}

/** No answer came, so the request may or may not have been carried out. */
export class Unreachable extends Error {
  override readonly name = 'Unreachable';

  constructor(options?: ErrorOptions) {
    super('The server could not be reached.', options);
  }
}

/** The backend as the app sees it. A call rejects with a `Refusal` or with `Unreachable`. */
export interface DogearApi {
  call<Name extends EndpointName>(
    name: Name,
    request: ApiRequest<Name>,
    options?: CallOptions,
  ): Promise<ApiAnswer<Name>>;
  upload(request: UploadRequest): Promise<DogDocument>;
}
