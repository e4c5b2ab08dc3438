import { heartwormAlerts } from '@dogear/domain';
import { StyleSheet } from 'react-native';
import { AppText } from '@/components/ui/AppText';
import { Glyph } from '@/components/ui/Glyph';
import { ListRow } from '@/components/ui/ListRow';
import { usePalette } from '@/hooks/use-palette';
import { useRescue } from '@/hooks/use-rescue';
import { useToday } from '@/hooks/use-today';
import { t } from '@/lib/i18n';
import { taskName } from '@/lib/wording/medical';
import { corner } from '@/theme/tokens';
import { alertLooks } from '../looks';

/** Puts a dog's most pressing alert on its first screenful, where Medical is not. */
export function AlertBanner({ dogId, onPress }: { dogId: string; onPress: () => void }) {
  const dog = useRescue(({ dogsById }) => dogsById.get(dogId));
  const [alert] = heartwormAlerts(dog ? [dog] : [], useToday());
  const palette = usePalette();
  if (!alert) return null;
  return (
    <ListRow
      leading={<Glyph name={alertLooks[alert.level].icon} tone={alertLooks[alert.level].tone} />}
      title={t(`dogs.alert.${alert.level}`)}
      style={[styles.banner, { backgroundColor: palette[alert.level] }]}
      onPress={onPress}
    >
      <AppText kind="detailStrong">{taskName(alert.task)}</AppText>
    </ListRow>
  );
}

const styles = StyleSheet.create({ banner: { borderRadius: corner.field } });
