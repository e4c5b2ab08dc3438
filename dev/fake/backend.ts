import {
  endpoints,
  parseOrRefuse,
  type ApiAnswer,
  type Endpoint,
  type EndpointName,
  type ParsedRequest,
} from '@dogear/domain';
import { accountHandlers } from './accounts.ts';
import { Caller, type Handlers } from './caller.ts';
import { underConditions, type FakeDevice } from './device.ts';
import { dogHandlers, storeUpload } from './dogs.ts';
import { fosterHandlers } from './fosters.ts';
import { networkHandlers } from './network.ts';
import { runHandlers } from './runs.ts';
import { sync } from './sync.ts';
import { teamHandlers } from './team.ts';
import { World } from './world.ts';

const handlers: Handlers = {
  ...accountHandlers,
  ...teamHandlers,
  ...dogHandlers,
  ...fosterHandlers,
  ...runHandlers,
  ...networkHandlers,
  sync,
};

export interface FakeBackendOptions {
  /** The backend's clock: a date, milliseconds or an ISO instant. */
  now?: () => Date | number | string;
  /** How many dogs' files one page of sync holds. */
  filesPerPage?: number;
}

export interface FakeBackend {
  connect(device: { token: () => string | null }): FakeDevice;
}

/** As over HTTP, the two sides share no objects and lose every `undefined`. */
const overTheWire = (value: unknown) => JSON.parse(JSON.stringify(value));

function answer<Name extends EndpointName>(name: Name, request: unknown, caller: Caller) {
  const endpoint: Endpoint = endpoints[name];
  caller.admit(endpoint.access);
  const { body, query = {}, ...ids } = overTheWire(request);
  const parsed: ParsedRequest<Name> = {
    ...ids,
    ...(endpoint.body && { body: parseOrRefuse(endpoint.body, body) }),
    ...(endpoint.query && { query: parseOrRefuse(endpoint.query, query) }),
  };
  const result = handlers[name](parsed, caller);
  return endpoint.answer?.parse(overTheWire(result)) as ApiAnswer<Name>;
}

/** Dogear's backend in memory. Every device connected to it sees the same data. */
export function createFakeBackend({
  now = () => Date.now(),
  filesPerPage = 100,
}: FakeBackendOptions = {}): FakeBackend {
  const world = new World(() => new Date(now()).toISOString(), filesPerPage);
  return {
    connect: ({ token }) =>
      underConditions({
        call: async (name, request, { idempotencyKey } = {}) =>
          answer(name, request, new Caller(world, token() ?? '', idempotencyKey)),
        upload: async (request) =>
          overTheWire(storeUpload(request, new Caller(world, token() ?? ''))),
      }),
  };
}
