import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Initial } from '@/components/ui/Initial';
import { Panel } from '@/components/ui/Panel';
import { Pill } from '@/components/ui/Pill';
import { useRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { useSession } from '@/stores/session';
import { space } from '@/theme/tokens';

export function AccountCard() {
  const { displayName, role } = useRescue((state) => state.member);
  const email = useSession(({ account }) => account?.email);
  return (
    <Panel contentStyle={styles.card}>
      <Initial name={displayName} />
      <View accessible style={styles.text}>
        <AppText kind="title">{displayName}</AppText>
        <AppText kind="detail" tone="muted">
          {email}
        </AppText>
        <Pill tone="action" label={t(`settings.role.${role}`)} />
      </View>
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', alignItems: 'center' },
  text: { flex: 1, alignItems: 'flex-start', gap: space.xs },
});
