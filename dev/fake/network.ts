import {
  answerLink,
  compareText,
  foldText,
  isShownToPartners,
  listRescue,
  partnerViewOf,
  Refusal,
  requestLink,
  type Connection,
  type Link,
} from '@dogear/domain';
import { pageOf, type Caller, type Handlers } from './caller.ts';
import { filesOf } from './dog-store.ts';
import { arePartners, linkBetween, linksOf, otherEnd, saveLink, unlink } from './links.ts';

const listed = ({ world, rescueId }: Caller, otherId: string) =>
  listRescue(world.rescue(otherId).profile, arePartners(world, rescueId, otherId));

const connectionOf = (caller: Caller, link: Link): Connection => ({
  ...link,
  rescue: listed(caller, otherEnd(link, caller.rescueId)),
});

export const connectionsOf = (caller: Caller) =>
  linksOf(caller.world, caller.rescueId).map((link) => connectionOf(caller, link));

function ownLink({ world, rescueId }: Caller, id: string): Link {
  const link = world.links.get(id);
  if (!link) throw new Refusal('notFound', 'There is no such connection.');
  if (!linksOf(world, rescueId).includes(link)) {
    throw new Refusal('forbidden', 'This connection is between other rescues.');
  }
  return link;
}

function connect(caller: Caller, link: Link): Connection {
  saveLink(caller.world, link);
  return connectionOf(caller, link);
}

export const networkHandlers = {
  listConnections: (_, caller) => connectionsOf(caller),

  requestConnection({ body }, caller) {
    const { world, rescueId } = caller;
    const toRescueId = world.rescue(body.toRescueId).profile.id;
    const request = { id: world.newId(), fromRescueId: rescueId, toRescueId };
    return connect(caller, requestLink(linkBetween(world, rescueId, toRescueId), request));
  },

  answerConnection: ({ connectionId, body }, caller) =>
    connect(caller, answerLink(ownLink(caller, connectionId), caller.rescueId, body.status)),

  endConnection: ({ connectionId }, caller) => unlink(caller.world, ownLink(caller, connectionId)),

  searchRescues({ query }, caller) {
    const found = [...caller.world.rescues.keys()]
      .filter((id) => id !== caller.rescueId)
      .map((id) => listed(caller, id))
      .filter(({ name }) => foldText(name).includes(foldText(query.q ?? '')))
      .filter(({ state }) => !query.state || state === query.state)
      .sort((a, b) => compareText(foldText(a.name), foldText(b.name)));
    return pageOf(found, query);
  },

  listPartnerDogs({ rescueId }, caller) {
    if (!arePartners(caller.world, caller.rescueId, rescueId)) {
      throw new Refusal('forbidden', 'Connect with this rescue to see its dogs.');
    }
    return filesOf(caller.world, rescueId)
      .filter(({ dog }) => isShownToPartners(dog))
      .map(partnerViewOf);
  },
} satisfies Partial<Handlers>;
