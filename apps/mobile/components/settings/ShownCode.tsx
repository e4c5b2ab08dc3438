import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';

/** A code, large and in groups for reading out. Forms take it with or without the dashes. */
export const ShownCode = ({ code }: { code: string }) => (
  <AppText kind="figure" centered selectable style={styles.code}>
    {code.replace(/.{5}(?=.)/g, '$&-')}
  </AppText>
);

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
