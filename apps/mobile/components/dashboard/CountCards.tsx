import { dogStatuses } from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { statusLooks } from '@/components/dogs/status-looks';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { useCardStyle } from '@/components/ui/Panel';
import { Touchable } from '@/components/ui/Touchable';
import { useCounts } from '@/hooks/use-counts';
import { useGo } from '@/hooks/use-go';
import { newId } from '@/lib/device/device';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';

export function CountCards() {
  const counts = useCounts();
  const go = useGo();
  const cardStyle = useCardStyle();
  return (
    <View style={styles.cards}>
      {dogStatuses.map((status) => {
        const { icon, tone } = statusLooks[status];
        const label = t(`dogs.status.${status}`);
        const count = counts?.[status];
        return (
          <Touchable
            key={status}
            aria-label={t('dogs.dashboard.count', {
              status: label,
              total: count ?? t('dogs.answer.unknown'),
            })}
            style={[cardStyle, styles.card]}
            // A new visit clears the list's search, so that it shows exactly this many dogs.
            onPress={() => go.toTab({ screen: 'Dogs', params: { status, visit: newId() } })}
          >
            <View style={styles.top}>
              <AppText kind="figure">{count?.toLocaleString('en-US') ?? '–'}</AppText>
              <Glyph name={icon} tone={tone} size={20} />
            </View>
            <AppText kind="detailStrong" tone={tone}>
              {label}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  cards: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  card: { flexGrow: 1, minWidth: 104, padding: space.md },
  top: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: space.xs,
  },
});
