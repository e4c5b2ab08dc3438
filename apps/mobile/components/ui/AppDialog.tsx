import type { ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { Dialog } from 'react-native-paper';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/lib/i18n';
import { corner, space } from '@/theme/tokens';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { ButtonRow } from './ButtonRow';
import { DialogLayer } from './DialogLayer';

export interface AppDialogProps {
  title: string;
  body?: string;
  onClose: () => void;
  /** Null for no such button. */
  cancelLabel?: string | null;
  confirm?: ActionButtonProps;
  /** The children are rows that reach the dialog's edges. */
  flush?: boolean;
  children?: ReactNode;
}

/** A dialog, shown for as long as it is mounted. */
export function AppDialog({
  title,
  body,
  onClose,
  cancelLabel = t('common.cancel'),
  confirm,
  flush,
  children,
}: AppDialogProps) {
  // Fields and rows can be long enough to scroll, and then go under a line.
  const edge = { borderTopWidth: StyleSheet.hairlineWidth, borderColor: usePalette().hairline };
  return (
    <DialogLayer label={title} onClose={onClose}>
      {(bounds) => (
        // A stray tap beside a dialog with a form in it must not drop what was typed.
        <Dialog visible dismissable={!confirm} onDismiss={onClose} style={[styles.dialog, bounds]}>
          <ScrollView
            keyboardShouldPersistTaps="handled"
            style={styles.scroll}
            contentContainerStyle={styles.content}
            persistentScrollbar
          >
            {/* A browser focuses this, and not the first field, which would raise the keyboard. */}
            <View tabIndex={-1} style={styles.heading}>
              <AppText kind="title" heading={2}>
                {title}
              </AppText>
              {body ? (
                <AppText kind="detail" tone="muted">
                  {body}
                </AppText>
              ) : null}
            </View>
            {children ? <View style={!flush && styles.padded}>{children}</View> : null}
          </ScrollView>
          <View style={[styles.buttons, Boolean(children) && edge]}>
            <ButtonRow>
              {cancelLabel !== null && <ActionButton label={cancelLabel} onPress={onClose} />}
              {confirm && <ActionButton look="filled" {...confirm} />}
            </ButtonRow>
          </View>
        </Dialog>
      )}
    </DialogLayer>
  );
}

const styles = StyleSheet.create({
  dialog: {
    alignSelf: 'center',
    marginHorizontal: 0,
    marginVertical: 0,
    borderRadius: corner.dialog,
  },
  scroll: { marginTop: 0, flexGrow: 0 },
  content: { gap: space.lg, paddingTop: space.xl, paddingBottom: space.xs },
  heading: { gap: space.sm, paddingHorizontal: space.lg, outlineStyle: 'solid', outlineWidth: 0 },
  padded: { gap: space.lg, paddingHorizontal: space.lg, paddingBottom: space.md },
  buttons: { padding: space.lg },
});
