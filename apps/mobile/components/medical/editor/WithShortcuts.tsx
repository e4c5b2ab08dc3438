import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space } from '@/theme/tokens';

/** A field with the chips and buttons that fill it in beneath. */
export const WithShortcuts = ({ field, children }: { field: ReactNode; children: ReactNode }) => (
  <View style={styles.field}>
    {field}
    {Children.toArray(children).length > 0 && <View style={styles.shortcuts}>{children}</View>}
  </View>
);

const styles = StyleSheet.create({
  field: { gap: space.xs },
  shortcuts: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
});
