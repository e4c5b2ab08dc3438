import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';

/** A code, large enough to read out or to show across a table. */
export const ShownCode = ({ code }: { code: string }) => (
  <AppText kind="figure" centered selectable style={styles.code}>
    {code}
  </AppText>
);

const styles = StyleSheet.create({ code: { letterSpacing: 2 } });
