import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { ActionButton } from '@/components/ui/ActionButton';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { t } from '@/lib/i18n';
import { space } from '@/theme/tokens';
import type { DueItem } from './due-item';
import { NoLongerNeededDialog } from './NoLongerNeededDialog';
import { RescheduleDialog } from './RescheduleDialog';

interface DueActionsProps {
  due: DueItem;
  /** Plain buttons share one line. Among quiet ones, Done has a line of its own. */
  look: 'plain' | 'quiet';
  onDone?: () => void;
  /** It was rescheduled, or is no longer needed. */
  onSettled?: () => void;
}

export function DueActions({ due, look, onDone, onSettled }: DueActionsProps) {
  // The dialog keeps the item that it was opened for, whatever a list moves under it.
  const [dialog, setDialog] = useState<ReactNode>(null);
  const onClose = () => setDialog(null);
  function onSaved() {
    onClose();
    onSettled?.();
  }
  const dialogProps = { due, onClose, onSaved };

  const button = (label: string, onPress: () => void) => (
    <ActionButton
      compact
      look={look}
      label={label}
      spokenLabel={t('medical.action.spoken', { label, what: due.what, name: due.dogName })}
      style={styles.button}
      onPress={onPress}
    />
  );
  const done = onDone && button(t('common.done'), onDone);
  return (
    <>
      {look === 'quiet' && done}
      <ButtonRow>
        {look === 'plain' && done}
        {button(t('medical.action.reschedule'), () =>
          setDialog(<RescheduleDialog {...dialogProps} />),
        )}
        {button(t('medical.action.stop'), () =>
          setDialog(<NoLongerNeededDialog {...dialogProps} />),
        )}
      </ButtonRow>
      {dialog}
    </>
  );
}

const styles = StyleSheet.create({ button: { paddingHorizontal: space.xs } });
