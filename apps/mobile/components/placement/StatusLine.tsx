import {
  currentAdopter,
  dogStatuses,
  isInCare,
  missingPerson,
  type DogStatus,
} from '@dogear/domain';
import { StyleSheet, View } from 'react-native';
import { statusLooks } from '@/components/dogs/status-looks';
import { ActionButton, type ActionButtonProps } from '@/components/ui/ActionButton';
import { Dropdown } from '@/components/ui/Dropdown';
import { useAction } from '@/hooks/use-action';
import { useStack } from '@/hooks/use-go';
import { useLocalRescue } from '@/hooks/use-rescue';
import { arrowsOpenList } from '@/lib/device/arrows-open-list';
import { toastDone } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { spellNewStatus } from '@/lib/wording/placement';
import { corner, size, space } from '@/theme/tokens';
import type { PlacementPartProps } from './PlacementDialog';

const choices = dogStatuses.map((value) => ({ value, label: t(`dogs.status.${value}`) }));

export function StatusLine({ file, onAsk }: PlacementPartProps) {
  const { dog } = file;
  const rescue = useLocalRescue();
  const stack = useStack();
  const adopter = currentAdopter(file);
  const adopt = () => onAsk({ to: 'adopt', adopter });

  const pick = useAction(async (status: DogStatus) => {
    if (status === 'Adopted') return adopt();
    if (dog.adoptedDate) return onAsk({ to: 'leaveAdopted', status, adoptedDate: dog.adoptedDate });
    await rescue.submit({ type: 'updateDog', dogId: dog.id, body: { status } });
    toastDone(spellNewStatus(dog.name, status));
  });

  const nextStep: ActionButtonProps = adopter
    ? { look: 'filled', label: t('placement.adopt.action'), onPress: adopt }
    : {
        label: t('placement.addAdopter'),
        onPress: () => stack.navigate('AdopterForm', { dogId: dog.id }),
      };

  return (
    <View style={styles.line}>
      <View style={styles.status} {...arrowsOpenList}>
        <Dropdown
          label={t('placement.status')}
          choices={choices}
          value={dog.status}
          look={statusLooks[dog.status]}
          onChange={pick.run}
        />
      </View>
      {isInCare(dog) && missingPerson(dog) !== 'adopter' && (
        <ActionButton style={styles.nextStep} {...nextStep} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  status: { flexGrow: 3, maxWidth: '100%' },
  nextStep: { flexGrow: 1, minHeight: size.field, borderRadius: corner.field },
});
