import { attempt } from 'es-toolkit/util';
import Constants from 'expo-constants';
import { z } from 'zod';
import { t } from '@/lib/i18n';

const LOOPBACK = /^(localhost|127(\.\d+){3}|\[::1\])$/;

export const hostOf = (serverUrl: string) => serverUrl.replace(/^\w+:\/\//, '');

/** A server's address as people type or paste it. A release takes only https, loopback aside. */
export const serverAddressSchema = z.string().transform((typed, context) => {
  const text = typed.trim();
  const hasScheme = text.includes('://');
  const [, url] = attempt(() => new URL(hasScheme ? text : `https://${text}`));
  if (!url || /\s/.test(text) || url.username || !['http:', 'https:'].includes(url.protocol)) {
    context.addIssue(t('account.server.invalid'));
    return z.NEVER;
  }
  const isLoopback = LOOPBACK.test(url.hostname);
  if (isLoopback && !hasScheme) return `http://${url.host}`;
  if (url.protocol === 'http:' && !isLoopback && !Constants.expoConfig?.extra?.allowsPlainHttp) {
    context.addIssue(t('account.server.notSecure'));
  }
  return url.origin;
});
