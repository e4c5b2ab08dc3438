import { StyleSheet, View, type ViewProps } from 'react-native';
import FlashMessage, { hideMessage, type MessageComponentProps } from 'react-native-flash-message';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { ActionButton } from '@/components/ui/ActionButton';
import { AppText } from '@/components/ui/AppText';
import { ButtonRow } from '@/components/ui/ButtonRow';
import { Glyph } from '@/components/ui/Glyph';
import { GlyphButton } from '@/components/ui/GlyphButton';
import { usePalette } from '@/hooks/use-palette';
import type { Toast } from '@/lib/feedback/toast';
import { t } from '@/lib/i18n';
import { corner, size, space, toastShadow } from '@/theme/tokens';

// Clear of a page's Back button above, and of the keyboard below.
const BELOW_PAGE_BAR = size.target + space.xl;

function ToastCard(props: MessageComponentProps) {
  const { message, type, actions } = props.message as Toast;
  const { card: backgroundColor, hairline: borderColor } = usePalette();
  const done = type === 'success';
  // A bare confirmation sits between the bar's buttons, and lets taps through.
  const passive = done && actions.length === 0;
  const marginTop = useSafeAreaInsets().top + (passive ? space.sm : BELOW_PAGE_BAR);
  const pointerEvents: ViewProps['pointerEvents'] = passive ? 'none' : 'auto';
  return (
    <View
      role="alert"
      pointerEvents={pointerEvents}
      style={[styles.toast, passive && styles.narrow, { backgroundColor, borderColor, marginTop }]}
    >
      <View style={styles.line}>
        <Glyph name={done ? 'check-circle' : 'alert-circle'} tone={done ? 'good' : 'danger'} />
        <AppText kind="detailStrong" style={styles.message}>
          {message}
        </AppText>
        {!passive && (
          <GlyphButton look="plain" icon="close" label={t('common.close')} onPress={hideMessage} />
        )}
      </View>
      {actions.length > 0 && (
        <ButtonRow>
          {actions.map(({ label, onPress }) => (
            <ActionButton
              key={label}
              compact
              label={label}
              onPress={() => {
                hideMessage();
                onPress();
              }}
            />
          ))}
        </ButtonRow>
      )}
    </View>
  );
}

// A hiding animation would wipe the toast that a quickly failing Retry puts up.
export const ToastHost = () => (
  <FlashMessage position="top" animated={false} MessageComponent={ToastCard} />
);

const styles = StyleSheet.create({
  toast: {
    alignSelf: 'center',
    width: '92%',
    maxWidth: size.dialog,
    gap: space.sm,
    padding: space.md,
    borderWidth: StyleSheet.hairlineWidth,
    borderRadius: corner.card,
    boxShadow: toastShadow,
  },
  narrow: { width: '64%' },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  message: { flex: 1 },
});
