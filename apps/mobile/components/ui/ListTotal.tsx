import { StyleSheet } from 'react-native';
import { space } from '@/theme/tokens';
import { AppText } from './AppText';

/** How many a list holds, which is announced as a search narrows it. */
export const ListTotal = ({ text }: { text: string }) => (
  <AppText kind="groupLabel" tone="muted" role="status" style={styles.inset}>
    {text}
  </AppText>
);

const styles = StyleSheet.create({ inset: { paddingHorizontal: space.xs } });
