import { heartwormAlerts } from '@dogear/domain';
import { StyleSheet } from 'react-native';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { useRescue } from '@/hooks/use-rescue';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { dotted } from '@/lib/wording/dogs';
import { taskName } from '@/lib/wording/medical';
import { alertGrounds, corner } from '@/theme/tokens';
import { alertLooks } from '../looks';

/** Puts a dog's most pressing alert on its first screenful, where Medical is not. */
export function AlertBanner({ dogId, onPress }: { dogId: string; onPress: () => void }) {
  const dog = useRescue(({ dogsById }) => dogsById.get(dogId));
  const [alert] = heartwormAlerts(dog ? [dog] : [], useToday());
  if (!alert) return null;
  return (
    <ListRow
      leading={<Glyph name={alertLooks[alert.level].icon} tone={alertLooks[alert.level].tone} />}
      title={dotted(t(`dogs.alert.${alert.level}`), taskName(alert.task))}
      style={[styles.banner, { backgroundColor: alertGrounds[alert.level] }]}
      onPress={onPress}
    />
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: corner.field } });
