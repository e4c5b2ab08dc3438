import { offeredDate, type HistorySlot } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { BadgedLine } from '@/components/ui/BadgedLine';
import { ToggleChip } from '@/components/ui/Chips';
import { useAnswer, useAnswerSheet, useSheet } from '@/hooks/use-answer';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { space } from '@/theme/tokens';
import { AnswerText } from './AnswerFields';

interface HistoryDateProps {
  slot: HistorySlot;
  what: string;
  /** It wears off, so without a date it protects for no known time. */
  expires?: boolean;
}

/** When something was given, or that nobody knows, with the due date that follows from it. */
export function HistoryDate({ slot, what, expires }: HistoryDateProps) {
  const sheet = useAnswerSheet();
  const today = useToday();
  const name = `${slot}Date`;
  const unknown = !useAnswer(name).trim();
  const nextDue = useSheet(({ history }) => history?.[slot]?.nextDue);
  const toggle = () =>
    sheet.pick(unknown ? offeredDate(slot, sheet.answers().intakeDate || today) : { [name]: '' });
  return (
    <View style={styles.date}>
      <AnswerText dated name={name} label={t('intake.medical.date', { what })} />
      <BadgedLine>
        <ToggleChip
          label={t('medical.dateUnknown')}
          spokenLabel={t('intake.medical.undated', { what })}
          checked={unknown}
          onPress={toggle}
        />
        <AppText kind="small" tone="muted">
          {nextDue && t('intake.medical.nextDue', { day: spellDay(nextDue) })}
          {unknown && expires && t('intake.medical.notUpToDate')}
        </AppText>
      </BadgedLine>
    </View>
  );
}

const styles = StyleSheet.create({ date: { gap: space.xs } });
