import { dateOf, type Day } from '@dogear/domain';
import { format } from 'date-fns/format';
import { isSameYear } from 'date-fns/isSameYear';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { usePalette } from '@/hooks/use-palette';
import { useToday } from '@/hooks/use-today';
import { spellDay } from '@/lib/wording/dates';
import { corner, size, space, tintOf } from '@/theme/tokens';

/** A day drawn as a calendar's leaf. It names its year unless that is this one. */
export function DayLeaf({ day }: { day: Day }) {
  const date = dateOf(day);
  const thisYear = isSameYear(date, dateOf(useToday()));
  const backgroundColor = tintOf(usePalette().action);
  return (
    <View role="img" aria-label={spellDay(day)} style={[styles.leaf, { backgroundColor }]}>
      <AppText kind="groupLabel" tone="action">
        {format(date, 'MMM')}
      </AppText>
      <AppText kind="title" tone="action">
        {format(date, 'd')}
      </AppText>
      {!thisYear && (
        <AppText kind="badge" tone="action">
          {format(date, 'yyyy')}
        </AppText>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  leaf: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: size.avatar,
    minHeight: size.avatar,
    padding: space.xs,
    borderRadius: corner.field,
  },
});
