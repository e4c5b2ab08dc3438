import { StyleSheet, View } from 'react-native';
import { size, space } from '@/theme/tokens';
import { AppText } from './AppText';

/** A label and its value on one line, or the value beneath when it is long. */
export function FactRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <AppText tone="muted">{label}</AppText>
      <AppText selectable>{value}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: space.lg,
    rowGap: 2,
    minHeight: size.target,
    paddingHorizontal: space.lg,
    paddingVertical: space.md,
  },
});
