import type { Dog } from '@dogear/domain';
import { statusLooks } from '@/components/dogs/status-looks';
import { ActionButton } from '@/components/ui/ActionButton';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { dotted } from '@/lib/wording/dogs';
import { StatusCard } from './StatusCard';

interface ClosedFileProps {
  closed: NonNullable<Dog['closed']>;
  onReopen: () => void;
}

/** Stands in the status picker's place while a file is closed. */
export function ClosedFile({ closed: { kind, date, note }, onReopen }: ClosedFileProps) {
  return (
    <StatusCard
      icon={statusLooks.Closed.icon}
      title={t(`placement.move.${kind}`)}
      detail={dotted(spellDay(date), note)}
    >
      <ActionButton compact label={t('placement.closure.reopen')} onPress={onReopen} />
    </StatusCard>
  );
}
