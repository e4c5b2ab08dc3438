import { useId, type ReactNode, type Ref } from 'react';
import { Platform, StyleSheet, View, type TextInput as NativeTextInput } from 'react-native';
import { TextInput, type TextInputProps } from 'react-native-paper';
import { usePalette } from '@/hooks/use-palette';
import { corner, size, space, textStyles } from '@/theme/tokens';
import { Field, type FieldProps } from './Field';

const uncorrected = { autoCorrect: false, spellCheck: false } as const;

// Android has no such keyboard, but adds a row of digits for this kind.
const digitsAndLetters = Platform.OS === 'android' ? 'visible-password' : 'numbers-and-punctuation';

/** The right keyboard for each kind of value. */
const keyboards = {
  text: {},
  name: { autoCapitalize: 'words', ...uncorrected },
  notes: { multiline: true },
  email: { inputMode: 'email', autoCapitalize: 'none', ...uncorrected },
  url: { inputMode: 'url', autoCapitalize: 'none', ...uncorrected },
  secret: { autoCapitalize: 'none', ...uncorrected },
  code: { autoCapitalize: 'characters', ...uncorrected },
  /** Mostly digits, with letters in reach: `19 kg`, `8 weeks`, a date or a chip. */
  figures: { keyboardType: digitsAndLetters, autoCapitalize: 'none', ...uncorrected },
  // iOS's phone pad has no key that leads to the next field.
  phone: { keyboardType: Platform.OS === 'ios' ? digitsAndLetters : 'phone-pad', ...uncorrected },
  decimal: { inputMode: 'decimal' },
} satisfies Record<string, Partial<TextInputProps>>;

export interface TextFieldProps
  extends
    FieldProps,
    Pick<
      TextInputProps,
      | 'placeholder'
      | 'autoFocus'
      | 'autoComplete'
      | 'secureTextEntry'
      | 'returnKeyType'
      | 'submitBehavior'
      | 'selectTextOnFocus'
    > {
  value: string;
  onChange: (text: string) => void;
  keyboard?: keyof typeof keyboards;
  onBlur?: () => void;
  /** The return key was pressed. */
  onSubmit?: () => void;
  /** A button inside the field's right edge. */
  accessory?: ReactNode;
  ref?: Ref<NativeTextInput>;
}

export function TextField({
  label,
  hint,
  error,
  keyboard = 'text',
  onChange,
  onSubmit,
  accessory,
  ref,
  ...input
}: TextFieldProps) {
  const noteId = useId();
  const { card: backgroundColor, muted } = usePalette();
  return (
    <Field label={label} hint={hint} error={error} noteId={noteId}>
      <View style={styles.frame}>
        <TextInput
          ref={ref as TextInputProps['ref']}
          mode="outlined"
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? noteId : undefined}
          autoComplete="off"
          error={Boolean(error)}
          onChangeText={onChange}
          onSubmitEditing={onSubmit && (() => onSubmit())}
          placeholderTextColor={muted}
          outlineStyle={styles.outline}
          style={[styles.input, { backgroundColor }]}
          contentStyle={[
            keyboard === 'notes' && styles.notes,
            Boolean(accessory) && styles.besideAccessory,
          ]}
          {...keyboards[keyboard]}
          {...input}
        />
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: { minHeight: size.field, fontSize: textStyles.body.fontSize },
  outline: { borderRadius: corner.field },
  notes: { minHeight: 104, paddingTop: space.md, paddingBottom: space.md },
  besideAccessory: { paddingRight: size.field },
  accessory: { position: 'absolute', right: space.xs },
});
