import { relationOf, stateNames, type ListedRescue } from '@dogear/domain';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Initial } from '@/components/ui/Initial';
import { useCardStyle } from '@/components/ui/Panel';
import { RowCard } from '@/components/ui/RowCard';
import { useGo } from '@/hooks/use-go';
import { useIsAdmin } from '@/hooks/use-rescue';
import { useConnection } from '@/hooks/use-team';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { space } from '@/theme/tokens';
import { ConnectionButtons } from './ConnectionButtons';

interface RescueCardProps {
  rescue: ListedRescue;
  selected: boolean;
}

/** A partner's card opens its page. Any other rescue's holds the buttons that make it one. */
export const RescueCard = memo(function RescueCard({ rescue, selected }: RescueCardProps) {
  const go = useGo();
  const isAdmin = useIsAdmin();
  const cardStyle = useCardStyle();
  const connection = useConnection(rescue.id);
  const relation = relationOf(connection);
  const detail = dotted(
    stateNames[rescue.state],
    relation !== 'stranger' && t(`network.relation.${relation}`),
  );

  return relation === 'partner' ? (
    <RowCard
      title={rescue.name}
      detail={detail}
      leading={<Initial name={rescue.name} />}
      selected={selected}
      onPress={() => go.toPartner(rescue.id)}
    />
  ) : (
    <View style={[cardStyle, styles.card]}>
      <View accessible style={styles.text}>
        <AppText kind="strong">{rescue.name}</AppText>
        <AppText kind="detail" tone="muted">
          {detail}
        </AppText>
      </View>
      {isAdmin && <ConnectionButtons rescue={rescue} connection={connection} />}
    </View>
  );
});

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: space.md,
    paddingVertical: space.md,
    paddingHorizontal: space.lg,
  },
  text: { flexGrow: 1, flexBasis: 130, gap: 2 },
});
