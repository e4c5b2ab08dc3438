import type { ApiAnswer, EndpointName, endpoints, ParsedRequest } from '@dogear/domain';
import type { Caller, MemberCaller, Visitor } from '../services/caller.ts';
import type { Encoded } from '../services/encoded.ts';

type Admitted<Endpoint> = Endpoint extends { access: 'anyone' }
  ? Visitor
  : Endpoint extends { access: 'account' }
    ? Caller
    : MemberCaller;

type Answer<Name extends EndpointName> =
  ApiAnswer<Name> extends undefined ? unknown : ApiAnswer<Name> | Encoded;

/** One handler for each row of the domain's endpoint table. */
export type Handlers = {
  [Name in EndpointName]: (
    request: ParsedRequest<Name>,
    caller: Admitted<(typeof endpoints)[Name]>,
  ) => Promise<Answer<Name>>;
};
