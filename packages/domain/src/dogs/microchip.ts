import { z } from 'zod';

/** Drops what scanners and people put around a chip's number. */
export const bareChip = (typed: string): string =>
  typed
    .toUpperCase()
    .replace(/[\s*.:#\u200b-\u2015\u202a-\u202e-]/g, '')
    .replace(/^(FDXA|FDXB|AVID)/, '');

function chipFault(chip: string): string | null {
  const stray = /[^0-9A-FO]/u.exec(chip)?.[0];
  if (stray) return `A microchip number cannot contain “${stray}”. Check it against the scanner.`;
  if (chip.includes('O')) return 'This has the letter O, which no microchip uses. Try a zero (0).';
  if (![9, 10, 15].includes(chip.length)) {
    return `A microchip number has 9, 10 or 15 digits. This has ${chip.length}.`;
  }
  if (chip.length !== 10 && /\D/.test(chip)) {
    return `Only 10-digit microchips have letters, and this has ${chip.length} characters. Check for a missing or mistyped one.`;
  }
  return null;
}

export const microchipSchema = z
  .string({ error: 'Give the microchip number as text, so that leading zeros stay.' })
  .nullable()
  .transform((typed, context) => {
    if (!typed?.trim()) return null;
    const chip = bareChip(typed);
    const fault = chipFault(chip);
    if (fault) context.addIssue(fault);
    return chip;
  });
