import { dateOf, dayOf, readTypedDay, type Day } from '@dogear/domain';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, en, registerTranslation } from 'react-native-paper-dates';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { spellDay } from '@/lib/wording/dates';
import { AppDialog } from './AppDialog';
import { GlyphButton } from './GlyphButton';
import { TextField, type TextFieldProps } from './TextField';

registerTranslation('en', en);

export interface DateFieldProps extends TextFieldProps {
  allowFuture?: boolean;
  /** An earlier date is questioned but allowed, since it may be this other one that is wrong. */
  follows?: { event: 'birth' | 'intake'; day?: Day | null };
}

/** A date, typed or picked. The value is its text, which `typedDay` of the domain reads. */
export function DateField({ allowFuture, follows, onBlur, ...field }: DateFieldProps) {
  const today = useToday();
  const [picking, setPicking] = useState(false);
  const read = readTypedDay(field.value, today);
  const day = 'day' in read ? read.day : null;
  const doubt = day &&
    follows?.day &&
    day < follows.day && {
      hint: t(`common.date.before.${follows.event}`, { day: spellDay(follows.day) }),
    };

  function spellOut() {
    // Showing the month by name lets the user see how 3/4 was understood.
    if (day && spellDay(day) !== field.value) field.onChange(spellDay(day));
    onBlur?.();
  }

  return (
    <>
      <TextField
        keyboard="figures"
        selectTextOnFocus
        placeholder={t('common.date.hint')}
        onBlur={spellOut}
        accessory={
          <GlyphButton
            look="plain"
            icon="calendar-month-outline"
            label={t('common.date.pick', { label: field.label })}
            onPress={() => setPicking(true)}
          />
        }
        {...field}
        {...doubt}
      />
      {picking && (
        <AppDialog flush title={field.label} onClose={() => setPicking(false)}>
          <View style={styles.calendar}>
            <Calendar
              locale="en"
              mode="single"
              date={dateOf(day ?? today)}
              validRange={allowFuture ? undefined : { endDate: dateOf(today) }}
              onChange={({ date }) => {
                if (date) field.onChange(spellDay(dayOf(date)));
                setPicking(false);
              }}
            />
          </View>
        </AppDialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ calendar: { height: 420 } });
