import { isShownToPartners, type Dog } from '@dogear/domain';
import { Platform, StyleSheet } from 'react-native';
import { Switch } from 'react-native-paper';
import { ListRow } from '@/components/ui/ListRow';
import { RowGroup } from '@/components/ui/RowGroup';
import { useAction } from '@/hooks/use-action';
import { useLocalRescue } from '@/hooks/use-rescue';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';

function sharingOf(dog: Dog) {
  if (!dog.sharedToNetwork) return 'off';
  if (isShownToPartners(dog)) return 'shown';
  return dog.closed ? 'closed' : 'waiting';
}

export function SharingSwitch({ dog }: { dog: Dog }) {
  const rescue = useLocalRescue();
  const share = useAction((sharedToNetwork: boolean) =>
    rescue.submit({ type: 'updateDog', dogId: dog.id, body: { sharedToNetwork } }),
  );
  const label = t('network.sharing.label');
  return (
    <RowGroup label={t('common.tabs.Network')} footnote={t('network.sharing.what')}>
      <ListRow
        title={label}
        detail={t(`network.sharing.${sharingOf(dog)}`)}
        trailing={
          <Switch
            aria-label={label}
            hitSlop={space.md}
            style={styles.switch}
            value={dog.sharedToNetwork}
            onValueChange={share.run}
          />
        }
      />
    </RowGroup>
  );
}

// A browser's is half the size of a phone's unless told.
const styles = StyleSheet.create({ switch: Platform.select({ web: { height: 28 }, default: {} }) });
