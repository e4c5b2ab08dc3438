import { useState, type ReactElement } from 'react';
import { t } from '@/lib/i18n';
import { ListRow } from './ListRow';
import { RowGroup } from './RowGroup';

interface FewRowsProps<Item> {
  label?: string;
  items: Item[];
  /** How many are drawn until the user asks for all. */
  few?: number;
  /** Draws one row, with its key. */
  children: (item: Item, position: number) => ReactElement;
}

/** A card of the first few rows of a list that can grow, and "Show all". */
export function FewRows<Item>({ label, items, few = 4, children }: FewRowsProps<Item>) {
  const [opened, setOpened] = useState(false);
  // One more row takes no more room than the button that would hide it.
  const whole = opened || items.length <= few + 1;
  return (
    <RowGroup label={label}>
      {(whole ? items : items.slice(0, few)).map(children)}
      {!whole && (
        <ListRow
          tone="action"
          title={t('common.showAll', { count: items.length })}
          trailing={null}
          onPress={() => setOpened(true)}
        />
      )}
    </RowGroup>
  );
}
