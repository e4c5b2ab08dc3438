import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePalette } from '@/hooks/use-palette';
import { space } from '@/theme/tokens';
import { AppText } from './AppText';
import { BadgedLine } from './BadgedLine';
import { useCardStyle } from './Panel';
import { Touchable } from './Touchable';

interface RowCardProps {
  title: string;
  detail?: string;
  leading?: ReactNode;
  /** Pills and icons, beside the title while they fit. */
  badges?: ReactNode;
  /** It is the one open beside the list. */
  selected?: boolean;
  onPress: () => void;
  onPressIn?: () => void;
}

/** One item of a tab's list. */
export function RowCard({ title, detail, leading, badges, selected, ...press }: RowCardProps) {
  const { action } = usePalette();
  return (
    <Touchable
      {...press}
      style={[useCardStyle(), styles.card, selected && { borderColor: action }]}
    >
      {leading}
      <View style={styles.text}>
        <BadgedLine>
          <AppText kind="strong">{title}</AppText>
          <View style={styles.badges}>{badges}</View>
        </BadgedLine>
        {detail ? (
          <AppText kind="detail" tone="muted">
            {detail}
          </AppText>
        ) : null}
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.md,
    padding: 10,
    paddingRight: space.md,
    borderWidth: 2,
    borderColor: 'transparent',
  },
  text: { flex: 1, gap: 2 },
  badges: { flexDirection: 'row', alignItems: 'center', gap: 6, maxWidth: '100%' },
});
