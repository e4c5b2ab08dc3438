import {
  commandTypes,
  endpoints,
  parseOrRefuse,
  splitRoute,
  type ApiAnswer,
  type DogearApi,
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

const commands: EndpointName[] = Object.values(commandTypes).flat();

/** A command's repeat reads its answer afresh. Any other write's is given the first answer. */
function keepsItsAnswer(name: EndpointName): boolean {
  const endpoint: Endpoint = endpoints[name];
  const writes = splitRoute(endpoint).method !== 'GET';
  return writes && endpoint.access !== 'anyone' && !commands.includes(name);
}

function apiOf(world: World, token: () => string | null): DogearApi {
  return {
    async call(name, request, { idempotencyKey } = {}) {
      const endpoint: Endpoint = endpoints[name];
      const { body, query = {}, ...ids } = overTheWire(request);
      const route = endpoint.route.replace(/:(\w+)/g, (_, id: string) => ids[id]);
      const caller = new Caller(
        world,
        token() ?? '',
        idempotencyKey && `${route} ${idempotencyKey}`,
      );
      function handle() {
        caller.admit(endpoint.access);
        const parsed: ParsedRequest<typeof name> = {
          ...ids,
          ...(endpoint.body && { body: parseOrRefuse(endpoint.body, body) }),
          ...(endpoint.query && { query: parseOrRefuse(endpoint.query, query) }),
        };
        return handlers[name](parsed, caller);
      }
      const result = keepsItsAnswer(name) ? caller.once(handle) : handle();
      return endpoint.answer?.parse(overTheWire(result)) as ApiAnswer<typeof name>;
    },
    upload: async (request) => overTheWire(storeUpload(request, new Caller(world, token() ?? ''))),
  };
}

/** Dogear's backend in memory. Every device connected to it sees the same data. */
export function createFakeBackend({
  now = () => Date.now(),
  filesPerPage = 100,
}: FakeBackendOptions = {}): FakeBackend {
  const world = new World(() => new Date(now()).toISOString(), filesPerPage);
  return { connect: ({ token }) => underConditions(apiOf(world, token)) };
}
