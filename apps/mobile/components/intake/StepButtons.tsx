import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { ActionButton, type ActionButtonProps } from '@/components/ui/ActionButton';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';

const DOUBLE_TAP_MS = 400;

interface StepButtonsProps {
  onBack: (() => void) | false;
  forward: ActionButtonProps;
  /** Finish is about to take this button's place, where a double tap would land on it. */
  beforeFinish: boolean;
}

export function StepButtons({ onBack, forward, beforeFinish }: StepButtonsProps) {
  const [resting, setResting] = useState(false);
  function goForward() {
    forward.onPress();
    if (!beforeFinish) return;
    setResting(true);
    setTimeout(() => setResting(false), DOUBLE_TAP_MS);
  }

  return (
    <View style={styles.row}>
      {onBack && <ActionButton label={t('common.back')} onPress={onBack} style={styles.back} />}
      <ActionButton
        look="filled"
        {...forward}
        onPress={goForward}
        style={[styles.forward, resting && styles.untouchable]}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: space.sm },
  back: { flexGrow: 1 },
  forward: { flexGrow: 4 },
  untouchable: { pointerEvents: 'none' },
});
