import { Group } from '@/components/ui/Group';
import { RowGroup } from '@/components/ui/RowGroup';
import { useCareReminders } from '@/hooks/use-due-lists';
import { t } from '@/lib/i18n';
import { CareRow } from './due/CareRow';
import { MoreDueButton } from './due/MoreDueButton';

const REMINDERS_SHOWN = 6;

export function OtherCareList() {
  const reminders = useCareReminders();
  if (reminders.length === 0) return null;
  return (
    <Group label={t('medical.list.care')}>
      <RowGroup>
        {reminders.slice(0, REMINDERS_SHOWN).map((reminder) => (
          <CareRow key={reminder.id} {...reminder} />
        ))}
      </RowGroup>
      <MoreDueButton list="care" count={reminders.length - REMINDERS_SHOWN} />
    </Group>
  );
}
