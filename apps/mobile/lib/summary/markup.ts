import { escape } from 'es-toolkit/string';

/** HTML that is known to be safe, because `html` made it. */
export interface Markup {
  html: string;
}

type Part = Markup | Markup[] | string | null | undefined | false;

function write(part: Part): string {
  if (!part) return '';
  if (Array.isArray(part)) return part.map(write).join('');
  return typeof part === 'string' ? escape(part) : part.html;
}

/** A template in which every string is text. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]): Markup => ({
  html: strings.map((literal, index) => literal + write(parts[index])).join(''),
});
