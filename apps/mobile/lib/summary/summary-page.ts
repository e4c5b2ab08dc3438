import type { Day, DogFile } from '@dogear/domain';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { dotted } from '@/lib/wording/dogs';
import { html } from './markup';
import { summaryContent, type SummaryLine } from './summary-content';
import { summaryStyle } from './summary-style';

export interface PrintablePage {
  title: string;
  html: string;
}

interface SummarySubject {
  file: DogFile;
  today: Day;
  rescueName?: string;
  photoUri: string | null;
}

// A row is kept on one page, unless its note is long enough to leave a large gap behind.
const LONG_NOTE = 600;

const row = ({ day, title, detail, alert, notes = '' }: SummaryLine) => html`
  <tr class="${notes.length > LONG_NOTE && 'long'}">
    <td>${day}</td>
    <td>
      <p>
        <b>${title}</b>&ensp;<span class="${alert ? 'alert' : 'quiet'}">${alert ?? detail}</span>
      </p>
      ${notes && html`<p class="notes">${notes}</p>`}
    </td>
  </tr>
`;

const table = ({ title, lines }: { title: string; lines: SummaryLine[] }) => html`
  <table>
    <col />
    <thead>
      <tr>
        <th colspan="2">${title}</th>
      </tr>
    </thead>
    ${lines.map(row)}
    ${
      lines.length === 0 &&
      html`<tr>
        <td colspan="2" class="quiet">${t('summary.none')}</td>
      </tr>`
    }
  </table>
`;

export function summaryPage({ file, today, rescueName, photoUri }: SummarySubject): PrintablePage {
  const { name } = file.dog;
  const { facts, restriction, tables } = summaryContent(file, today);
  const title = t('summary.titleFor', { name });
  const asOf = t('summary.asOf', { day: spellDay(today) });
  const page = html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${summaryStyle(dotted(name, asOf))}
      </head>
      <body>
        <header>
          ${photoUri && html`<img alt="" src="${photoUri}" />`}
          <div>
            <h1>${name}</h1>
            <p><b>${asOf}</b></p>
            <p class="quiet">${rescueName}</p>
          </div>
        </header>
        <dl>
          ${facts.map(
            ([label, value]) =>
              html`<div>
                <dt>${label}</dt>
                <dd>${value || t('common.notRecorded')}</dd>
              </div>`,
          )}
        </dl>
        ${restriction && html`<aside class="alert">${restriction}</aside>`} ${tables.map(table)}
      </body>
    </html>`;
  return { title, ...page };
}
