import { ActionButton } from '@/components/ui/ActionButton';
import { useStack } from '@/hooks/use-go';
import { t } from '@/lib/i18n';
import type { DueList } from '@/lib/routes/medical-routes';

/** Says how many the Dashboard leaves out, and opens them all. */
export function MoreDueButton({ list, count }: { list: DueList; count: number }) {
  const stack = useStack();
  if (count <= 0) return null;
  return (
    <ActionButton
      compact
      label={t(`medical.more.${list}`, { count })}
      onPress={() => stack.navigate('Due', { list })}
    />
  );
}
