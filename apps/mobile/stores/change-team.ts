import type { DogearApi } from '@dogear/domain';
import { callServer } from './call-server';
import { useSession } from './session';

/** A change to the rescue, its members or its connections. The pull that follows puts it on screen. */
export const changeTeam: DogearApi['call'] = (name, request) =>
  callServer(name, request).finally(() => void useSession.getState().rescue?.sync());
