import { Picker } from '@react-native-picker/picker';
import { useState } from 'react';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/lib/i18n';
import { typefaces } from '@/theme/tokens';
import { AppDialog } from './AppDialog';
import { DropdownFace, type DropdownProps } from './DropdownFace';
import { Touchable } from './Touchable';

/** iOS's picker is a wheel that reports each stop, so it opens in a dialog and counts on Done. */
export function Dropdown<Value extends string>(props: DropdownProps<Value>) {
  const { label, choices, value, onChange } = props;
  const [turnedTo, setTurnedTo] = useState<Value | null>(null);
  const color = usePalette().text;

  function finish() {
    setTurnedTo(null);
    if (turnedTo !== null && turnedTo !== value) onChange(turnedTo);
  }

  return (
    <>
      <Touchable
        aria-label={label}
        aria-valuetext={choices.find((choice) => choice.value === value)?.label}
        onPress={() => setTurnedTo(value)}
      >
        <DropdownFace {...props} />
      </Touchable>
      {turnedTo !== null && (
        <AppDialog
          title={label}
          onClose={() => setTurnedTo(null)}
          confirm={{ label: t('common.done'), onPress: finish }}
        >
          <Picker
            accessibilityLabel={label}
            selectedValue={turnedTo}
            onValueChange={setTurnedTo}
            itemStyle={{ color, fontFamily: typefaces.regular }}
          >
            {choices.map((choice) => (
              <Picker.Item key={choice.value} {...choice} />
            ))}
          </Picker>
        </AppDialog>
      )}
    </>
  );
}
