import { Glyph } from './Glyph';

/** The mark at the end of a row that is a checkbox. */
export const Tick = ({ checked }: { checked?: boolean }) => (
  <Glyph
    name={checked ? 'check-circle' : 'circle-outline'}
    tone={checked ? 'action' : 'muted'}
    size={26}
  />
);
