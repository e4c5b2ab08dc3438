import type { DogFilter } from '@dogear/domain';
import type { GlyphName } from '@/components/ui/Glyph';
import type { Tone } from '@/theme/tokens';

export const statusLooks: Record<DogFilter, { icon: GlyphName; tone: Tone }> = {
  Available: { icon: 'paw', tone: 'good' },
  Pending: { icon: 'timer-sand', tone: 'pending' },
  Adopted: { icon: 'heart', tone: 'adopted' },
  InFoster: { icon: 'home', tone: 'action' },
  OnHold: { icon: 'pause-circle', tone: 'muted' },
  Closed: { icon: 'archive', tone: 'muted' },
};
