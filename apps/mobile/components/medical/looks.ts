import type { AlertLevel, GlanceState, RecordType } from '@dogear/domain';
import type { GlyphName } from '@/components/ui/Glyph';
import type { Tone } from '@/theme/tokens';

export interface Look {
  icon: GlyphName;
  tone: Tone;
}

export const alertLooks: Record<AlertLevel, Look> = {
  overdue: { icon: 'alert', tone: 'danger' },
  dueSoon: { icon: 'clock-alert', tone: 'warning' },
};

export const stateLooks: Record<GlanceState, Look> = {
  current: { icon: 'check-circle', tone: 'good' },
  due: alertLooks.dueSoon,
  overdue: alertLooks.overdue,
  unknown: { icon: 'help-circle-outline', tone: 'muted' },
  waiting: { icon: 'timer-sand', tone: 'action' },
  positive: { icon: 'plus-circle', tone: 'danger' },
  inTreatment: { icon: 'heart-pulse', tone: 'action' },
};

export const typeIcons: Record<RecordType, GlyphName> = {
  vaccine: 'needle',
  hwTest: 'test-tube',
  hwTreatment: 'heart-pulse',
  doxy: 'pill',
  preventative: 'shield-check-outline',
  wormer: 'bottle-tonic-outline',
  spayNeuter: 'gender-male-female',
  healthCert: 'certificate-outline',
  surgery: 'hospital-box-outline',
  note: 'note-text-outline',
};
