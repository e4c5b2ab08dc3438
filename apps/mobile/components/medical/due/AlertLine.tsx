import type { HeartwormAlert } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { spellDue } from '@/lib/wording/medical';
import { space } from '@/theme/tokens';
import { alertLooks } from '../looks';

/** How late or how near an alert is, in its colour. */
export function AlertLine({ level, dueDate, task }: HeartwormAlert) {
  const today = useToday();
  const { icon, tone } = alertLooks[level];
  const testedToday = task === 'positive' && dueDate >= today;
  return (
    <View style={styles.line}>
      <Glyph name={icon} tone={tone} size={16} />
      <AppText kind="detailStrong" tone={tone}>
        {testedToday ? t('medical.due.now') : spellDue(dueDate, today)}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
