import { withDatabase } from '../backup/site.ts';
import type { Settings } from '../config/settings.ts';
import { createResetCodeForEmail } from '../services/reset-codes.ts';
import { besideServers, openSite } from './open-site.ts';

export async function showResetCode(settings: Settings, email: string): Promise<void> {
  const site = await openSite(settings);
  await besideServers(site, async () => {
    const { code } = await withDatabase(site, (db) => createResetCodeForEmail(db, email));
    console.log(`Reset code: ${code}`);
    console.log('It works once, within a day. Enter it under “Forgot your password?” on Sign in.');
  });
}
