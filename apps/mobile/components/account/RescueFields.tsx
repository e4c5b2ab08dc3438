import type { newRescueSchema } from '@dogear/domain';
import type { Control } from 'react-hook-form';
import type { z } from 'zod';
import { FormText } from '@/components/ui/FormFields';
import { Panel } from '@/components/ui/Panel';
import { t } from '@/lib/i18n';

interface RescueFieldsProps {
  control: Control<z.input<typeof newRescueSchema>, unknown, z.output<typeof newRescueSchema>>;
}

export function RescueFields({ control }: RescueFieldsProps) {
  return (
    <Panel>
      <FormText control={control} name="name" keyboard="name" label={t('account.rescue.name')} />
      <FormText
        control={control}
        name="state"
        keyboard="name"
        label={t('account.rescue.state')}
        hint={t('account.rescue.stateHint')}
      />
      <FormText
        control={control}
        name="contactEmail"
        keyboard="email"
        label={t('account.rescue.contactEmail')}
        hint={t('account.rescue.contactHint')}
      />
    </Panel>
  );
}
