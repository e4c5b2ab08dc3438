import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { corner, size, tintOf } from '@/theme/tokens';
import { AppText } from './AppText';

interface InitialProps {
  name: string;
  diameter?: number;
  /** A photo, drawn over the letter. */
  children?: ReactNode;
}

export function Initial({ name, diameter = size.avatar, children }: InitialProps) {
  const backgroundColor = tintOf(usePalette().action);
  const [letter = '?'] = name.match(/[\p{L}\p{N}]/u) ?? name;
  return (
    <View
      aria-hidden
      style={[styles.circle, { width: diameter, height: diameter, backgroundColor }]}
    >
      <AppText
        kind={diameter < size.avatar ? 'strong' : 'title'}
        tone="action"
        allowFontScaling={false}
      >
        {letter.toUpperCase()}
      </AppText>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    // Beside text of many lines, it stays by the name.
    alignSelf: 'flex-start',
    borderRadius: corner.pill,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
  },
});
