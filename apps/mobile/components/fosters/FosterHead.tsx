import type { Foster } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { ContactButtons } from '@/components/contact/ContactButtons';
import { AppText } from '@/components/ui/AppText';
import { Initial } from '@/components/ui/Initial';
import { space } from '@/theme/tokens';

export function FosterHead({ foster }: { foster: Foster }) {
  return (
    <>
      <View style={styles.head}>
        <Initial name={foster.name} />
        <AppText kind="title" heading={2}>
          {foster.name}
        </AppText>
      </View>
      <ContactButtons contact={foster} />
    </>
  );
}

const styles = StyleSheet.create({
  head: { flexDirection: 'row', alignItems: 'center', gap: space.md, padding: space.lg },
});
