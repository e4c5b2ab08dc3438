import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/lib/i18n';
import { corner, size, space } from '@/theme/tokens';
import { ActionButton, type ActionButtonProps } from './ActionButton';
import { AppText } from './AppText';
import { Glyph, type GlyphName } from './Glyph';

interface SignpostProps {
  icon: GlyphName;
  title: string;
  body: string;
  action?: ActionButtonProps;
}

/** Stands where content is empty, missing or out of reach, and says what to do next. */
export function Signpost({ icon, title, body, action }: SignpostProps) {
  const backgroundColor = usePalette().fill;
  return (
    <View style={styles.signpost}>
      <View style={[styles.disc, { backgroundColor }]}>
        <Glyph name={icon} size={32} />
      </View>
      <AppText kind="title" heading={2} centered>
        {title}
      </AppText>
      <AppText kind="detail" tone="muted" centered>
        {body}
      </AppText>
      {action && <ActionButton style={styles.action} {...action} />}
    </View>
  );
}

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label={t('common.loading')}
      color={usePalette().muted}
      style={styles.signpost}
    />
  );
}

const styles = StyleSheet.create({
  signpost: {
    alignSelf: 'center',
    alignItems: 'center',
    width: '100%',
    maxWidth: size.dialog,
    gap: space.sm,
    paddingVertical: space.xxl,
    paddingHorizontal: space.lg,
  },
  disc: { padding: space.lg, marginBottom: space.xs, borderRadius: corner.pill },
  action: { marginTop: space.md, paddingHorizontal: space.xl },
});
