import { Refusal, type DogearApi } from '@dogear/domain';
import { serverApi } from './session';
import { expire, forgetRescue } from './session-actions';

/** A call that needs a connection. A lapsed sign-in leads to Sign in, as it does for the queue. */
export const callServer: DogearApi['call'] = async (name, request) => {
  try {
    return await serverApi().call(name, request);
  } catch (error) {
    if (error instanceof Refusal && error.code === 'notSignedIn') await expire();
    if (error instanceof Refusal && error.code === 'noRescue') await forgetRescue();
    throw error;
  }
};
