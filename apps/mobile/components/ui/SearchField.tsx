import { limits } from '@dogear/domain';
import { startTransition, useOptimistic } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/lib/i18n';
import { corner, size, space, textStyles } from '@/theme/tokens';
import { Glyph } from './Glyph';
import { GlyphButton } from './GlyphButton';

interface SearchFieldProps {
  /** What can be searched for, such as "Name, breed or chip". */
  hint: string;
  value: string;
  onChange: (text: string) => void;
}

/** Shows each letter at once. What `onChange` redraws follows, and gives way to the next letter. */
export function SearchField({ hint, value: searched, onChange }: SearchFieldProps) {
  const palette = usePalette();
  const [value, showAtOnce] = useOptimistic(searched);
  const search = (text: string) =>
    startTransition(() => {
      showAtOnce(text);
      onChange(text);
    });
  return (
    <View style={styles.frame}>
      <TextInput
        role="searchbox"
        aria-label={t('common.search', { hint })}
        placeholder={hint}
        placeholderTextColor={palette.muted}
        value={value}
        onChangeText={search}
        maxLength={limits.shortText}
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="search"
        style={[
          styles.input,
          value === '' && styles.empty,
          { backgroundColor: palette.fill, color: palette.text, outlineColor: palette.action },
        ]}
      />
      <View style={styles.glass}>
        <Glyph name="magnify" />
      </View>
      {value !== '' && (
        <View style={styles.clear}>
          <GlyphButton
            look="plain"
            icon="close-circle"
            label={t('common.clearSearch')}
            onPress={() => search('')}
          />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { justifyContent: 'center' },
  input: {
    fontFamily: textStyles.body.fontFamily,
    fontSize: textStyles.body.fontSize,
    minHeight: size.target,
    paddingHorizontal: 40,
    paddingVertical: space.sm,
    borderRadius: corner.field,
  },
  empty: { paddingRight: space.sm },
  glass: { position: 'absolute', left: space.md, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
