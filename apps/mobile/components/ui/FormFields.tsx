import { useState } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { t } from '@/lib/i18n';
import { DateField, type DateFieldProps } from './DateField';
import { GlyphButton } from './GlyphButton';
import { TextField, type TextFieldProps } from './TextField';

/** A field's props once a form holds its value. A keystroke redraws that field alone. */
type Bound<Typed extends FieldValues, Read, Props> = Omit<Props, 'value' | 'onChange' | 'error'> & {
  control: Control<Typed, unknown, Read>;
  name: Path<Typed>;
};

function useBinding<Typed extends FieldValues, Read>(
  control: Control<Typed, unknown, Read>,
  name: Path<Typed>,
) {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange } = field;
  return { ref, value, onChange, error: fieldState.error?.message };
}

export function FormText<Typed extends FieldValues, Read>({
  control,
  name,
  ...field
}: Bound<Typed, Read, TextFieldProps>) {
  return <TextField {...useBinding(control, name)} {...field} />;
}

export function FormDate<Typed extends FieldValues, Read>({
  control,
  name,
  ...field
}: Bound<Typed, Read, DateFieldProps>) {
  return <DateField {...useBinding(control, name)} {...field} />;
}

export function FormPassword<Typed extends FieldValues, Read>(
  field: Bound<Typed, Read, TextFieldProps>,
) {
  const [shown, setShown] = useState(false);
  const label = t(shown ? 'account.hidePassword' : 'account.showPassword');
  const reveal = (
    <GlyphButton
      look="plain"
      icon={shown ? 'eye-off-outline' : 'eye-outline'}
      label={label}
      onPress={() => setShown(!shown)}
    />
  );
  return <FormText keyboard="secret" secureTextEntry={!shown} accessory={reveal} {...field} />;
}
