import { StyleSheet, View } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { Section } from '@/components/ui/Section';
import { useHeartwormAlerts, useUnscheduledDogs } from '@/hooks/use-due-lists';
import { useIsWide } from '@/hooks/use-is-wide';
import { useHasDogs, useIsComplete } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';
import { AlertCard } from './due/AlertCard';
import { MoreDueButton } from './due/MoreDueButton';
import { UnscheduledRow } from './due/UnscheduledRow';

const ALERTS_SHOWN = 8;
const UNSCHEDULED_SHOWN = 4;

function NoAlerts() {
  // A phone that does not hold every dog yet cannot promise that all is well.
  const complete = useIsComplete();
  return (
    <RowGroup>
      <ListRow
        leading={<Glyph name="heart-outline" tone={complete ? 'good' : 'muted'} />}
        title={t(complete ? 'medical.calm.title' : 'medical.calm.soFar')}
        detail={t(complete ? 'medical.calm.body' : 'medical.calm.soFarBody')}
      />
    </RowGroup>
  );
}

export function HeartwormAlerts() {
  const alerts = useHeartwormAlerts();
  const unscheduled = useUnscheduledDogs();
  const width = useIsWide() && alerts.length > 1 ? '50%' : '100%';
  const hasDogs = useHasDogs();
  if (!hasDogs && alerts.length === 0) return null;
  return (
    <Section title={t('medical.list.alerts')}>
      {alerts.length === 0 ? (
        <NoAlerts />
      ) : (
        <View style={styles.cards}>
          {alerts.slice(0, ALERTS_SHOWN).map((alert) => (
            <View key={alert.id} style={[styles.cell, { width }]}>
              <AlertCard {...alert} />
            </View>
          ))}
        </View>
      )}
      <MoreDueButton list="alerts" count={alerts.length - ALERTS_SHOWN} />
      <RowGroup>
        {unscheduled.slice(0, UNSCHEDULED_SHOWN).map((dog) => (
          <UnscheduledRow key={dog.id} dog={dog} />
        ))}
      </RowGroup>
      <MoreDueButton list="unscheduled" count={unscheduled.length - UNSCHEDULED_SHOWN} />
    </Section>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.md / 2 },
  cell: { padding: space.md / 2 },
});
