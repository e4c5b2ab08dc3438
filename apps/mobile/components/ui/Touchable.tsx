import {
  Pressable,
  StyleSheet,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

export interface TouchableProps extends Omit<PressableProps, 'style' | 'onPress'> {
  style?: StyleProp<ViewStyle>;
  onPress: () => void;
}

/** Anything that can be tapped: a button unless given another role, and dimmed while pressed. */
export function Touchable({ role = 'button', style, onPress, ...pressable }: TouchableProps) {
  // A browser presses only real buttons with the space bar.
  const spaceBar = role !== 'button' && {
    onKeyDown(event: { nativeEvent: { key: string }; preventDefault: () => void }) {
      if (event.nativeEvent.key !== ' ') return;
      event.preventDefault();
      onPress();
    },
  };
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [style, (pressed || pressable.disabled) && styles.dimmed]}
      {...spaceBar}
      {...pressable}
    />
  );
}

const styles = StyleSheet.create({ dimmed: { opacity: 0.55 } });
