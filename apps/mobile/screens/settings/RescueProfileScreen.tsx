import { newRescueSchema, stateNames, type Rescue } from '@dogear/domain';
import { pick } from 'es-toolkit/object';
import { useState } from 'react';
import { RescueFields } from '@/components/account/RescueFields';
import { Downloading } from '@/components/ui/Absent';
import { FactRow } from '@/components/ui/FactRow';
import { FormPage } from '@/components/ui/FormPage';
import { Group } from '@/components/ui/Group';
import { Page } from '@/components/ui/Page';
import { RowGroup } from '@/components/ui/RowGroup';
import { useStack } from '@/hooks/use-go';
import { useIsAdmin, useRescue } from '@/hooks/use-rescue';
import { useTypedForm } from '@/hooks/use-typed-form';
import { onlyChanged } from '@/lib/changes/only-changed';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { changeTeam } from '@/stores/change-team';

function RescueProfileForm({ rescue }: { rescue: Rescue }) {
  const stack = useStack();
  const [initial] = useState(pick(rescue, ['name', 'state', 'contactEmail']));
  const form = useTypedForm({
    schema: newRescueSchema,
    initial,
    async onSave(values) {
      await changeTeam('updateRescue', { body: onlyChanged(initial, values) });
      toastDone(t('common.saved'));
      stack.goBack();
    },
  });
  return (
    <FormPage form={form} title={t('settings.rescue.profile')}>
      <Group footnote={t('settings.rescue.listed')}>
        <RescueFields control={form.control} />
      </Group>
    </FormPage>
  );
}

export function RescueProfileScreen() {
  const rescue = useRescue(({ team }) => team?.rescue);
  const isAdmin = useIsAdmin();
  if (rescue && isAdmin) return <RescueProfileForm rescue={rescue} />;
  return (
    <Page title={t('settings.rescue.profile')}>
      {rescue ? (
        <RowGroup footnote={t('settings.rescue.adminsOnly')}>
          <FactRow label={t('account.rescue.name')} value={rescue.name} />
          <FactRow
            label={t('account.rescue.state')}
            value={stateNames[rescue.state] ?? rescue.state}
          />
          <FactRow label={t('account.rescue.contactEmail')} value={rescue.contactEmail} />
        </RowGroup>
      ) : (
        <Downloading />
      )}
    </Page>
  );
}
