import { memoize } from 'es-toolkit/function';
import i18next from 'i18next';
import account from './locales/en/account.json';
import changes from './locales/en/changes.json';
import common from './locales/en/common.json';
import dogs from './locales/en/dogs.json';
import fosters from './locales/en/fosters.json';
import intake from './locales/en/intake.json';
import medical from './locales/en/medical.json';
import network from './locales/en/network.json';
import pictures from './locales/en/pictures.json';
import placement from './locales/en/placement.json';
import settings from './locales/en/settings.json';
import summary from './locales/en/summary.json';
import transport from './locales/en/transport.json';

const translation = {
  account,
  changes,
  common,
  dogs,
  fosters,
  intake,
  medical,
  network,
  pictures,
  placement,
  settings,
  summary,
  transport,
};

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: typeof translation };
  }
}

void i18next.init({
  lng: 'en',
  resources: { en: { translation } },
  initAsync: false,
  // React draws text as text, and the printed summary escapes its own.
  interpolation: { escapeValue: false },
});

const lookUp = i18next.t as (key: string, values?: object) => string;
// A dog's page asks for some 200 phrases, and most take no values.
const fixedPhrase = memoize((key: string) => lookUp(key));

export const t = ((key: string, values?: object) =>
  values ? lookUp(key, values) : fixedPhrase(key)) as typeof i18next.t;
