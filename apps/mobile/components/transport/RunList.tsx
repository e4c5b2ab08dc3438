import { useMemo, useState } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { Absent } from '@/components/ui/Absent';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { ListPage } from '@/components/ui/ListPage';
import { useStack } from '@/hooks/use-go';
import { useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { runRows, type RunRow } from '@/lib/transport/run-rows';
import { space } from '@/theme/tokens';
import { RunCard } from './RunCard';

export function RunList({ openRunId }: { openRunId: string | undefined }) {
  const stack = useStack();
  const runs = useRescue((state) => state.runs);
  const [showCancelled, setShowCancelled] = useState(false);
  const rows = useMemo(() => runRows(runs, showCancelled), [runs, showCancelled]);
  const plan = () => stack.navigate('RunForm');

  function renderRow({ item }: { item: RunRow }) {
    switch (item.kind) {
      case 'run':
        return <RunCard run={item.run} selected={item.id === openRunId} />;
      case 'heading':
        return (
          <AppText kind="groupLabel" tone="muted" heading={2} style={styles.heading}>
            {t(`transport.status.${item.status}`)}
          </AppText>
        );
      case 'fold':
        return (
          <ActionButton
            look="plain"
            compact
            icon={showCancelled ? 'chevron-up' : 'chevron-down'}
            label={
              showCancelled
                ? t('transport.list.hideCancelled')
                : t('transport.list.showCancelled', { count: item.count })
            }
            onPress={() => setShowCancelled(!showCancelled)}
          />
        );
    }
  }

  return (
    <ListPage
      title={t('common.tabs.Transport')}
      actions={
        <GlyphButton
          look={runs.length > 0 ? 'filled' : 'card'}
          icon="plus"
          label={t('transport.list.new')}
          onPress={plan}
        />
      }
      data={rows}
      renderItem={renderRow}
      getItemType={({ kind }) => kind}
      empty={
        <Absent
          icon="truck-outline"
          title={t('transport.list.none')}
          body={t('transport.list.noneBody')}
          action={{ look: 'filled', label: t('transport.plan'), onPress: plan }}
        />
      }
    />
  );
}

const styles = StyleSheet.create({
  heading: { paddingTop: space.md, paddingHorizontal: space.xs },
});
