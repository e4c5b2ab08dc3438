import { knownValues, suggesterOf, type SuggestedField } from '@dogear/domain';
import { useMemo } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { ListRow } from '@/components/ui/ListRow';
import { Rows } from '@/components/ui/RowGroup';
import { useAllDogs } from '@/hooks/use-rescue';
import { useAnswerSheet, useSheet } from '@/hooks/use-answer';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/lib/i18n';
import { corner, space } from '@/theme/tokens';
import { AnswerText, type AnswerTextProps } from './AnswerFields';

interface SuggestedAnswerProps extends AnswerTextProps {
  values: readonly string[];
}

/** A field that takes any text, and offers known values as it is typed. */
export function SuggestedAnswer({ values, ...field }: SuggestedAnswerProps) {
  const { name, label } = field;
  const sheet = useAnswerSheet();
  const backgroundColor = usePalette().fill;
  const suggest = useMemo(() => suggesterOf(values), [values]);
  // They outlast the field's focus, which a tap or a Tab towards them takes away.
  const typed = useSheet(({ answers, latest }) => (latest === name && answers[name]) || '');
  const suggestions = suggest(typed);
  const offering = suggestions.length > 0;

  function pick(value: string) {
    sheet.pick({ [name]: value });
    sheet.focus(name);
  }
  return (
    <View>
      <AnswerText keyboard="name" moreBeneath={offering && Keyboard.isVisible()} {...field} />
      {offering && (
        <View
          role="group"
          aria-label={t('intake.suggestions', { label })}
          style={[styles.list, { backgroundColor }]}
        >
          <Rows>
            {suggestions.map((value) => (
              <ListRow key={value} title={value} trailing={null} onPress={() => pick(value)} />
            ))}
          </Rows>
        </View>
      )}
    </View>
  );
}

/** Breed or color, with the rescue's own past values offered first. */
export function LooksAnswer({
  field,
  ...answer
}: { field: SuggestedField } & Partial<AnswerTextProps>) {
  const dogs = useAllDogs();
  const typedInto = useSheet(({ latest }) => latest === (answer.name ?? field));
  const values = useMemo(
    () => (typedInto ? knownValues(field, dogs) : []),
    [typedInto, field, dogs],
  );
  return (
    <SuggestedAnswer name={field} label={t(`dogs.field.${field}`)} values={values} {...answer} />
  );
}

const styles = StyleSheet.create({ list: { marginTop: space.xs, borderRadius: corner.field } });
