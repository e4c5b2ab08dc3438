import {
  changePassword,
  deleteAccount,
  login,
  register,
  resetPassword,
} from '../services/accounts.ts';
import { leaveRescue } from '../services/departures.ts';
import { checkHealth } from '../services/health.ts';
import { membersOf, removeMember, updateMember } from '../services/members.ts';
import {
  createRescue,
  joinRescue,
  replaceInviteCode,
  rescueOf,
  updateRescue,
} from '../services/rescues.ts';
import { createResetCode } from '../services/reset-codes.ts';
import { endSignIn } from '../services/sign-ins.ts';
import type { Handlers } from './handler.ts';

export const accountHandlers = {
  health: (_, visitor) => checkHealth(visitor),
  register,
  login,
  logout: (_, caller) => endSignIn(caller),
  changePassword,
  resetPassword,
  me: async (_, { account }) => account,
  deleteAccount,
  createRescue,
  joinRescue,
  getRescue: (_, caller) => rescueOf(caller),
  updateRescue,
  replaceInviteCode: (_, caller) => replaceInviteCode(caller),
  leaveRescue,
  listMembers: (_, caller) => membersOf(caller),
  updateMember,
  removeMember,
  createResetCode,
  backupStatus: (_, caller) => caller.backupStatus(),
} satisfies Partial<Handlers>;
