import { randomUUID } from 'node:crypto';
import { stamped, type Person } from '../support/people.ts';
import { photoForm } from '../support/pictures.ts';

/** In the order in which they call, so that outsiders meet everything still in place. */
export const roles = ['nobody', 'removed', 'stranger', 'partner', 'coordinator', 'admin'] as const;

type Verdicts = Record<(typeof roles)[number], string>;
type Row = [Verdicts, ((ids: Record<string, string>, caller: Partial<Person>) => unknown)?];

const FORBIDDEN = '403 forbidden';
const ADMIN_ONLY = '403 adminOnly';

const all = (verdict: string) =>
  Object.fromEntries(roles.map((role) => [role, verdict])) as Verdicts;
const anyone = all('ok');
const signedIn = { ...anyone, nobody: '401 notSignedIn' };
const withoutRescue = { ...all('409 alreadyMember'), nobody: signedIn.nobody, removed: 'ok' };
/** Each caller reaches only a rescue of their own. */
const anyMember = { ...signedIn, removed: '403 noRescue' };
const anyAdmin = { ...anyMember, coordinator: ADMIN_ONLY };
const onTheRun = { ...anyMember, stranger: FORBIDDEN };
const ownTeam = { ...onTheRun, partner: FORBIDDEN };
const ownAdmin = { ...ownTeam, coordinator: ADMIN_ONLY };

const edit = (fields?: object) => () => stamped(fields);
const newcomer = () => ({ email: `${randomUUID()}@example.org`, password: randomUUID() });
const rescueName = 'Pine Hollow';

export const accessRows: Record<string, Row> = {
  'GET /health': [anyone],
  'GET /openapi.json': [anyone],
  'POST /auth/register': [anyone, () => ({ ...newcomer(), displayName: 'Sam' })],
  'POST /auth/login': [
    { ...anyone, nobody: '401 wrongCredentials' },
    (_, caller) => caller.credentials ?? newcomer(),
  ],
  'POST /auth/reset-password': [
    all('400 wrongResetCode'),
    (_, { email = 'nobody@example.org' }) => ({ email, code: 'ABC', newPassword: randomUUID() }),
  ],
  'POST /auth/logout': [signedIn],
  'POST /auth/change-password': [
    signedIn,
    (_, { password }) => ({ currentPassword: password, newPassword: randomUUID() }),
  ],
  'GET /me': [signedIn],
  'POST /me/delete': [
    { ...signedIn, admin: '409 lastAdmin' },
    (_, { password }) => ({ password, rescueName }),
  ],
  'POST /rescues': [withoutRescue, () => ({ name: 'New', state: 'OH', contactEmail: 'a@b.org' })],
  'POST /rescues/join': [withoutRescue, ({ inviteCode }) => ({ inviteCode })],
  'GET /rescue': [anyMember],
  'PATCH /rescue': [anyAdmin, () => ({ state: 'OH' })],
  'POST /rescue/invite-code': [anyAdmin],
  'POST /rescue/leave': [{ ...anyMember, admin: '409 lastAdmin' }, () => ({ rescueName })],
  'GET /members': [anyMember],
  'PATCH /members/:uid': [ownAdmin, () => ({ role: 'admin' })],
  'DELETE /members/:uid': [ownAdmin],
  'POST /members/:uid/reset-code': [ownAdmin],
  'GET /backups/status': [anyAdmin],

  'GET /dogs': [anyMember],
  'POST /dogs': [anyMember, edit({ name: 'Max' })],
  'GET /dogs/:dogId': [ownTeam],
  'GET /dogs/:dogId/file': [ownTeam],
  'PATCH /dogs/:dogId': [ownTeam, edit({ color: 'red' })],
  'DELETE /dogs/:dogId': [ownAdmin],
  'GET /drafts': [anyMember],
  'DELETE /drafts/:dogId': [ownTeam],
  'POST /dogs/:dogId/finish-intake': [ownTeam, edit({ name: 'Max' })],
  'GET /dogs/:dogId/medical-records': [ownTeam],
  'POST /dogs/:dogId/medical-records': [ownTeam, edit({ type: 'note' })],
  'PATCH /medical-records/:recordId': [ownTeam, edit({ notes: 'Limps' })],
  'DELETE /medical-records/:recordId': [ownTeam],
  'GET /dogs/:dogId/documents': [ownTeam],
  'POST /dogs/:dogId/documents': [ownTeam, () => photoForm()],
  'PATCH /documents/:documentId': [ownTeam, edit({ label: 'other' })],
  'DELETE /documents/:documentId': [ownTeam],
  'GET /documents/:documentId/image': [ownTeam],
  'GET /documents/:documentId/thumbnail': [ownTeam],
  'GET /dashboard/counts': [anyMember],
  'GET /alerts': [anyMember],
  'GET /sync': [anyMember],

  'POST /dogs/:dogId/adopter': [ownTeam, edit({ name: 'Bo' })],
  'GET /dogs/:dogId/adopters': [ownTeam],
  'PATCH /adopters/:adopterId': [ownTeam, edit({ phone: '555 0100' })],
  'POST /dogs/:dogId/mark-adopted': [ownTeam, edit()],
  'POST /dogs/:dogId/end-application': [
    ownTeam,
    ({ adopterId }) => stamped({ adopterId, reason: 'withdrew' }),
  ],
  'POST /dogs/:dogId/close': [ownTeam, edit({ kind: 'transferred' })],
  'POST /dogs/:dogId/reopen': [ownTeam, edit()],
  'GET /dogs/:dogId/status-changes': [ownTeam],
  'GET /fosters': [anyMember],
  'POST /fosters': [anyMember, edit({ name: 'Fay' })],
  'GET /fosters/:fosterId': [ownTeam],
  'PATCH /fosters/:fosterId': [ownTeam, edit({ phone: '555 0101' })],
  'DELETE /fosters/:fosterId': [ownTeam],
  'POST /fosters/:fosterId/place': [ownTeam, ({ dogId }) => stamped({ dogId })],
  'POST /dogs/:dogId/remove-foster': [ownTeam, edit()],

  'GET /transport': [anyMember],
  'POST /transport': [ownTeam, ({ dogId }) => stamped({ dogIds: [dogId] })],
  'GET /transport/:runId': [onTheRun],
  'PATCH /transport/:runId': [ownTeam, edit({ pickup: 'Waco' })],
  'POST /transport/:runId/join': [onTheRun],
  'POST /transport/:runId/dogs': [ownTeam, ({ dogId }) => ({ dogId })],
  'DELETE /transport/:runId/dogs/:dogId': [ownTeam],
  'GET /connections': [anyMember],
  'POST /connections': [
    { ...anyAdmin, stranger: '400 invalid' },
    ({ strangerRescueId }) => ({ toRescueId: strangerRescueId }),
  ],
  'PATCH /connections/:connectionId': [ownAdmin, () => ({ status: 'accepted' })],
  // Either side's admin may end it, and the partner calls first.
  'DELETE /connections/:connectionId': [{ ...ownAdmin, partner: 'ok', admin: '404 notFound' }],
  'GET /network/rescues': [anyMember],
  'GET /network/rescues/:rescueId/dogs': [
    { ...onTheRun, coordinator: FORBIDDEN, admin: FORBIDDEN },
  ],
};
