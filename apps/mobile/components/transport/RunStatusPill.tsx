import type { RunStatus } from '@dogear/domain';
import type { GlyphName } from '@/components/ui/Glyph';
import { Pill } from '@/components/ui/Pill';
import { t } from '@/lib/i18n';
import type { Tone } from '@/theme/tokens';

const looks: Record<RunStatus, { icon: GlyphName; tone: Tone }> = {
  planned: { icon: 'calendar-blank', tone: 'adopted' },
  inTransit: { icon: 'truck', tone: 'action' },
  completed: { icon: 'check-circle', tone: 'good' },
  cancelled: { icon: 'cancel', tone: 'muted' },
};

export const RunStatusPill = ({ status }: { status: RunStatus }) => (
  <Pill label={t(`transport.status.${status}`)} {...looks[status]} />
);
