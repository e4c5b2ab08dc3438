import type { Login } from '../sample/sign-up.ts';

export const demoLogin = (displayName: string, mailbox: string): Login => ({
  displayName,
  email: `${mailbox}@example.org`,
  password: 'dogear-demo',
});

export const demoLogins = {
  admin: demoLogin('Maya Torres', 'maya'),
  coordinator: demoLogin('Sam Becker', 'sam'),
  /** The admin of a connected rescue. */
  partner: demoLogin('Ingrid Olsen', 'ingrid'),
};

export type DemoLogins = typeof demoLogins;
