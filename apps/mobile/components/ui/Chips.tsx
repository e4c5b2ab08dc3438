import { ScrollView, StyleSheet, View } from 'react-native';
import { Chip } from 'react-native-paper';
import { usePalette } from '@/hooks/use-palette';
import { feelChoice } from '@/lib/feedback/haptics';
import { corner, size, space, textStyles } from '@/theme/tokens';
import { Touchable } from './Touchable';

export interface Choice<Value extends string> {
  value: Value;
  label: string;
}

interface ToggleChipProps {
  label: string;
  /** Where several chips share a label, this one's fuller name. */
  spokenLabel?: string;
  checked: boolean;
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

/** Paper's chip, inside a target that is large enough and that says whether it is checked. */
export function ToggleChip({
  label,
  spokenLabel = label,
  checked,
  role = 'checkbox',
  onPress,
}: ToggleChipProps) {
  const palette = usePalette();
  function press() {
    feelChoice();
    onPress();
  }
  return (
    <Touchable
      role={role}
      aria-label={spokenLabel}
      aria-checked={checked}
      onPress={press}
      style={styles.target}
    >
      <View aria-hidden style={styles.untouchable}>
        <Chip
          compact
          accessibilityRole="none"
          // Its label cannot wrap, and any larger the longest would be cut short on a small phone.
          maxFontSizeMultiplier={1.5}
          style={[styles.chip, { backgroundColor: checked ? palette.action : palette.fill }]}
          textStyle={[styles.label, { color: checked ? palette.inverse : palette.text }]}
        >
          {label}
        </Chip>
      </View>
    </Touchable>
  );
}

export interface ChipsProps<Value extends string> {
  label: string;
  choices: readonly Choice<Value>[];
  value: string | null | undefined;
  onChange: (value: Value) => void;
  /** One line that scrolls sideways, in place of several. */
  scrolls?: boolean;
}

/** One choice among a few. */
export function Chips<Value extends string>({
  label,
  choices,
  value,
  onChange,
  scrolls,
}: ChipsProps<Value>) {
  const group = (
    <View
      role="radiogroup"
      aria-label={label}
      style={[styles.group, scrolls ? styles.line : styles.wraps]}
    >
      {choices.map((choice) => (
        <ToggleChip
          key={choice.value}
          role="radio"
          label={choice.label}
          checked={choice.value === value}
          onPress={() => onChange(choice.value)}
        />
      ))}
    </View>
  );
  if (!scrolls) return group;
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.toEdges}
    >
      {group}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: size.target,
    minWidth: size.target,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: space.xs,
    borderRadius: corner.pill,
  },
  untouchable: { pointerEvents: 'none' },
  chip: { borderRadius: corner.pill },
  label: { ...textStyles.detail, marginVertical: space.sm, marginLeft: 14, marginRight: 14 },
  group: { flexDirection: 'row', columnGap: space.sm },
  wraps: { flexWrap: 'wrap' },
  line: { paddingHorizontal: space.lg },
  toEdges: { marginHorizontal: -space.lg },
});
