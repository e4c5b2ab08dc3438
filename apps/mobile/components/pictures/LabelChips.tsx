import type { DocumentLabel } from '@dogear/domain';
import { Chips } from '@/components/ui/Chips';
import { Field } from '@/components/ui/Field';
import { t } from '@/lib/i18n';

interface LabelChipsProps {
  labels: readonly DocumentLabel[];
  value: DocumentLabel;
  onChange: (label: DocumentLabel) => void;
}

export function LabelChips({ labels, ...chips }: LabelChipsProps) {
  const question = t('pictures.whatItShows');
  const choices = labels.map((value) => ({ value, label: t(`pictures.label.${value}`) }));
  return (
    <Field label={question}>
      <Chips label={question} choices={choices} {...chips} />
    </Field>
  );
}
