import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { textStyles } from '@/theme/tokens';
import { DropdownFace, type DropdownProps } from './DropdownFace';

/** The platform's own picker, under a face that looks like the app's other fields. */
export function Dropdown<Value extends string>(props: DropdownProps<Value>) {
  const { label, choices, value, onChange } = props;
  const [focused, setFocused] = useState(false);
  return (
    <View>
      <Picker
        aria-label={label}
        accessibilityLabel={label}
        prompt={label}
        selectedValue={value}
        onValueChange={(picked) => picked !== value && onChange(picked)}
        onFocus={() => setFocused(true)}
        onBlur={() => setFocused(false)}
        style={[StyleSheet.absoluteFill, styles.unseen]}
      >
        {choices.map((choice) => (
          <Picker.Item key={choice.value} {...choice} />
        ))}
      </Picker>
      <DropdownFace {...props} focused={focused} />
    </View>
  );
}

const styles = StyleSheet.create({
  // TalkBack skips a transparent view. A browser would draw its own frame around the face.
  unseen: {
    opacity: Platform.OS === 'web' ? 0 : 1,
    width: '100%',
    height: '100%',
    fontSize: textStyles.body.fontSize,
  },
});
