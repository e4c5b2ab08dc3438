import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { Group } from '@/components/ui/Group';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';

const SHOWN_AT_FIRST = 5;

/** A few cards under a label, so that the directory beneath stays in reach. */
export function RescueGroup({
  label,
  children: cards,
}: {
  label: string;
  children: ReactElement[];
}) {
  const [limit, setLimit] = useState(SHOWN_AT_FIRST);
  if (cards.length === 0) return null;
  return (
    <View style={styles.group}>
      <Group label={label}>
        {cards.slice(0, limit)}
        {cards.length > limit && (
          <ActionButton
            look="plain"
            compact
            label={t('common.showAll', { count: cards.length })}
            onPress={() => setLimit(Infinity)}
          />
        )}
      </Group>
    </View>
  );
}

const styles = StyleSheet.create({ group: { paddingVertical: space.xs } });
