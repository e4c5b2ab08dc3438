import { StyleSheet, View } from 'react-native';
import { ActionButton, type ActionButtonProps } from '@/components/ui/ActionButton';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';

interface StepButtonsProps {
  onBack: (() => void) | false;
  forward: ActionButtonProps;
}

export function StepButtons({ onBack, forward }: StepButtonsProps) {
  return (
    <View style={styles.row}>
      {onBack && <ActionButton label={t('common.back')} onPress={onBack} style={styles.back} />}
      <ActionButton look="filled" style={styles.forward} {...forward} />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  back: { flexGrow: 1 },
  forward: { flexGrow: 4 },
});
