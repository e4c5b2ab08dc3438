import { z } from 'zod';
import {
  accountDeletionSchema,
  accountSchema,
  credentialsSchema,
  leaveRescueSchema,
  passwordChangeSchema,
  passwordResetSchema,
  registrationSchema,
} from '../accounts/account.ts';
import {
  joinRescueSchema,
  memberSchema,
  newRescueSchema,
  rescueSchema,
  roleChangeSchema,
} from '../accounts/rescue.ts';
import type { Endpoint } from './endpoint.ts';

const token = z.object({ token: z.string() });

export const accountEndpoints = {
  health: {
    route: 'GET /health',
    summary: 'Whether the server can reach its database',
    access: 'anyone',
    answer: z.object({ status: z.literal('ok'), version: z.string() }),
  },
  register: {
    route: 'POST /auth/register',
    summary: 'Create an account',
    access: 'anyone',
    body: registrationSchema,
    answer: token,
    creates: true,
  },
  login: {
    route: 'POST /auth/login',
    summary: 'Sign in',
    access: 'anyone',
    body: credentialsSchema,
    answer: token,
  },
  logout: { route: 'POST /auth/logout', summary: 'End this sign-in', access: 'account' },
  changePassword: {
    route: 'POST /auth/change-password',
    summary: 'Change the password and sign out every other device',
    access: 'account',
    body: passwordChangeSchema,
  },
  resetPassword: {
    route: 'POST /auth/reset-password',
    summary: 'Set a new password with a one-time code, and sign in',
    access: 'anyone',
    body: passwordResetSchema,
    answer: token,
  },
  me: {
    route: 'GET /me',
    summary: "The caller's account",
    access: 'account',
    answer: accountSchema,
  },
  deleteAccount: {
    route: 'POST /me/delete',
    summary: "Delete the caller's account, and the rescue if nobody else is in it",
    access: 'account',
    body: accountDeletionSchema,
  },
  createRescue: {
    route: 'POST /rescues',
    summary: 'Create a rescue, with the caller as its admin',
    access: 'account',
    body: newRescueSchema,
    answer: rescueSchema,
    creates: true,
  },
  joinRescue: {
    route: 'POST /rescues/join',
    summary: 'Join a rescue as a coordinator',
    access: 'account',
    body: joinRescueSchema,
    answer: rescueSchema,
  },
  getRescue: { route: 'GET /rescue', summary: "The caller's rescue", answer: rescueSchema },
  updateRescue: {
    route: 'PATCH /rescue',
    summary: "Edit the rescue's profile",
    access: 'admin',
    body: newRescueSchema.partial(),
    answer: rescueSchema,
  },
  replaceInviteCode: {
    route: 'POST /rescue/invite-code',
    summary: 'Replace the invite code',
    access: 'admin',
    answer: rescueSchema,
  },
  leaveRescue: {
    route: 'POST /rescue/leave',
    summary: 'Leave the rescue, and delete it if nobody else is in it',
    body: leaveRescueSchema,
  },
  listMembers: {
    route: 'GET /members',
    summary: "The rescue's members",
    answer: z.array(memberSchema),
  },
  updateMember: {
    route: 'PATCH /members/:uid',
    summary: "Change a member's role",
    access: 'admin',
    body: roleChangeSchema,
    answer: memberSchema,
  },
  removeMember: {
    route: 'DELETE /members/:uid',
    summary: 'Remove a member and replace the invite code',
    access: 'admin',
    answer: memberSchema,
  },
  createResetCode: {
    route: 'POST /members/:uid/reset-code',
    summary: 'Make a one-time password reset code for a coordinator',
    access: 'admin',
    answer: z.object({ code: z.string(), expiresAt: z.string() }),
    creates: true,
  },
  backupStatus: {
    route: 'GET /backups/status',
    summary: 'When the last good backup was made, and when one has failed since',
    access: 'admin',
    answer: z.object({ lastBackupAt: z.string().nullable(), failedAt: z.string().nullable() }),
  },
} as const satisfies Record<string, Endpoint>;
