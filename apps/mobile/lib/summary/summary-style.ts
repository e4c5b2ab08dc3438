import { palettes } from '@/theme/tokens';
import type { Markup } from './markup';

export const PAGE_MARGIN_POINTS = 48;

const { text, muted, hairline, danger } = palettes.light;

/** Every character goes by its number, so that no name can end the string or the style. */
const cssText = (words: string) =>
  `"${Array.from(words, (character) => `\\${character.codePointAt(0)?.toString(16)} `).join('')}"`;

/** Each sheet carries `footer`, since a litter's pages get mixed up on a clinic's desk. */
export const summaryStyle = (footer: string): Markup => ({
  html: `<style>
    @page {
      margin: ${PAGE_MARGIN_POINTS}pt;
      font: 8pt -apple-system, Roboto, Helvetica, Arial, sans-serif;
      color: ${muted};
      @bottom-left { content: ${cssText(footer)}; }
      @bottom-right { content: counter(page) " / " counter(pages); white-space: nowrap; }
    }
    * { margin: 0; overflow-wrap: anywhere; }
    body { font: 10pt/1.4 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${text}; }
    header { display: flex; align-items: center; gap: 16pt; }
    header img { flex: none; width: 104pt; height: 104pt; border-radius: 12pt; object-fit: cover; }
    h1 { font-size: 26pt; line-height: 1.2; letter-spacing: -0.4pt; }
    dl { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 9pt 14pt; margin-top: 16pt; }
    dt { font-size: 8.5pt; }
    dd { font-weight: 600; }
    dt, .quiet { color: ${muted}; }
    .alert { color: ${danger}; font-weight: 600; }
    aside { margin-top: 14pt; padding: 7pt 10pt; border: 1pt solid; border-radius: 6pt; }
    table { width: 100%; margin-top: 18pt; table-layout: fixed; border-spacing: 0; }
    col { width: 92pt; }
    th { padding: 0 0 3pt; border-bottom: 1pt solid; font-size: 12pt; text-align: left; }
    td { padding: 4pt 0; border-bottom: 0.5pt solid ${hairline}; vertical-align: top; }
    tr:not(.long) { break-inside: avoid; }
    .notes { margin-top: 2pt; white-space: pre-wrap; font-size: 9pt; break-before: avoid; }
  </style>`,
});
