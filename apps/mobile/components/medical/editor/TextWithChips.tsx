import { productKey } from '@dogear/domain';
import { useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Chips } from '@/components/ui/Chips';
import { FormText } from '@/components/ui/FormFields';
import type { EditorProps } from '@/hooks/use-record-editor';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';

interface TextWithChipsProps extends EditorProps {
  name: 'name' | 'frequency';
  label: string;
  usual: readonly string[];
}

function UsualValues({ editor: { control, change }, name, label, usual }: TextWithChipsProps) {
  const chosen = useWatch({
    control,
    name,
    compute: (typed) => usual.find((value) => productKey(value) === productKey(typed)) ?? null,
  });
  return (
    <Chips
      label={t('medical.editor.usual', { label })}
      value={chosen}
      choices={usual.map((value) => ({ value, label: value }))}
      onChange={(value) => change(() => ({ [name]: value }))}
    />
  );
}

/** A text whose usual values are one tap. */
export const TextWithChips = (props: TextWithChipsProps) => (
  <View style={styles.field}>
    <FormText
      control={props.editor.control}
      name={props.name}
      label={props.label}
      keyboard="name"
    />
    {props.usual.length > 0 && <UsualValues key={props.usual[0]} {...props} />}
  </View>
);

const styles = StyleSheet.create({ field: { gap: space.xs } });
